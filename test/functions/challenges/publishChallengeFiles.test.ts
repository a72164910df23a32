import {findEmptyWeeks} from '../../../functions/src/challenges/emptyWeeks';
import {checkChallengeFiles, publishChallengeFiles} from '../../../scripts/challenges/publishChallengeFiles';
import {replaceWeekDate} from '../../../scripts/challenges/scheduleChallengeFiles';
import {withdrawChallengeFiles} from '../../../scripts/challenges/withdrawChallengeFiles';
import {challengeSchema} from '../../../src/entities/challenge';
import {parseDocument} from '../../../src/entities/document';
import {FakeMediaClient} from '../../fakes/FakeMediaClient';
import {buildChallenge, buildStep} from '../../support/builders';
import {setUpServerContext} from '../../support/serverContext';
import {buildChallengeFile} from './challengeFileBuilders';

const {firestore} = setUpServerContext();
const released = {id: 'released', week_date: '2020-01-04'};
const unreleased = {id: 'unreleased', week_date: '2099-01-03'};
const soup = {id: 'soup', week_date: '2099-01-17'};
let mediaClient;

function publishFiles(...contents) {
    return publishChallengeFiles(
        firestore,
        mediaClient,
        contents.map(content => buildChallengeFile(content)),
    );
}

function withdrawFiles(...contents) {
    return withdrawChallengeFiles(
        firestore,
        contents.map(content => buildChallengeFile(content)),
    );
}

async function readChallenge(id) {
    return parseDocument(challengeSchema, await firestore.doc(`challenges/${id}`).get());
}

async function readChallengeIds() {
    return (await firestore.collection('challenges').get()).docs.map(({id}) => id);
}

beforeEach(() => {
    mediaClient = new FakeMediaClient();
    return publishFiles(released, unreleased);
});

describe('publishChallengeFiles', () => {
    test('stores the recipe with its picture URL and a release at 00:00 UTC on Friday', async () => {
        expect(await readChallenge('released')).toMatchObject(
            buildChallenge({
                ...released,
                release_at: Date.parse('2020-01-03T00:00Z'),
                updated_at: expect.any(Number),
                hero_image_url: expect.stringMatching(/\/public\/challenges\/released-\w{16}\.jpg$/),
            }),
        );
    });

    test("stores a step's picture as its URL and description", async () => {
        const steps = [buildStep({image: 'serve.jpg', image_description: 'A swirl of cream'})];
        const jpegBytesByStepId = new Map([['serve', Buffer.from('swirl')]]);

        await publishChallengeFiles(firestore, mediaClient, [
            {...buildChallengeFile({...soup, steps}), jpegBytesByStepId},
        ]);

        expect((await readChallenge('soup')).steps[0].image).toEqual({
            url: expect.stringMatching(/\/public\/challenges\/soup-\w{16}\.jpg$/),
            description: 'A swirl of cream',
        });
    });

    test("stores the file's own release_at", async () => {
        await publishFiles({...soup, release_at: '2099-01-16T12:00:00+01:00'});

        expect((await readChallenge('soup')).release_at).toBe(Date.parse('2099-01-16T11:00Z'));
    });

    test('releases a file from replaceWeekDate in its new week', async () => {
        const file = buildChallengeFile({...soup, release_at: '2099-01-16T12:00:00Z'});

        await publishChallengeFiles(firestore, mediaClient, [replaceWeekDate(file, '2020-01-11')]);

        expect((await readChallenge('soup')).release_at).toBe(Date.parse('2020-01-10T00:00Z'));
    });

    test('corrects a released challenge', async () => {
        await publishFiles({...released, title: 'Corrected'});

        expect((await readChallenge('released')).title).toBe('Corrected');
    });

    test('advances updated_at on a correction', async () => {
        await firestore.doc('challenges/released').update({updated_at: new Date(1)});

        await publishFiles(released);

        expect((await readChallenge('released')).updated_at).toBeGreaterThan(1);
    });

    test.each([
        ['keeps the URL of an unchanged picture', 'picture', true],
        ['gives a changed picture a new URL', 'new picture', false],
    ])('%s', async (_, imageText, isSameUrl) => {
        const {hero_image_url: previousUrl} = await readChallenge('released');

        await publishChallengeFiles(firestore, mediaClient, [buildChallengeFile(released, Buffer.from(imageText))]);

        expect((await readChallenge('released')).hero_image_url === previousUrl).toBe(isSameUrl);
    });

    test('gives a challenge the week that another leaves in the same call', async () => {
        await publishFiles({...soup, week_date: '2099-01-03'}, {...unreleased, week_date: '2099-01-10'});

        expect((await readChallenge('soup')).week_date).toBe('2099-01-03');
    });

    test.each([
        ['stew.yaml: week_date: 2099-01-03 is the week of the published', {...unreleased, id: 'stew'}],
        ['stew.yaml: week_date: 2099-01-17 is also the week in soup.yaml', {...soup, id: 'stew'}],
        ['soup.yaml: id: soup is also the id in soup.yaml', {...soup, week_date: '2099-01-24'}],
        ['released.yaml: week_date: released was released for 2020-01-04', {...released, week_date: '2099-01-24'}],
        ['publishing it for 2020-01-11 requires a new id', {...released, week_date: '2020-01-11'}],
        ['released.yaml: release_at: released was released at', {...released, release_at: '2099-01-01T00:00:00Z'}],
        ['released.yaml: steps: The released step knead is missing', {...released, steps: [buildStep()]}],
        [
            'released.yaml: steps: The released step knead has moved',
            {...released, steps: [buildStep({id: 'preheat'}), ...buildChallenge().steps]},
        ],
    ])('rejects with %s', async (expectedMessage, content) => {
        await expect(publishFiles(soup, content)).rejects.toThrow(expectedMessage);
    });

    test('writes no challenge and no picture when one file conflicts', async () => {
        await expect(publishFiles(soup, {...unreleased, id: 'stew'})).rejects.toThrow('week_date');

        expect(await readChallengeIds()).toEqual(['released', 'unreleased']);
        expect(mediaClient.publicImages.size).toBe(2);
    });

    test('writes no challenge when an upload fails', async () => {
        jest.spyOn(mediaClient, 'putPublicImage').mockRejectedValue(new Error('status 503'));

        await expect(publishFiles(soup)).rejects.toThrow('status 503');

        expect(await readChallengeIds()).toEqual(['released', 'unreleased']);
    });
});

test('checkChallengeFiles writes nothing', async () => {
    await checkChallengeFiles(firestore, [buildChallengeFile(soup)]);

    expect(await readChallengeIds()).toEqual(['released', 'unreleased']);
});

describe('withdrawChallengeFiles', () => {
    test('deletes an unreleased challenge', async () => {
        await withdrawFiles(unreleased);

        expect(await readChallengeIds()).toEqual(['released']);
    });

    test.each([
        ['is released', released],
        ['is not published', soup],
    ])('deletes nothing when one challenge %s', async (expectedMessage, content) => {
        await expect(withdrawFiles(unreleased, content)).rejects.toThrow(expectedMessage);

        expect(await readChallengeIds()).toEqual(['released', 'unreleased']);
    });
});

test('findEmptyWeeks returns the next eight Saturdays without those that have a challenge', async () => {
    await publishFiles(soup);

    expect(await findEmptyWeeks(firestore, 8, Date.parse('2098-12-31T12:00Z'))).toEqual([
        '2099-01-10',
        '2099-01-24',
        '2099-01-31',
        '2099-02-07',
        '2099-02-14',
        '2099-02-21',
    ]);
});
