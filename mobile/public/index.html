<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0b1f3a;
        font-family: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url("/icon-192.png") center / 120px no-repeat;
      }
      textarea {
        field-sizing: content;
      }
      noscript {
        color: white;
      }
    </style>
  </head>
  <body>
    <noscript>Tallyway needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
