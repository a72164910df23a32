import {getInvitationUrl} from '../../dev/backend';
import {buildInvitationLink} from '../../src/entities/inviteCode';
import {PORTS} from '../browser/support/backend';
import {captureScreen} from '../browser/support/captureScreen';
import {test} from '../browser/support/fixtures';

test('the invitation page', async ({page}) => {
    // `captureScreen` sets the text size through the preview's `window.device`.
    await page.addInitScript(() => {
        window.device = {
            updateSettings({hasLargeText}) {
                document.documentElement.style.fontSize = hasLargeText ? '200%' : '';
            },
        };
    });

    await page.goto(buildInvitationLink(getInvitationUrl(PORTS), 'K7QM4XWD'));
    await captureScreen(page, 'invitation-page');
    await page.goto(getInvitationUrl(PORTS));
    await captureScreen(page, 'invitation-page-missing-code');
});
