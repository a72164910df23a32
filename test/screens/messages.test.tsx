import {fireEvent} from '@testing-library/react-native';
import jsxRuntime from 'react/jsx-runtime';
import {MAIN_FEED_KEY} from '../../src/entities/feed';
import {watchFirstPage} from '../../src/services/firestorePages';
import {cardsSaved, feedViewed} from '../../src/store/feed/feedCacheSlice';
import {launchCachedApp} from '../support/app';
import {buildCook, buildStepNote} from '../support/builders';
import {registerCleanup} from '../support/cleanup';
import {buildCacheActions} from '../support/cooking';
import {buildIds} from '../support/groupBuilders';
import {findText, getScreen, pressBarButton, pressButton} from '../support/screen';
import {buildComment, buildSubmission} from '../support/submissionBuilders';

jest.mock('../../src/services/firestorePages', () => ({
    ...jest.requireActual('../../src/services/firestorePages'),
    watchFirstPage: jest.fn(() => () => {}),
}));
// The app then stays online, although its network is stalled.
jest.mock('../../src/services/users', () => ({
    ...jest.requireActual('../../src/services/users'),
    watchServerReachability: () => () => {},
}));

async function openComments() {
    const submission = buildSubmission();
    await launchCachedApp([
        feedViewed({key: MAIN_FEED_KEY, items: [submission]}),
        cardsSaved([{submission, cover_url: null, own_reaction_kinds: []}]),
    ]);
    await pressBarButton('Feed tab');
    await pressButton(new RegExp(submission.reflection));
}

async function openNotes() {
    await launchCachedApp(buildCacheActions({cooks: [buildCook()]}));
    await pressButton('Resume cooking');
    await pressButton(/notes/i);
}

/** Delivers `messages` to the listener that started last, and counts the elements that one keystroke renders. */
async function countKeystrokeElements(field, messages) {
    const [, {onData}] = watchFirstPage.mock.lastCall;
    onData({items: messages, next_cursor: null});
    await findText(messages.at(-1).body);
    const createElement = jest.spyOn(jsxRuntime, 'jsx').mockClear();
    registerCleanup(() => createElement.mockRestore());
    fireEvent.changeText(field, `${field.props.value}a`);
    return createElement.mock.calls.length;
}

test.each([
    ['comment', openComments, buildComment],
    ['note', openNotes, buildStepNote],
])('a keystroke in the %s field renders as much with 30 messages as with 3', async (noun, openList, buildMessage) => {
    const buildMessages = count => buildIds('message', count).map(id => buildMessage({id, body: id}));
    await openList();
    const field = getScreen().getByLabelText(`Add a ${noun}`);
    fireEvent.changeText(field, 'a');

    const shortListCount = await countKeystrokeElements(field, buildMessages(3));
    const longListCount = await countKeystrokeElements(field, buildMessages(30));

    expect(longListCount / shortListCount).toBe(1);
});
