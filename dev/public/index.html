<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Brando</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        display: flex;
        flex-direction: column;
        height: 100%;
      }
      /* The transform keeps sheets, which are fixed, clear of the device panel. */
      body {
        flex: 1;
        min-height: 0;
        margin: 0;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      #device-panel {
        background: #0f172a;
        color: #e8eef7;
        font: 14px system-ui;
      }
      #device-panel summary {
        padding: 6px 12px;
        cursor: pointer;
      }
      #device-panel details > div {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        max-height: 35vh;
        padding: 8px;
        overflow: auto;
      }
      #device-panel fieldset {
        flex: 1 1 280px;
        min-width: 0;
        border: 1px solid #3a4b6a;
        border-radius: 8px;
      }
      #device-panel :is(button, select, input) {
        margin: 2px;
        font: inherit;
      }
      #device-panel pre {
        margin: 4px 0;
        white-space: pre-wrap;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
