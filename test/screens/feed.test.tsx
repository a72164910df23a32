import {act, fireEvent} from '@testing-library/react-native';
import {Image} from 'react-native';
import {MAIN_FEED_KEY} from '../../src/entities/feed';
import {DAY_MS, MINUTE_MS} from '../../src/entities/time';
import {cardsSaved, feedViewed} from '../../src/store/feed/feedCacheSlice';
import {launchCachedApp} from '../support/app';
import {installFakeClock} from '../support/clock';
import {getScreen, pressBarButton} from '../support/screen';
import {buildSubmission} from '../support/submissionBuilders';

// The app then stays online, although its network is stalled.
jest.mock('../../src/services/users', () => ({
    ...jest.requireActual('../../src/services/users'),
    watchServerReachability: () => () => {},
}));

const PHOTO_URL = 'https://media.example/photo-1.jpg';

beforeEach(async () => {
    const submission = buildSubmission();
    installFakeClock(submission.created_at + 5 * MINUTE_MS);
    await launchCachedApp([
        feedViewed({key: MAIN_FEED_KEY, items: [submission]}),
        cardsSaved([
            {submission, cover_url: {url: PHOTO_URL, expires_at_ms: Date.now() + DAY_MS}, own_reaction_kinds: []},
        ]),
    ]);
    await pressBarButton('Feed tab');
});

function listPhotos() {
    return getScreen()
        .UNSAFE_queryAllByType(Image)
        .filter(image => image.props.source.uri === PHOTO_URL);
}

test("a card's age advances from 5 min to 6 min", async () => {
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(getScreen().getByText('Everyone · 6 min')).toBeOnTheScreen();
});

test('a photo that has failed 4 times is requested again within 8 s', async () => {
    const photoCounts = [];

    for (let failureCount = 0; failureCount < 4; failureCount += 1) {
        fireEvent(listPhotos()[0], 'error');
        photoCounts.push(listPhotos().length);
        await act(() => jest.advanceTimersByTimeAsync(8000));
        photoCounts.push(listPhotos().length);
    }

    expect(photoCounts).toEqual([0, 1, 0, 1, 0, 1, 0, 1]);
});
