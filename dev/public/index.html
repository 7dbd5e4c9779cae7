<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Simple Phone preview</title>
    <style>
      body {
        margin: 0;
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: flex-start;
        background: #e8dfd0;
      }
      /* A narrow window is all phone, with the panel below it. */
      #root {
        display: flex;
        width: 100%;
        height: 100vh;
        overflow: hidden;
        user-select: none;
      }
      @media (min-width: 760px) {
        #root {
          width: 390px;
          height: min(844px, 100vh - 40px);
          margin: 12px;
          border: 8px solid #262220;
          border-radius: 28px;
        }
      }
      aside {
        width: 288px;
        padding: 16px;
        font: 15px/1.5 system-ui;
        color: #1c1917;
      }
      aside h2 {
        margin: 12px 0 4px;
        font-size: 16px;
      }
      aside label {
        display: block;
      }
      aside button {
        margin: 0 6px 6px 0;
        padding: 6px 10px;
        font: inherit;
      }
      aside ol {
        max-height: 40vh;
        margin: 0;
        overflow: auto;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
