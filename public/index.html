<!doctype html>
<html lang="en">
  <head>
    <title>Errand preview</title>
    <!-- Expo appends the phone's entry point to this page, and a browser cannot run it. -->
    <meta http-equiv="Content-Security-Policy" content="script-src 'none'" />
    <meta http-equiv="refresh" content="0; url=/preview.html" />
  </head>
  <body></body>
</html>
