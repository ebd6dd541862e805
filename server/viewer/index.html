<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Doorstep</title>
    <link rel="stylesheet" href="viewer.css" />
    <script type="module" src="viewer.js"></script>
  </head>
  <body>
    <div id="scroller" role="document" tabindex="0">
      <div class="pdfViewer"></div>
    </div>
    <div id="controls" hidden>
      <button id="zoom-out" type="button">−</button>
      <output id="position"></output>
      <button id="zoom-in" type="button">+</button>
    </div>
  </body>
</html>
