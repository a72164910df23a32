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

test('openInitialUrl opens the same link at a second launch', async () => {
    links.initialUrl = JOIN_URL;

    await linkHandler.openInitialUrl();
    await linkHandler.openInitialUrl();

    expect(router.push).toHaveBeenCalledTimes(2);
});

test('createLinkHandler opens a link that the user taps again', () => {
    links.incomingUrls.emit(JOIN_URL);
    links.incomingUrls.emit(JOIN_URL);

    expect(router.push).toHaveBeenCalledTimes(2);
});
