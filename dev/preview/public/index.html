<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Doorfolio</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #6b7280;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
      }
      /* The app draws its own focus border, as on a phone. */
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* A phone's picker truncates a long label. */
      select {
        text-overflow: ellipsis;
      }
      /* A Switch gets the shape that it has on a phone: the track, then the thumb. */
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;

        > :first-child {
          height: 100%;
          border-radius: 16px !important;
        }
        > :nth-child(2) {
          width: 27px !important;
          height: 27px !important;
          margin: 2px !important;
          background: white !important;
        }
        &:has(:checked) > :nth-child(2) {
          margin-left: -29px !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
