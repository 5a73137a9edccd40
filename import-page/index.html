<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Import holdings · Passive Income Tracker</title>
    <link rel="icon" href="data:," />
    <script type="module" src="./src/main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>The import page needs JavaScript.</noscript>
  </body>
</html>
