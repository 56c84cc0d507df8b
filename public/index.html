<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="color-scheme" content="light dark" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                overscroll-behavior: none;
            }
            #root {
                display: flex;
            }
            /*
             * A covered screen keeps its layout, as on a phone. With none, a list would measure
             * every row as 0 px tall and draw them all. Hiding it also keeps Tab out of it.
             */
            #root div[aria-hidden='true']:has([role='main']) {
                display: flex !important;
                visibility: hidden;
            }
            /* A list reuses its rows out of order, and gives each its place for the Tab key. */
            div:has(> .list-row) {
                reading-flow: source-order;
            }
        </style>
    </head>
    <body>
        <noscript>Round Timer needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
