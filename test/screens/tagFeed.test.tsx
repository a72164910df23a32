import {MAIN_FEED_KEY} from '../../src/entities/feed';
import {cardsSaved, feedViewed} from '../../src/store/feed/feedCacheSlice';
import {profileReceived} from '../../src/store/user/userSlice';
import {launchCachedApp} from '../support/app';
import {buildProfile} from '../support/builders';
import {getScreen, pressBarButton, pressButton} from '../support/screen';
import {buildSubmission} from '../support/submissionBuilders';

async function openTagFeed(followed_tags) {
    const submission = buildSubmission({tags: ['bread']});
    const app = await launchCachedApp([
        profileReceived(buildProfile({followed_tags})),
        feedViewed({key: MAIN_FEED_KEY, items: [submission]}),
        cardsSaved([{submission, cover_url: null, own_reaction_kinds: []}]),
    ]);
    await pressBarButton('Feed tab');
    await pressButton('#bread', 'link');
    return app;
}

test.each([
    ['Follow #bread', ['rice'], ['#rice', '#bread']],
    ['Stop following #bread', ['bread', 'rice'], ['#rice']],
])('"%s" changes the tags on Profile from %j to %j', async (label, followedTags, expected) => {
    await openTagFeed(followedTags);

    await pressButton(label);
    await pressBarButton('Back');
    await pressBarButton('Profile tab');

    const chips = getScreen().getAllByText(/^#/);
    expect(chips.map(chip => chip.props.children.join(''))).toEqual(expected);
});

test('a 21st tag is refused with the limit', async () => {
    const app = await openTagFeed(Array.from({length: 20}, (_, index) => `tag-${index}`));

    await pressButton('Follow #bread');

    expect(app.dialogs.showMessage.mock.lastCall[0].title).toBe('You can follow up to 20 tags');
    expect(getScreen().getByText('Follow')).toBeOnTheScreen();
});
