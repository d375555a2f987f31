<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Wind Chill Weather</title>
    <meta
      name="description"
      content="How cold it feels anywhere on Earth, how dangerous that is, and when to go out."
    />
    <meta name="theme-color" content="" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#f1f5f9, #0a121c);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      [tabindex='-1'] {
        outline: none;
      }
      /* Two rings, so that one of them shows on any category's colour. */
      :focus-visible:not(input, [tabindex='-1']) {
        outline: 2px solid var(--focus);
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px Canvas;
      }
    </style>
  </head>
  <body>
    <noscript>Wind Chill Weather needs JavaScript. Cette application a besoin de JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
