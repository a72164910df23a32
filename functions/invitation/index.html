<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex" />
        <meta name="referrer" content="no-referrer" />
        <meta property="og:title" content="You're invited to cook on Sautéday" />
        <meta property="og:description" content="A new recipe to try together every Saturday." />
        <title>You're invited to cook on Sautéday</title>
        <link rel="icon" href="?asset=app-icon.svg" />
        <style>
            @font-face {
                font-family: Fraunces;
                font-weight: 600;
                font-display: swap;
                src: url('?asset=Fraunces-SemiBold.ttf');
            }
            :root {
                --background: #fbf6ee;
                --surface: #ffffff;
                --text: #2a1e17;
                --muted-text: #6f6055;
                --border: #ebe1d3;
                --primary: #c23b1b;
                --on-primary: #ffffff;
                --soft-primary: #fce9e2;
            }
            @media (prefers-color-scheme: dark) {
                :root {
                    --background: #191411;
                    --surface: #261f1a;
                    --text: #f7efe5;
                    --muted-text: #b8a99b;
                    --border: #3b312a;
                    --primary: #ff8a66;
                    --on-primary: #2a1e17;
                    --soft-primary: #43261c;
                }
            }
            * {
                box-sizing: border-box;
                margin: 0;
            }
            [hidden] {
                display: none !important;
            }
            body {
                display: grid;
                place-items: center;
                min-height: 100svh;
                padding: 16px;
                background: var(--background);
                color: var(--text);
                font:
                    1rem/1.4 system-ui,
                    sans-serif;
                text-align: center;
                text-wrap: balance;
            }
            main {
                display: grid;
                gap: clamp(16px, 3vh, 24px);
                width: 100%;
                max-width: 400px;
            }
            header,
            nav {
                display: grid;
                gap: 8px;
            }
            img {
                width: clamp(56px, 11vh, 96px);
                aspect-ratio: 1;
                margin: 0 auto 8px;
                border-radius: 22%;
            }
            h1 {
                font:
                    600 1.6875rem/1.2 Fraunces,
                    Georgia,
                    serif;
            }
            p {
                color: var(--muted-text);
            }
            strong {
                display: block;
                color: var(--text);
            }
            section {
                padding: 16px 16px 4px;
                border: 1px solid var(--border);
                border-radius: 20px;
                background: var(--surface);
            }
            a,
            button {
                border: 0;
                background: none;
                color: var(--primary);
                font: inherit;
                font-weight: 700;
                cursor: pointer;
            }
            a {
                display: grid;
                place-items: center;
                min-height: 52px;
                padding: 8px 16px;
                border-radius: 14px;
                background: var(--soft-primary);
                text-decoration: none;
            }
            button {
                min-height: 44px;
                padding: 0 16px;
            }
            :is(a, button):active {
                opacity: 0.7;
            }
            .caption {
                font-size: 0.875rem;
            }
            #code {
                color: var(--text);
                font-size: 2rem;
                font-weight: 700;
                letter-spacing: 0.08em;
                user-select: all;
            }
            #join-link {
                background: var(--primary);
                color: var(--on-primary);
            }
        </style>
    </head>
    <body>
        <main>
            <header>
                <img src="?asset=app-icon.svg" alt="Sautéday" />
                <h1>Come and cook with us</h1>
                <p>You're invited to a group on Sautéday, with a new recipe every Saturday.</p>
            </header>
            <section data-requires-code hidden>
                <p class="caption">Your invite code</p>
                <p id="code" translate="no"></p>
                <button id="copy-button" type="button" aria-live="polite"></button>
            </section>
            <p id="missing-code">
                <strong>This link is missing its code.</strong>Ask whoever invited you to send it again.
            </p>
            <nav>
                <a id="join-link" data-requires-code hidden>Open in Sautéday</a>
                <a href="{{APP_DOWNLOAD_URL}}">Get the app</a>
            </nav>
            <p class="caption" data-requires-code hidden>
                New here? Get the app, then come back to this page and open your invitation.
            </p>
        </main>
        <script>
            const CODE_PATTERN = /^#([A-HJ-NP-Z2-9]{4})-?([A-HJ-NP-Z2-9]{4})\b/;
            const codeElement = document.getElementById('code');
            const copyButton = document.getElementById('copy-button');

            function renderCode() {
                const halves = CODE_PATTERN.exec(location.hash.toUpperCase())?.slice(1) ?? [];
                const hasCode = halves.length > 0;
                codeElement.textContent = halves.join(' ');
                copyButton.textContent = 'Copy';
                document.getElementById('join-link').href = `sauteday://join/${halves.join('')}`;
                document.getElementById('missing-code').hidden = hasCode;
                for (const element of document.querySelectorAll('[data-requires-code]')) {
                    element.hidden = !hasCode;
                }
            }

            async function copyCode() {
                try {
                    await navigator.clipboard.writeText(codeElement.textContent);
                    copyButton.textContent = 'Copied';
                } catch {
                    // Some in-app browsers deny clipboard access.
                    copyButton.textContent = 'Hold the code to copy it';
                }
            }

            copyButton.addEventListener('click', copyCode);
            addEventListener('hashchange', renderCode);
            renderCode();
        </script>
    </body>
</html>
