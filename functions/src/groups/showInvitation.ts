import {readFile} from 'node:fs/promises';
import {extname, join} from 'node:path';
import {type HttpsFunction, onRequest} from 'firebase-functions/https';
import {readUrlVariable} from '../common/environment';

/** Selected by the `asset` query parameter, because a relative path would resolve outside the function's URL. */
const ASSET_NAMES = ['app-icon.svg', 'Fraunces-SemiBold.ttf'];

const RESPONSE_HEADERS = {
    'Cache-Control': 'public, max-age=3600',
    'Content-Security-Policy':
        "default-src 'none'; font-src 'self'; img-src 'self'; script-src 'unsafe-inline'; style-src 'unsafe-inline'",
};

async function renderPage(pageDirectory: string): Promise<string> {
    // `href` percent-encodes the other characters that are special in a quoted attribute.
    const downloadUrl = new URL(readUrlVariable(process.env, 'APP_DOWNLOAD_URL')).href.replaceAll('&', '&amp;');
    const template = await readFile(join(pageDirectory, 'index.html'), 'utf8');
    return template.replace('{{APP_DOWNLOAD_URL}}', () => downloadUrl);
}

/** Serves the same page for every invitation. The invite code is the URL's fragment, which a browser does not send. */
export function defineShowInvitation(pageDirectory: string): HttpsFunction {
    return onRequest({secrets: []}, async (request, response) => {
        const assetName = ASSET_NAMES.find(name => name === request.query.asset);
        const body = await (assetName ? readFile(join(pageDirectory, assetName)) : renderPage(pageDirectory));
        response
            .set(RESPONSE_HEADERS)
            .type(assetName ? extname(assetName) : 'html')
            .send(body);
    });
}
