import {APP_DOWNLOAD_URL, getInvitationUrl} from '../../dev/backend';
import {buildInvitationLink} from '../../src/entities/inviteCode';
import {PORTS} from './support/backend';
import {expect, test} from './support/fixtures';

const INVITATION_URL = getInvitationUrl(PORTS);
const INVITATION_LINK = buildInvitationLink(INVITATION_URL, 'K7QM4XWD');

test('the invitation page shows the code, and links to the app and its download', async ({page}) => {
    await page.goto(INVITATION_LINK);

    await expect(page.getByText('K7QM 4XWD')).toBeVisible();
    await expect(page.getByRole('link', {name: 'Open in Sautéday'})).toHaveAttribute(
        'href',
        'sauteday://join/K7QM4XWD',
    );
    await expect(page.getByRole('link', {name: 'Get the app'})).toHaveAttribute('href', APP_DOWNLOAD_URL);
});

test('the invitation page copies the code', async ({context, page}) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.goto(INVITATION_LINK);

    await page.getByRole('button', {name: 'Copy'}).click();

    await expect(page.getByRole('button', {name: 'Copied'})).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('K7QM 4XWD');
});

test('the invitation page shows the code of a second link opened in the same tab', async ({page}) => {
    await page.goto(INVITATION_LINK);
    await page.goto(`${INVITATION_URL}#h2np5rst.`);

    await expect(page.getByText('H2NP 5RST', {exact: true})).toBeVisible();
});

test('the invitation page explains a truncated link', async ({page}) => {
    await page.goto(INVITATION_LINK.slice(0, -1));

    await expect(page.getByText('This link is missing its code')).toBeVisible();
    await expect(page.getByRole('link')).toHaveText(['Get the app']);
});
