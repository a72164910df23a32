<!doctype html>
<html lang="en-GB">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Sautéday</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="phone.css" />
        <script defer src="phone.js"></script>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
