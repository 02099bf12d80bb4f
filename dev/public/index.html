<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <link rel="icon" href="data:," />
    <title>Boltlings</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        /* A horizontal drag would otherwise navigate the browser's history. */
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
        background: #fff4e4;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
