<!doctype html>
<html lang="en-GB">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Sautéday preview</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="index.css" />
        <script defer src="index.js"></script>
    </head>
    <body>
        <iframe title="Sautéday" src="phone.html"></iframe>
        <aside>
            <h1>Sautéday preview</h1>
            <p>Reload the page to relaunch the app. A private window is a second phone.</p>
            <form id="settings">
                <label>Offline <input type="checkbox" name="isOffline" /></label>
                <label>In the background <input type="checkbox" name="isInBackground" /></label>
                <label>Text at 200% <input type="checkbox" name="hasLargeText" /></label>
                <label
                    >Notifications
                    <select name="notifications">
                        <option value="requestable">Ask</option>
                        <option value="granted">Allowed</option>
                        <option value="blocked">Denied</option>
                    </select></label
                >
                <label
                    >Camera
                    <select name="camera">
                        <option value="requestable">Ask</option>
                        <option value="granted">Allowed</option>
                        <option value="blocked">Denied</option>
                    </select></label
                >
            </form>
            <label>Media store fails <input type="checkbox" id="media-failure" /></label>
            <form id="link">
                <input type="url" name="url" aria-label="Link" placeholder="sauteday://join/CODE" required />
                <button>Open link</button>
            </form>
            <button id="back">Android back button</button>
        </aside>
    </body>
</html>
