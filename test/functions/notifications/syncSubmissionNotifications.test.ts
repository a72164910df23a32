import {buildUsageDocuments} from '../../support/usage';
import {setUpSocialContext} from './socialContext';

const {
    deviceSender,
    inboxSender,
    submissionReference,
    syncSubmissionNotifications,
    readInboxEntries,
    runBeforeNextSend,
    shareWithGroups,
    writeDocuments,
    writeSubmission,
} = setUpSocialContext();

describe('syncSubmissionNotifications', () => {
    test.each([
        ['hidden', ['family', 'bakers'], {hidden: true}, []],
        ['made private', [], {visibility: 'private'}, []],
        ['narrowed', ['family'], {}, ['family']],
        ['made public', [], {}, ['bakers', 'family']],
    ])(
        'keeps only the entries of those who can read a submission that is %s',
        async (_, groupIds, fields, expectedIds) => {
            await shareWithGroups(['family', 'bakers']);

            await shareWithGroups(groupIds, fields);

            expect((await readInboxEntries()).map(entry => entry.group_id)).toEqual(expectedIds);
        },
    );

    test.each([
        ['a new post', 1, 50, ['family']],
        ['the 50th repost of a day', 2, 49, ['family']],
        ['the 51st repost of a day', 2, 50, []],
    ])('decides by the repost limit whether %s notifies', async (_, revision, repostCount, expectedIds) => {
        await writeDocuments(buildUsageDocuments('maya', 'repost', repostCount));

        await shareWithGroups(['family'], {revision});

        expect((await readInboxEntries()).map(entry => entry.group_id)).toEqual(expectedIds);
    });

    test('leaves no entry when the submission becomes private during the send', async () => {
        runBeforeNextSend(() => shareWithGroups([], {visibility: 'private'}));

        await shareWithGroups(['family']);

        expect(await readInboxEntries()).toEqual([]);
    });

    test('notifies a member of two groups once for a new submission', async () => {
        await submissionReference.delete();

        await shareWithGroups(['family', 'bakers']);

        expect(deviceSender.getRecipientIds()).toEqual(['ana', 'tom']);
    });

    test('notifies only the new readers when an edit adds a group', async () => {
        await shareWithGroups(['family']);
        deviceSender.reset();

        await shareWithGroups(['family', 'bakers']);

        expect(deviceSender.getRecipientIds()).toEqual(['ana']);
    });

    test.each([
        ['the post is hidden', {hidden: true}, {hidden: true}],
        ['staff restore the post', {group_ids: ['family'], hidden: true}, {hidden: false}],
        ['an edit adds no group', {group_ids: ['family']}, {reflection: 'More salt next time.'}],
    ])('sends nothing when %s', async (_, previousFields, nextFields) => {
        await writeSubmission(previousFields);

        await shareWithGroups(['family'], nextFields);

        expect(deviceSender.messages).toEqual([]);
    });

    test('skips a group that the submission left before the event was delivered', async () => {
        const event = await writeSubmission({group_ids: ['family', 'bakers']});
        await writeSubmission({group_ids: ['family']});

        await syncSubmissionNotifications.run(event);

        expect(deviceSender.getRecipientIds()).toEqual(['tom']);
    });

    test('rejects after notifying the others when one recipient fails, and a retry completes the send', async () => {
        const event = await writeSubmission({group_ids: ['family', 'bakers']});
        jest.spyOn(inboxSender, 'send').mockRejectedValueOnce(new Error('UNAVAILABLE'));

        await expect(syncSubmissionNotifications.run(event)).rejects.toThrow('failed for 1 of the recipients');
        expect(deviceSender.getRecipientIds()).toEqual(['ana']);

        await syncSubmissionNotifications.run(event);
        expect(deviceSender.getRecipientIds()).toEqual(['ana', 'tom']);
    });
});
