<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="google" content="notranslate" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #eeeef2;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #09090b;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Bu uygulama için JavaScript gerekir.</noscript>
    <div id="root"></div>
  </body>
</html>
