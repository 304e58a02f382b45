<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #announcer {
        position: fixed;
        top: 0;
        clip-path: inset(50%);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="announcer" role="status"></div>
  </body>
</html>
