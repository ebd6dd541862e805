<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#FFFFFF"
      media="(prefers-color-scheme: light)" />
    <meta
      name="theme-color"
      content="#010101"
      media="(prefers-color-scheme: dark)" />
    <title>Doorstep</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      :root {
        --page: #ffffff;
        --accent: #1570b8;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #010101;
          --accent: #ffd048;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: var(--page);
      }
      #root {
        display: flex;
      }
      /* The splash, until the app has drawn something. */
      #root:empty::after {
        content: '';
        width: 96px;
        height: 96px;
        margin: auto;
        border-radius: 22px;
        background: url('/icon-192.png') center / cover;
      }
      input {
        text-overflow: ellipsis;
      }
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
      h1[tabindex='-1'],
      [role='dialog'] [tabindex='-1'] {
        outline: none;
      }
      /* A ring inside a filled button would not show. */
      [data-ring='outside']:focus-visible {
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript
      >Doorstep needs JavaScript.
      <span lang="fr">Doorstep a besoin de JavaScript.</span></noscript
    >
    <div id="root"></div>
  </body>
</html>
