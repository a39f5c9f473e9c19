<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#2B2178" />
    <title>Lampstep</title>
    <link rel="icon" type="image/png" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #2b2178;
        color: #fff;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :lang(ko) {
        word-break: keep-all;
      }

      /* One family a weight, named as on phones. A browser fetches only those in use. */
      @font-face {
        font-family: 'NotoSans-Regular';
        src: url('/fonts/NotoSans-Regular.ttf');
        font-display: swap;
      }
      @font-face {
        font-family: 'NotoSans-Bold';
        src: url('/fonts/NotoSans-Bold.ttf');
        font-display: swap;
      }
      @font-face {
        font-family: 'NotoSerif-Regular';
        src: url('/fonts/NotoSerif-Regular.ttf');
        font-display: swap;
      }
      @font-face {
        font-family: 'NotoSansJP-Regular';
        src: url('/fonts/NotoSansJP-Regular.ttf');
        font-display: swap;
      }
      @font-face {
        font-family: 'NotoSansJP-Bold';
        src: url('/fonts/NotoSansJP-Bold.ttf');
        font-display: swap;
      }
      @font-face {
        font-family: 'NotoSansKR-Regular';
        src: url('/fonts/NotoSansKR-Regular.ttf');
        font-display: swap;
      }
      @font-face {
        font-family: 'NotoSansKR-Bold';
        src: url('/fonts/NotoSansKR-Bold.ttf');
        font-display: swap;
      }
      @font-face {
        font-family: 'NotoSansSC-Regular';
        src: url('/fonts/NotoSansSC-Regular.ttf');
        font-display: swap;
      }
      @font-face {
        font-family: 'NotoSansSC-Bold';
        src: url('/fonts/NotoSansSC-Bold.ttf');
        font-display: swap;
      }
    </style>
  </head>
  <body>
    <noscript>Lampstep needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
