<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#07070F" />
    <title>Waybills</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #07070f;
        color: #fff;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #0b3a31 transparent;
      }
      button:enabled {
        cursor: pointer;
      }
      button:enabled:active {
        opacity: 0.7;
      }
      :focus-visible {
        outline: 2px solid #fff;
        outline-offset: -2px;
      }
      /* A text field's box shows its focus. */
      :is(input:not([type='date']), textarea):focus-visible {
        outline: none;
      }
      /* Every view is a paint layer, and a keystroke's frame walks them all. Nothing in a group's cards overlaps. */
      [role='group'] div {
        position: static;
        z-index: auto;
      }
      :has(> [data-cell]) {
        reading-flow: source-order;
      }
    </style>
  </head>
  <body>
    <noscript>Waybills needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
