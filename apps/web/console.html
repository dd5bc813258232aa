<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/src/ui/logo.svg" type="image/svg+xml" />
    <title>Inbox</title>
    <script type="module" src="/src/console/main.tsx"></script>
  </head>
  <body></body>
</html>
