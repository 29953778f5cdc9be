<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Pet Do List</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        color-scheme: light dark;
        background: light-dark(#e8e7df, #070b09);
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 440px;
        margin: 0 auto;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
        /* iOS keeps the scroll offset when content above the viewport changes size. */
        overflow-anchor: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* iOS does not shrink an icon beside wrapped text. */
      svg {
        flex-shrink: 0;
      }
      /* iOS grows a multiline input with its text. */
      textarea {
        field-sizing: content;
      }
      /* Gives the browser's switch the size and thumb of the iOS one. Keep these selectors
         narrow: with `div:has()`, Chromium restyles every div whenever an animation starts. */
      [data-testid='switch'] {
        width: 51px !important;
        height: 31px !important;
        & > :first-child {
          height: 100%;
          border-radius: 16px !important;
        }
        & > :nth-child(2) {
          width: 31px !important;
          height: 31px !important;
          scale: 0.87;
          background: white !important;
        }
        &:has(> :checked) > :nth-child(2) {
          margin-left: -31px !important;
        }
      }
      /* A covered screen keeps its layout, as on iOS. With no size, FlashList mounts every row.
         `visibility` is inherited, so it would restyle the whole screen on each navigation. */
      div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      /* react-native-safe-area-context reads its insets from the padding of this element. */
      body > div:empty:not(#root) {
        padding: 59px 0 34px !important;
      }
      @media (max-height: 700px) {
        body > div:empty:not(#root) {
          padding: 20px 0 0 !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
