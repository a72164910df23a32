import {callFunction} from '../../src/services/callable';
import {launchApp} from '../support/app';
import {createUser, writeEntities} from '../support/backend';
import {createGroup} from '../support/groups';
import {openGroup, submitInviteCode} from '../support/groupScreens';
import {launchFeed, launchPost, REFLECTION, writePost} from '../support/posting';
import {resetSharedContent} from '../support/resetSharedContent';
import {findText, getScreen, pressBarButton, waitForTextRemoval} from '../support/screen';
import {buildComment} from '../support/submissionBuilders';

let group;
let member;
let post;

beforeEach(async () => {
    await resetSharedContent();
    group = await createGroup({memberNames: ['Jo']});
    [member] = group.members;
    post = await writePost(group.owner, {group_ids: [group.groupId]});
    await writePost(group.owner, {reflection: 'For everyone'});
});

test("an outsider's Feed omits a group post", async () => {
    await launchFeed(await createUser());

    await findText('For everyone');

    expect(getScreen().queryByText(REFLECTION)).toBeNull();
});

test('the Feed lists an older group post after its reader has joined with the code', async () => {
    await launchFeed(await createUser());
    await findText('For everyone');

    await submitInviteCode(group.inviteCode);
    await findText("You're a member");
    await pressBarButton('Back');
    await pressBarButton('Feed tab');

    expect(await findText(REFLECTION)).toBeOnTheScreen();
});

test('Group Detail counts the members who posted this week', async () => {
    await writePost(group.owner, {group_ids: [group.groupId]});
    await writePost(member, {group_ids: [group.groupId]});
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

    test("the group's post leaves their storage", () => {
        expect([...app.storage.items.values()].join()).not.toContain(REFLECTION);
    });

    test('their Feed still receives public posts', async () => {
        await writePost(group.owner, {reflection: 'Later'});

        expect(await findText(/^(Later|1 new post)$/)).toBeOnTheScreen();
    });
});

test("an outsider sees a group post that was made public, without the group's comments", async () => {
    await writeEntities(`submissions/${post.id}/comments`, [
        buildComment({user_id: member.id, audience_ids: [group.groupId]}),
    ]);
    await callFunction(group.owner.firebase, 'updateSubmission', {submission_id: post.id, visibility: 'public'});

    await launchPost(await createUser());

    await findText('Some comments are private to a group.');
    expect(getScreen().queryByText('Lovely colour.')).toBeNull();
});
