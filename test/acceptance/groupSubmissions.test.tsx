import {callFunction} from '../../src/services/callable';
import {launchApp} from '../support/app';
import {createUser, writeEntities} from '../support/backend';
import {createGroup} from '../support/groups';
import {openGroup, submitInviteCode} from '../support/groupScreens';
import {resetSharedContent} from '../support/resetSharedContent';
import {findText, getScreen, pressBarButton, pressButton, waitForTextRemoval} from '../support/screen';
import {buildComment} from '../support/submissionBuilders';
import {
    chooseSubmissionAction,
    launchFeed,
    launchSubmission,
    REFLECTION,
    writeSubmission,
} from '../support/submissions';

let group;
let member;
let submission;

beforeEach(async () => {
    await resetSharedContent();
    group = await createGroup({memberNames: ['Jo']});
    [member] = group.members;
    submission = await writeSubmission(group.owner, {group_ids: [group.groupId]});
    await writeSubmission(group.owner, {reflection: 'For everyone'});
});

test("an outsider's Feed omits a group submission", async () => {
    await launchFeed(await createUser());

    await findText('For everyone');

    expect(getScreen().queryByText(REFLECTION)).toBeNull();
});

test('the Feed lists an older group submission after its reader has joined with the code', async () => {
    await launchFeed(await createUser());
    await findText('For everyone');

    await submitInviteCode(group.inviteCode);
    await findText('3 members');
    await pressBarButton('Back');
    await pressBarButton('Feed tab');

    expect(await findText(REFLECTION)).toBeOnTheScreen();
});

test('a group opens offline after a restart, with its submission and its members', async () => {
    const app = await launchApp(member);
    await openGroup();
    await findText(REFLECTION);
    await waitForTextRemoval('See all');
    app.networkMonitor.setMode('offline');

    await app.relaunch();
    await openGroup();

    await findText(REFLECTION);
    await pressButton('2 members');
    expect(getScreen().getAllByText(/^(Maya|Jo)$/).length).toBe(2);
});

test('the comment field names the group that will read it', async () => {
    await launchSubmission(member);

    expect(await findText('Only Saturday Bakers can read this')).toBeOnTheScreen();
});

test('a submission that was opened from the Feed is not new on the Groups tab', async () => {
    await launchApp(member);
    await pressBarButton('Groups tab');
    await findText('New');
    await pressBarButton('Feed tab');

    await pressButton(new RegExp(REFLECTION));
    await pressBarButton('Back');
    await pressBarButton('Groups tab');

    expect(getScreen().queryAllByText('New').length).toBe(0);
});

test("the owner takes a member's submission out of the group, and the member stays", async () => {
    await writeSubmission(member, {group_ids: [group.groupId], reflection: 'Off topic'});
    await launchApp(group.owner);
    await openGroup();
    await pressButton(/Off topic/);

    await chooseSubmissionAction('Take out of Saturday Bakers');

    await findText('2 members');
    await waitForTextRemoval('Off topic');
    expect(getScreen().getByText(REFLECTION)).toBeOnTheScreen();
});

describe('when a member is removed while their Feed is open', () => {
    let app;

    beforeEach(async () => {
        app = await launchFeed(member);
        await findText(REFLECTION);
        await callFunction(group.owner.firebase, 'removeMember', {group_id: group.groupId, user_id: member.id});
        await waitForTextRemoval(REFLECTION);
    });

    test("the group's submission leaves their storage", () => {
        expect([...app.storage.items.values()].join()).not.toContain(REFLECTION);
    });

    test('their Feed still receives public submissions', async () => {
        await writeSubmission(group.owner, {reflection: 'Later'});

        expect(await findText(/^(Later|1 new post)$/)).toBeOnTheScreen();
    });
});

test("an outsider sees a group submission that was made public, without the group's comments", async () => {
    await writeEntities(`submissions/${submission.id}/comments`, [
        buildComment({user_id: member.id, audience_ids: [group.groupId]}),
    ]);
    await callFunction(group.owner.firebase, 'updateSubmission', {submission_id: submission.id, visibility: 'public'});

    await launchSubmission(await createUser());

    await findText('Some comments are private to a group.');
    expect(getScreen().queryByText('Lovely colour.')).toBeNull();
});
