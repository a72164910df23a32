import {DAILY_LIMITS} from '../../src/entities/dailyLimit';
import {DAY_MS} from '../../src/entities/time';
import {launchApp} from '../support/app';
import {assertCollection} from '../support/assertions';
import {createUser, writeDocuments} from '../support/backend';
import {cookChallenge} from '../support/cooking';
import {resetSharedContent} from '../support/resetSharedContent';
import {findText, getScreen, pressButton, typeText} from '../support/screen';
import {fillSubmitForm, launchSubmission, REFLECTION, writeSubmission} from '../support/submissions';
import {buildUsageDocuments} from '../support/usage';

const COMMENT_LIMIT_MESSAGE = /^You can write 300 comments a day\. Try again in \d+ hours?\.$/;

let user;

function setLimitedUntil(usageKind, timeMs) {
    return writeDocuments({[`accounts/${user.id}`]: {limited_until: {[usageKind]: new Date(timeMs)}}});
}

async function sendComment(text) {
    await typeText('Add a comment', text);
    await pressButton('Send comment');
}

beforeEach(async () => {
    await resetSharedContent();
    user = await createUser();
});

test("after a day's last comment, the field names the limit and does not send", async () => {
    await writeDocuments(buildUsageDocuments(user.id, 'comment', DAILY_LIMITS.comment - 1));
    await writeSubmission(user);
    await launchSubmission(user);
    await sendComment('Lovely.');

    await typeText('Add a comment', 'One more');

    await findText(COMMENT_LIMIT_MESSAGE);
    expect(getScreen().getByLabelText('Send comment')).toBeDisabled();
});

test('a queued comment over the limit names it, and Retry sends it once the limit has ended', async () => {
    const post = await writeSubmission(user);
    const app = await launchSubmission(user);
    app.networkMonitor.setMode('offline');
    await sendComment('Lovely.');
    await setLimitedUntil('comment', Date.now() + DAY_MS);
    app.networkMonitor.setMode('online');
    await findText(COMMENT_LIMIT_MESSAGE);

    await setLimitedUntil('comment', 0);
    await pressButton('Retry');

    await assertCollection(`submissions/${post.id}/comments`, [{body: 'Lovely.'}]);
});

test('a post over the limit names it, and Retry posts it once the limit has ended', async () => {
    await setLimitedUntil('submission', Date.now() + DAY_MS);
    const app = await launchApp(user);
    await cookChallenge();
    await fillSubmitForm(app);
    await pressButton('Post');
    await findText(/^Not posted\. You can post or save 250 dishes a day\./);

    await setLimitedUntil('submission', 0);
    await pressButton('Retry');

    await assertCollection('submissions', [{reflection: REFLECTION}]);
});
