<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>Simulated phone</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone/main.js"></script>
  </body>
</html>
