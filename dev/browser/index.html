<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Phaseline simulator</title>
    <link rel="icon" href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 2 2'%3E%3Ccircle cx='1' cy='1' r='1' fill='%23d4321a'/%3E%3C/svg%3E">
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./page/main.jsx"></script>
  </body>
</html>
