<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="/favicon.png" />
    <title>Calorie Calendar Diary</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        height: 100dvh;
        margin: 0;
        display: flex;
        align-items: center;
        justify-content: center;
        overflow: hidden;
        background: light-dark(#e9e2df, #121012);
        font-family: sans-serif;
      }
      #root.splash::after {
        content: '';
        position: absolute;
        inset: 0;
        background: light-dark(#fff5f2, #1f191f) url('/splash.png') center / 160px no-repeat;
      }
      #root {
        position: relative;
        width: 100%;
        height: 100%;
        display: flex;
        overflow: hidden;
      }
      /* A phone keeps a covered screen's layout. `display: none` would throw it away. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
        z-index: -1;
      }
      /* On a phone the other tabs and months are not painted, and nothing in them takes the focus. */
      #root [style*='z-index: -1'] > [aria-hidden='true'],
      #root [aria-hidden='true'][style*='opacity: 0;'] {
        content-visibility: hidden;
      }
      #root > p {
        margin: auto;
        padding: 32px;
        text-align: center;
        white-space: pre-line;
        line-height: 1.6;
      }
      #root > p button {
        display: block;
        margin: 16px auto 0;
        padding: 10px 24px;
        font: inherit;
      }
      #notification {
        position: fixed;
        top: 16px;
        display: flex;
        width: min(366px, 100vw - 24px);
        border-radius: 20px;
        background: light-dark(#fff, #3a333a);
        box-shadow: 0 4px 24px #0004;
      }
      #notification button {
        min-width: 44px;
        padding: 14px 16px;
        border: 0;
        background: none;
        font: inherit;
      }
      #notification button:first-child {
        flex: 1;
        text-align: start;
        &::first-line {
          font-weight: bold;
        }
      }

      /* In a window wider than a phone, show the app at a phone's size. */
      @media (min-width: 501px) {
        #root {
          width: 390px;
          height: min(844px, 100dvh - 24px);
          border-radius: 28px;
          box-shadow: 0 8px 32px #0002;
        }
      }
    </style>
  </head>
  <body>
    <main id="root" class="splash"></main>
  </body>
</html>
