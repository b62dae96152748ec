<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Mantel</title>
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        min-width: 0;
        margin: 0;
        overflow: hidden;
      }
      /* A phone keeps a covered screen's layout. With display: none its lists would measure each row as empty and build them all. */
      #root div[style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      #root input {
        outline: none;
      }
      .date-picker {
        border: 0;
        border-radius: 14px;
        padding: 20px;
      }
      .date-picker form {
        display: grid;
        grid-template-columns: 1fr 1fr;
        gap: 12px;
      }
      .date-picker :is(input, button) {
        min-height: 44px;
        font: 16px Inter-Regular;
      }
      .date-picker input {
        grid-column: span 2;
        min-width: 200px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
