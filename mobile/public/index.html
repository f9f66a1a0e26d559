<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F7F8FB" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style id="expo-reset">
      /* The theme sets --page and --accent once the app runs. */
      html {
        --page: #f7f8fb;
        font-synthesis: none;
      }
      @media (prefers-color-scheme: dark) {
        html {
          --page: #09090b;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--page);
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/mark.png') center / 72px no-repeat;
      }
      /* Grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      div:has(> [data-list-cell]) {
        reading-flow: source-order;
      }
      input {
        text-overflow: ellipsis;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid var(--accent);
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>请开启 JavaScript 后使用邻勤。Turn on JavaScript to use Lanetend.</noscript>
    <main id="root"></main>
  </body>
</html>
