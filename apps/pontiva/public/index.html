<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="release" content="" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Pontiva</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* Without specificity, so that a component's own colour and offset win. */
      :where(:focus-visible) {
        outline: 2px solid var(--focus-ring);
        outline-offset: 1px;
        /* Clear of the edges, and of a toast. */
        scroll-margin: 8px 16px 72px;
      }
      /* A field's frame shows its focus. */
      input:focus-visible,
      textarea:focus-visible,
      [tabindex='-1']:focus-visible {
        outline: none;
      }
      /* Safari on an iPhone zooms in on a field with smaller text, and stays there. */
      @supports (-webkit-touch-callout: none) {
        input,
        textarea {
          font-size: 16px !important;
        }
      }
      textarea {
        field-sizing: content;
        max-height: 40vh;
      }
      * {
        scrollbar-width: thin;
      }
    </style>
  </head>
  <body>
    <noscript>Pontiva needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
