import {act, waitFor} from '@testing-library/react-native';
import * as submissionThunks from '../../src/store/submissions/submissionThunks';
import {launchApp} from '../support/app';
import {assertQueueEmpty, assertStoredState} from '../support/assertions';
import {createUser, replaceChallenges} from '../support/backend';
import {buildWeeklyChallenge} from '../support/cooking';
import {resetSharedContent} from '../support/resetSharedContent';
import {findText, flushUpdates, pressBarButton} from '../support/screen';
import {REFLECTION, writeSubmission} from '../support/submissions';

test('a return to the foreground with nothing changed writes at most 2,000 bytes', async () => {
    await resetSharedContent();
    await replaceChallenges(
        Array.from({length: 20}, (_, index) => buildWeeklyChallenge({id: `challenge-${index}`}, -index)),
    );
    const user = await createUser();
    await writeSubmission(user);
    const app = await launchApp(user);
    await pressBarButton('Feed tab');
    await findText(REFLECTION);
    await assertStoredState(app, user, {challengeCache: [{id: 'challenge-0'}]});
    await waitFor(() => expect(app.storage.getItem(`users/${user.id}/feedCache`)).toContain('X-Amz-Signature'));
    await assertQueueEmpty(app, user);
    act(() => app.appLifecycle.setForeground(false));
    const setItem = jest.spyOn(app.storage, 'setItem');
    const storeSubmissions = jest.spyOn(submissionThunks, 'storeSubmissions');

    act(() => app.appLifecycle.setForeground(true));
    await waitFor(() => expect(setItem).toHaveBeenCalledWith(`users/${user.id}/challengeRefresh`, expect.any(String)));
    await waitFor(() => expect(storeSubmissions).toHaveBeenCalled());
    await flushUpdates();

    expect(Buffer.byteLength(setItem.mock.calls.map(([, json]) => json).join(''))).toBeLessThanOrEqual(2000);
});
