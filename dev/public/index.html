<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: StatusBar;
        src: url('/preview/heading.ttf');
      }
      :root {
        --inset-top: 20px;
        --inset-bottom: 0px;
        color-scheme: dark;
      }
      @media (min-height: 700px) {
        :root {
          --inset-top: 47px;
          --inset-bottom: 34px;
        }
      }
      @media (min-height: 900px) {
        :root {
          --inset-top: 59px;
        }
      }
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #06060a;
      }
      * {
        scrollbar-width: none;
      }
      #root {
        display: flex;
        height: 100%;
      }
      #root:empty::after {
        content: 'Loading the app. The first bundle takes about a minute.';
        max-width: 240px;
        margin: auto;
        color: #b4b4c0;
        font:
          15px/22px system-ui,
          sans-serif;
        text-align: center;
      }
      /* A desktop browser reports no insets, so the element that measures them gets a phone's. */
      body > [style*='env(safe-area-inset-top)'] {
        padding-top: var(--inset-top) !important;
        padding-bottom: var(--inset-bottom) !important;
      }
      #status-bar,
      #home-indicator {
        position: fixed;
        z-index: 1000;
        pointer-events: none;
      }
      #status-bar {
        inset: 0 0 auto;
        height: var(--inset-top);
        padding: calc(var(--inset-top) * 0.12) calc(var(--inset-top) * 0.68) 0;
        box-sizing: border-box;
        display: flex;
        align-items: center;
        justify-content: space-between;
        color: #f5f5f7;
        font: clamp(12px, var(--inset-top) / 3, 16px) StatusBar;
      }
      #home-indicator {
        left: 50%;
        bottom: 8px;
        width: 134px;
        height: min(5px, var(--inset-bottom));
        translate: -50%;
        border-radius: 3px;
        background: #f5f5f7;
      }
      #stopped-notice:not([hidden]) {
        position: fixed;
        z-index: 999;
        inset: 0;
        padding: 32px;
        align-content: center;
        background: #06060a;
        color: #b4b4c0;
        font:
          15px/22px system-ui,
          sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="stopped-notice" hidden>
      <p>
        The app has stopped: its data was reset, it is open in another tab, or the server ended.
      </p>
      <a href="/">Start the app</a>
    </div>
    <div id="status-bar" aria-hidden="true">
      9:41
      <svg height="0.8em" viewBox="0 0 50 12" fill="currentColor">
        <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM48.5 4h1.5v4h-1.5z" />
        <rect x="25.5" y="0.5" width="22" height="11" rx="3.5" fill="none" stroke="currentColor" />
        <rect x="27.5" y="2.5" width="18" height="7" rx="1.8" />
      </svg>
    </div>
    <div id="home-indicator"></div>
  </body>
</html>
