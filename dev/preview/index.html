<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Playlode preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
