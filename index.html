<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Suspension Calculator</title>
    <link rel="icon" href="./android/app/src/main/res/mipmap-xhdpi/ic_launcher.png?inline" />
    <style>
      /* These are assets/fonts, put through pyftsubset with every character, tnum and no hinting. */
      @font-face {
        font-family: Barlow-Medium;
        src: url('./web/fonts/Barlow-Medium.woff2');
      }
      @font-face {
        font-family: Barlow-Bold;
        src: url('./web/fonts/Barlow-Bold.woff2');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./web/main.tsx"></script>
  </body>
</html>
