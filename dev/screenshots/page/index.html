<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>Screenshot scenario</title>
    <link rel="icon" href="data:,">
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
