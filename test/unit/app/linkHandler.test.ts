import {createLinkHandler} from '../../../src/app/linkHandler';
import {FakeLinks} from '../../fakes/FakeLinks';

const JOIN_URL = 'sauteday://join/K7QM4XWD';

let links;
let router;
let linkHandler;

beforeEach(() => {
    links = new FakeLinks();
    router = {push: jest.fn()};
    linkHandler = createLinkHandler(links, router);
});

test.each([
    [JOIN_URL, 'K7QM4XWD'],
    ['SAUTEDAY://join/k7qm4xwd/?from=chat', 'K7QM4XWD'],
    ['sauteday://join/K7QM', null],
])('createLinkHandler opens %s as the invitation with inviteCode %s', (url, inviteCode) => {
    links.incomingUrls.emit(url);

    expect(router.push.mock.calls).toEqual([[{name: 'Groups/Invitation', inviteCode}]]);
});

test('createLinkHandler ignores the sign-in redirect', () => {
    links.incomingUrls.emit('com.sauteday:/oauth2redirect?code=K7QM4XWD');

    expect(router.push).not.toHaveBeenCalled();
});

test('openInitialUrl skips a URL that has already arrived as an event', async () => {
    links.initialUrl = JOIN_URL;
    links.incomingUrls.emit(JOIN_URL);

    await linkHandler.openInitialUrl();

    expect(router.push).toHaveBeenCalledTimes(1);
});

test.each([
    ['the same URL', JOIN_URL, 1],
    ['another URL', 'sauteday://join/ABCD2345', 2],
])(
    'openInitialUrl, after a second launch with %s, has opened the invitation once for each URL',
    async (_, url, pushCount) => {
        links.initialUrl = JOIN_URL;
        await linkHandler.openInitialUrl();
        links.initialUrl = url;

        await linkHandler.openInitialUrl();

        expect(router.push).toHaveBeenCalledTimes(pushCount);
    },
);

test('createLinkHandler opens a link that the user taps again', () => {
    links.incomingUrls.emit(JOIN_URL);
    links.incomingUrls.emit(JOIN_URL);

    expect(router.push).toHaveBeenCalledTimes(2);
});
