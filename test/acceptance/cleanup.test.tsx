import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import {waitFor} from '@testing-library/react-native';
import {PROJECT_DIRECTORY} from '../../dev/directories';
import {launchApp} from '../support/app';
import {assertStoredState} from '../support/assertions';
import {replaceChallenges} from '../support/backend';
import {registerCleanup} from '../support/cleanup';
import {writePresence} from '../support/cookAlong';
import {buildWeeklyChallenge} from '../support/cooking';
import {buildIds} from '../support/groupBuilders';
import {createGroup} from '../support/groups';
import {resetSharedContent} from '../support/resetSharedContent';
import {findText, pressBarButton, pressButton} from '../support/screen';
import {REFLECTION, writeSubmission} from '../support/submissions';

const mockListeners = new Set();

jest.mock('firebase/firestore', () => {
    const firestore = jest.requireActual('firebase/firestore');
    function onSnapshot(...args) {
        const unsubscribe = firestore.onSnapshot(...args);
        mockListeners.add(unsubscribe);
        return () => {
            mockListeners.delete(unsubscribe);
            unsubscribe();
        };
    }
    return {...firestore, onSnapshot};
});

/** Returns the set of pending timeouts and intervals that code in src/ has started, except those of requests. */
function trackTimers() {
    const timerIds = new Set();
    for (const [setName, clearName] of [
        ['setTimeout', 'clearTimeout'],
        ['setInterval', 'clearInterval'],
    ]) {
        const {[setName]: setTimer, [clearName]: clearTimer} = global;
        global[setName] = (callback, ...args) => {
            const timerId = setTimer(
                (...callbackArgs) => {
                    if (setName === 'setTimeout') {
                        timerIds.delete(timerId);
                    }
                    callback(...callbackArgs);
                },
                ...args,
            );
            const [, , callerFrame] = new Error().stack.split('\n');
            if (callerFrame.includes(join(PROJECT_DIRECTORY, 'src')) && !callerFrame.includes('services/timeout')) {
                timerIds.add(timerId);
            }
            return timerId;
        };
        global[clearName] = timerId => {
            timerIds.delete(timerId);
            clearTimer(timerId);
        };
        registerCleanup(() => Object.assign(global, {[setName]: setTimer, [clearName]: clearTimer}));
    }
    return timerIds;
}

test.each([
    ['Cook Mode', 'This Week', ['Start cooking', 'Start'], /^\d\d cooking now/],
    ['Activity', 'This Week', ['Activity'], 'All quiet for now'],
    ['a post', 'Feed', [REFLECTION], 'No comments yet.'],
    ['the members of a group', 'Groups', [/Saturday Bakers/, /1 member/], /Owner · You/],
    ['the history', 'Profile', ['Cooking history'], 'Nothing cooked yet'],
])('leaving %s leaves no listener or timer behind', async (_, tabLabel, buttonNames, loadedText) => {
    await resetSharedContent();
    // The server caches a page of presence by challenge id.
    const challengeId = randomUUID();
    await replaceChallenges([buildWeeklyChallenge({id: challengeId})]);
    await writePresence(buildIds('cook', 30), {challengeId});
    const {owner} = await createGroup();
    await writeSubmission(owner);
    const timerIds = trackTimers();
    const app = await launchApp(owner);
    await findText('30 cooking now');
    await assertStoredState(app, owner, {challengeCache: [{id: challengeId}], writeQueue: {jobs: []}});
    const countResources = () => ({listenerCount: mockListeners.size, timerCount: timerIds.size});
    const expected = countResources();
    await pressBarButton(`${tabLabel} tab`);
    for (const name of buttonNames) {
        await (name === 'Activity' ? pressBarButton(name) : pressButton(name));
    }
    await findText(loadedText);

    for (let index = 0; index < buttonNames.length; index++) {
        await pressBarButton('Back');
    }
    await pressBarButton('This Week tab');

    expect(Math.min(expected.listenerCount, expected.timerCount)).toBeGreaterThan(0);
    await waitFor(() => expect(countResources()).toEqual(expected));
});
