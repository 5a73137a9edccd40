<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>Passive Income Tracker</title>
    <link rel="icon" href="data:," />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <main id="root"></main>
    <noscript>Passive Income Tracker needs JavaScript.</noscript>
  </body>
</html>
