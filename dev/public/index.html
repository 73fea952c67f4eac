<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#12142b" />
    <title>Pressleaf</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/desk.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
