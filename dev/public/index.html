<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Varða</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #2a3331;
      }
      /* The transform makes fixed elements, such as sheets, keep to the phone's width too. */
      body {
        max-width: 430px;
        margin: 0 auto !important;
        overflow: hidden;
        transform: translateZ(0);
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
