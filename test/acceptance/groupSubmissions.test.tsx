import {callFunction} from '../../src/services/callable';
import {launchApp} from '../support/app';
import {createUser, writeEntities} from '../support/backend';
import {createGroup} from '../support/groups';
import {openGroup, submitInviteCode} from '../support/groupScreens';
import {resetSharedContent} from '../support/resetSharedContent';
import {findText, getScreen, pressBarButton, waitForTextRemoval} from '../support/screen';
import {buildComment} from '../support/submissionBuilders';
import {launchFeed, launchSubmission, REFLECTION, writeSubmission} from '../support/submissions';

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
    await findText("You're a member");
    await pressBarButton('Back');
    await pressBarButton('Feed tab');

    expect(await findText(REFLECTION)).toBeOnTheScreen();
});

test('Group Detail counts the members who posted this week', async () => {
    await writeSubmission(group.owner, {group_ids: [group.groupId]});
    await writeSubmission(member, {group_ids: [group.groupId]});
    await launchApp(member);

    await openGroup();

    expect(await findText('2 posted this week')).toBeOnTheScreen();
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
