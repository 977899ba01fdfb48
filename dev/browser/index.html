<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tallywave preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="phone">
      <div id="app"></div>
      <div id="notification-tray"></div>
    </main>
    <aside id="panel" aria-label="Dev panel"></aside>
    <script type="module" src="./index.js"></script>
  </body>
</html>
