import {randomUUID} from 'node:crypto';
import {waitFor} from '@testing-library/react-native';
import {startReadCountingProxy} from '../../bench/backend/readCountingProxy';
import {TEST_PORTS} from '../../dev/backend';
import {getFeedPageSize} from '../../src/entities/feed';
import {REACTION_KINDS} from '../../src/entities/reaction';
import {DAY_MS, HOUR_MS} from '../../src/entities/time';
import {callFunction} from '../../src/services/callable';
import {launchApp} from '../support/app';
import {assertDocument} from '../support/assertions';
import {createUser, replaceChallenges, writeDocuments, writeEntities} from '../support/backend';
import {registerCleanup} from '../support/cleanup';
import {buildWeeklyChallenge, startCooking} from '../support/cooking';
import {buildGroupDocuments, buildIds, buildJoinRequest} from '../support/groupBuilders';
import {createGroup} from '../support/groups';
import {openGroup} from '../support/groupScreens';
import {createPhone} from '../support/phone';
import {findText, getScreen, pressBarButton, pressButton, typeText} from '../support/screen';
import {buildSubmission} from '../support/submissionBuilders';
import {waitForTriggers} from '../support/triggers';

const COOK_AT_MS = Math.round(Date.now() / HOUR_MS) * HOUR_MS + 2 * DAY_MS;

test('the owner sets a time to cook together', async () => {
    const {groupId, owner} = await createGroup();
    await launchApp(owner);
    await openGroup();
    await pressButton(/Set a time/);
    await pressButton(/^Start time/);
    await typeText('Date and time', new Date(COOK_AT_MS).toISOString());

    await pressButton('Tell the group');

    await assertDocument(`groups/${groupId}/private/summary`, {cook_at_ms: COOK_AT_MS});
});

test('the owner calls off the time to cook together', async () => {
    const {groupId, owner} = await createGroup();
    await callFunction(owner.firebase, 'setGroupCookTime', {group_id: groupId, cook_at_ms: COOK_AT_MS});
    await launchApp(owner);
    await openGroup();
    await pressButton(/Change/);

    await pressButton('Call it off');

    expect(await findText('Set a time')).toBeOnTheScreen();
});

test("a member's reminder follows a change and a cancellation", async () => {
    const {groupId, owner, members} = await createGroup({memberNames: ['Jo']});
    const app = await launchApp(members[0]);

    for (const [cook_at_ms, expectedTimesMs] of [
        [COOK_AT_MS, [COOK_AT_MS - HOUR_MS]],
        [COOK_AT_MS + HOUR_MS, [COOK_AT_MS]],
        [null, []],
    ]) {
        await callFunction(owner.firebase, 'setGroupCookTime', {group_id: groupId, cook_at_ms});

        await waitFor(() => {
            const reminders = app.pushService.getScheduled('reminders').filter(({data}) => data.type === 'group');
            expect(reminders.map(reminder => reminder.firesAtMs)).toEqual(expectedTimesMs);
        });
    }
});

test('around the cook time, Cook Mode names a member who joined before 25 strangers', async () => {
    // The server caches a page of presence by challenge id.
    const challengeId = randomUUID();
    await replaceChallenges([buildWeeklyChallenge({id: challengeId})]);
    const {groupId, owner, members} = await createGroup({memberNames: ['Elena']});
    await callFunction(owner.firebase, 'setGroupCookTime', {group_id: groupId, cook_at_ms: Date.now() + HOUR_MS / 2});
    await writeEntities(
        `challenges/${challengeId}/presence`,
        [members[0].id, ...buildIds('stranger', 25)].map((id, index) => ({
            id,
            user_id: id,
            display_name: index === 0 ? 'Elena' : 'Stranger',
            avatar_url: null,
            step: 0,
            joined_at: index,
            lastBeat: new Date(),
        })),
    );
    await launchApp(owner);

    await startCooking();

    expect(await findText('Elena')).toBeOnTheScreen();
});

test("a group of 100 opens within 75 reads, and within 105 with its members' first page", async () => {
    const groupId = randomUUID();
    const pageSize = getFeedPageSize({groupId});
    // `createDownloadUrls` reads the caller's account and each submission, on the server.
    const serverReadCount = 1 + pageSize;
    // The most that a reader can have. Stored reactions would start triggers whose writes the listener reads.
    const reactionReadCount = REACTION_KINDS.length * pageSize;
    const unmeasuredReadCount = serverReadCount + reactionReadCount;
    // With the toggle off, the set-up's triggers write no inbox entry for the app to read.
    const owner = await createUser({account: {group_ids: [groupId]}, prefs: {group_posts: false}});
    const memberIds = [owner.id, ...buildIds(groupId, 99)];
    // Without `group_ids`, no trigger notifies 99 members of each submission.
    const submissionFields = {user_id: memberIds[1], audience_ids: [groupId], reflection: 'Crisp'};
    await writeEntities(
        'submissions',
        buildIds(groupId, 2 * pageSize).map(id => buildSubmission({id, ...submissionFields})),
    );
    await writeDocuments(buildGroupDocuments(groupId, memberIds));
    await writeEntities(
        `groups/${groupId}/join_requests`,
        buildIds('requester', 4).map(id => ({id, ...buildJoinRequest({user_id: id, group_id: groupId})})),
    );
    await waitForTriggers();
    const proxy = await startReadCountingProxy(0);
    registerCleanup(proxy.close);
    const phone = createPhone();
    const startProxy = phone.networkMonitor.startProxy.bind(phone.networkMonitor);
    phone.networkMonitor.startProxy = port => startProxy(port === TEST_PORTS.firestore ? proxy.port : port);
    await launchApp(owner, phone);
    await pressBarButton('Groups tab');
    await findText('Be the first to cook this week');
    const earlierReadCount = proxy.getReadCount();

    await pressButton(/Saturday Bakers/);
    await findText(/and others ask to join/);
    await findText('+95');
    await findText('K7QM 4XWD');
    await waitFor(() => expect(getScreen().queryAllByText('Crisp').length).toBeGreaterThan(0));
    const pageReadCount = proxy.getReadCount() - earlierReadCount + unmeasuredReadCount;
    await pressButton(/100 members/);
    await findText('Show more members');
    const totalReadCount = proxy.getReadCount() - earlierReadCount + unmeasuredReadCount;

    expect(pageReadCount).toBeGreaterThan(pageSize + unmeasuredReadCount);
    expect(pageReadCount).toBeLessThanOrEqual(75);
    expect(totalReadCount).toBeLessThanOrEqual(105);
});
