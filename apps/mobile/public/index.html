<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <script src="/preload-home.js" async></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0b0c0f;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript style="color: white">Turn on JavaScript to use this site.</noscript>
    <div id="root"></div>
  </body>
</html>
