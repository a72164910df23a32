import {createHash} from 'node:crypto';
import {buildGoogleIdToken} from '../../dev/testLogins/testLogins';
import {launchApp} from '../support/app';
import {assertCollection, assertDocument, assertQueueEmpty} from '../support/assertions';
import {createUser, writeDocuments, writeEntities} from '../support/backend';
import {resetSharedContent} from '../support/resetSharedContent';
import {chooseMenuAction, findText, pressButton, typeText} from '../support/screen';
import {buildComment} from '../support/submissionBuilders';
import {launchSubmission, writeSubmission} from '../support/submissions';

beforeEach(resetSharedContent);

describe("a comment that the post's author has reported on another phone", () => {
    let submissionId;

    beforeEach(async () => {
        const author = await createUser();
        submissionId = (await writeSubmission(author)).id;
        await writeEntities(`submissions/${submissionId}/comments`, [buildComment()]);
        const app = await launchSubmission(author);
        await pressButton('Options for the comment by Tom');
        await chooseMenuAction('Report comment');
        await pressButton('Harassment or hate', 'radio');
        await pressButton('Send report');
        await assertDocument(`reports/comment:${submissionId}:comment-1_${author.id}`, {reason: 'Harassment or hate'});
        await assertQueueEmpty(app, author);
        await app.kill();
        await launchSubmission(author);
    });

    test('is hidden', async () => {
        expect(await findText(/because you reported it/)).toBeOnTheScreen();
    });

    test('can be removed for everyone', async () => {
        await pressButton('Remove comment');

        await assertCollection(`submissions/${submissionId}/comments`, []);
    });
});

test('a suspended user deletes their account, and cannot start a new one', async () => {
    const user = await createUser({account: {suspended_at: Date.now()}});
    await writeDocuments({[`suspended_identities/${createHash('sha256').update(user.googleId).digest('hex')}`]: {}});
    const app = await launchApp(user);
    app.googleSignIn.requestIdToken.mockResolvedValue(buildGoogleIdToken(user.googleId));

    await findText('Your account is suspended');
    await pressButton('Delete my account');
    await pressButton('Continue with Google');
    await typeText('Your name', 'Somebody new');
    await pressButton("Let's cook");

    expect(await findText(/This Google account is suspended/)).toBeOnTheScreen();
});
