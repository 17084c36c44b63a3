<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Errand preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main>
      <iframe
        id="phone"
        title="Phone"
        src="/phone.html"
        allow="autoplay; clipboard-write; fullscreen"></iframe>
      <aside id="controls" aria-label="Device controls"></aside>
    </main>
    <script src="/dev/controlPanel/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
