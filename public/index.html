<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                /* The theme's navy, which is painted before the bundle has loaded. */
                background: #061b33;
            }
            #root {
                display: flex;
            }
            noscript {
                color: white;
            }
            /* A dialog takes the focus when it opens, but is not a control. */
            [role='dialog'] {
                outline: none;
            }
        </style>
    </head>
    <body>
        <noscript>Turn on JavaScript to use Bellward.</noscript>
        <div id="root"></div>
    </body>
</html>
