import {createInboxPushSender} from '../../../functions/src/notifications/inboxPushSender';
import {parseDocument} from '../../../src/entities/document';
import {notificationSchema} from '../../../src/entities/notification';
import {FakePushSender} from '../../fakes/FakePushSender';
import {setUpServerContext} from '../../support/serverContext';

jest.mock('firebase-functions', () => ({logger: {error: jest.fn()}}));

const {firestore} = setUpServerContext();
const deviceSender = new FakePushSender();
const inboxSender = createInboxPushSender(firestore, deviceSender);
const entryReference = firestore.doc('accounts/maya/notifications/entry-1');
const notification = {
    id: 'entry-1',
    kind: 'friday_reminder',
    week_date: '2027-01-02',
    current_streak: 3,
    created_at: Date.UTC(2027, 0, 8, 18),
    read_at: null,
};
const message = {recipientId: 'maya', pushToken: 'token-1', notification};

async function readEntry() {
    return parseDocument(notificationSchema, await entryReference.get());
}

afterEach(() => deviceSender.reset());

test('the inbox sender stores the notification when it has no deviceSender', async () => {
    await createInboxPushSender(firestore).send(message);

    expect(await readEntry()).toEqual(notification);
});

test('the inbox sender keeps read_at when a message is repeated', async () => {
    await inboxSender.send(message);
    await entryReference.update({read_at: new Date(5000)});

    await inboxSender.send(message);

    expect(await readEntry()).toMatchObject({read_at: 5000});
});

test('the inbox sender forwards one of two concurrent copies to deviceSender', async () => {
    await Promise.all([inboxSender.send(message), inboxSender.send(message)]);

    expect(deviceSender.messages).toEqual([message]);
});

test('the inbox sender forwards nothing when pushToken is null', async () => {
    await inboxSender.send({...message, pushToken: null});

    expect(deviceSender.messages).toEqual([]);
});

test('the inbox sender keeps the entry when deviceSender fails', async () => {
    deviceSender.failingRecipientIds = ['maya'];

    await inboxSender.send(message);

    expect(await readEntry()).toEqual(notification);
});
