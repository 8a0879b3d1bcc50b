/* The colours are the app's light role tokens, which main.jsx sets on the body. */
@import "../fonts.css";

* { box-sizing: border-box; }
body { margin: 0; background: var(--surfaceSunken); color: var(--text); font: 13px/18px CommitMono-Regular, monospace; -webkit-font-smoothing: antialiased; }
h1, h2, p { margin: 0; font: inherit; }
h2, b, button { font-family: CommitMono-Bold, monospace; font-weight: normal; }

button, select { height: 32px; padding: 0 8px; border: 1px solid var(--borderStrong); border-radius: 0; background: none; color: inherit; font-size: inherit; cursor: pointer; }
select { font-family: inherit; }
button { font-size: 11px; letter-spacing: 0.5px; text-transform: uppercase; white-space: nowrap; }
button:hover, select:hover:enabled { background: var(--surfacePressed); }
button.primary { padding: 0 16px; border-color: var(--accent); background: var(--accent); color: var(--onAccent); }
:disabled { opacity: 0.45; cursor: default; }
:focus-visible { outline: 2px solid var(--text); outline-offset: 1px; }

.page-header { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 24px; padding: 12px 24px; border-bottom: 1px solid var(--border); background: var(--surface); }
.page-header h1 { font: 22px/32px DepartureMono-Regular, monospace; text-transform: uppercase; }
.page-header p { flex: 1 1 320px; color: var(--textSecondary); }
.add-phone { display: flex; gap: 8px; }

main { display: flex; flex-wrap: wrap; align-items: flex-start; justify-content: center; gap: 40px; padding: 20px 24px 40px; }

.phone-panel { display: flex; flex-direction: column; gap: 12px; width: min-content; }
.phone-panel header { display: flex; justify-content: space-between; gap: 8px; white-space: nowrap; }
.phone-panel header span { color: var(--textSecondary); }

.phone-body {
  --point: calc(1px * var(--zoom));
  position: relative;
  box-sizing: content-box;
  align-self: center;
  width: calc(var(--width) * var(--point));
  height: calc(var(--height) * var(--point));
  padding: calc(11 * var(--point));
}
/* The bezel is drawn over the iframe, to cover its antialiased edge. */
.phone-body::after {
  content: "";
  position: absolute;
  inset: 0;
  border: calc(11 * var(--point) + 1px) solid #000;
  border-radius: calc((var(--corner-radius) + 11) * var(--point));
  box-shadow: 0 0 0 1.5px var(--borderStrong);
  pointer-events: none;
}
.phone-body iframe {
  position: absolute;
  width: calc(var(--width) * 1px);
  height: calc(var(--height) * 1px);
  border: 0;
  border-radius: calc(var(--corner-radius) * 1px - 4px);
  transform: scale(var(--zoom));
  transform-origin: 0 0;
}
.phone-body p { position: absolute; inset: 0; display: grid; place-items: center; color: var(--border); }

.phone-actions { display: flex; gap: 8px; }
.phone-actions button { flex: 1; }

.fault-panel { display: grid; grid-template-columns: repeat(auto-fill, minmax(96px, 1fr)); gap: 8px 4px; min-width: 0; margin: 0; padding: 8px 8px 12px; border: 1px solid var(--border); background: var(--surface); }
.fault-panel legend, .fault-panel span { padding: 0 4px; color: var(--textSecondary); font-size: 11px; text-transform: uppercase; white-space: nowrap; }
.fault-panel label { display: grid; }
.fault-panel select { width: 100%; height: 24px; padding: 0 4px; border: 0; appearance: none; text-decoration: underline dotted var(--borderStrong); text-underline-offset: 4px; }
.fault-panel .is-changed select { background: var(--text); color: var(--surface); text-decoration: none; }
