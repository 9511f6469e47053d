<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- The app pads itself clear of a notch, and shrinks to stay above a phone's keyboard. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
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

      /* Two quick taps on a key don't zoom, and pulling down doesn't reload and lose the line. */
      * {
        touch-action: manipulation;
      }
      html {
        overscroll-behavior-y: none;
      }

      /* Each theme's page colour, for the moment before the app draws. */
      [data-theme='light'] body {
        background-color: #f0f4f8;
      }
      [data-theme='dark'] body {
        background-color: #0b1120;
      }
      [data-theme='high-contrast'] body {
        background-color: #000000;
      }
    </style>
    <script>
      {
        const { dataset } = document.documentElement;
        dataset.theme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
        try {
          const { theme } = JSON.parse(localStorage.getItem('calc.v1.settings'));
          if (theme && theme !== 'system') dataset.theme = theme;
        } catch {
          // With no readable settings, the system's theme stands.
        }
      }
    </script>
  </head>
  <body>
    <noscript>Mantissa needs JavaScript to calculate.</noscript>
    <div id="root"></div>
  </body>
</html>
