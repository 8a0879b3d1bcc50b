@import "../fonts.css";

html, body, #root { height: 100%; margin: 0; overflow: hidden; }
#root { display: flex; flex-direction: column; background: #000; -webkit-font-smoothing: antialiased; user-select: none; }
* { scrollbar-width: none; }
input:focus { outline: none; }

/* A page cannot set env(safe-area-inset-*), so the element that asks for those values gets the phone's. */
body > [style*="safe-area-inset"] { padding: var(--safe-area-insets) !important; }

.status-bar, .island, .home-indicator { position: fixed; z-index: 1; pointer-events: none; }

/* The difference blend gives dark marks on a light page and light marks on a dark one. */
.status-bar, .home-indicator { color: #fff; mix-blend-mode: difference; }
.status-bar { inset: 0 0 auto; display: flex; align-items: center; justify-content: space-between; padding: 0 8px; font: 600 12px system-ui, sans-serif; }
.status-bar.beside-island { padding: 0 32px 0 52px; font-size: 16px; }
.status-bar svg { height: 0.8em; fill: currentColor; }
.home-indicator { bottom: 8px; left: calc(50% - 70px); width: 140px; height: 5px; border-radius: 3px; background: currentColor; }
.island { top: 11px; left: calc(50% - 63px); width: 126px; height: 37px; border-radius: 19px; background: #000; }
.island.landscape { top: calc(50% - 63px); left: 11px; width: 37px; height: 126px; }
