<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#232F36" />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="Scale tickets, contracts, bins and payments for a grain farm's whole crew."
    />
    <title>Grain Tickets</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #232f36;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/icon-192.png') center / 144px no-repeat;
      }
      /* One blue that shows on steel, on white and on the dark panels. */
      :where(:focus-visible) {
        outline: 3px solid #3b8fe0;
        outline-offset: -3px;
      }
    </style>
  </head>
  <body>
    <noscript>Grain Tickets needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
