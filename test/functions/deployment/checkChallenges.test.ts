import {checkChallenges} from '../../../scripts/checkDeployment/checkChallenges';
import {buildChallenge, getDocumentFields} from '../../support/builders';
import {setUpServerContext} from '../../support/serverContext';

const NOW_MS = Date.parse('2027-01-06T12:00Z');
const WEEK_DATES = ['2027-01-02', '2027-01-09', '2027-01-16', '2027-01-23', '2027-01-30'];

const {firestore, writeDocuments} = setUpServerContext();

beforeEach(() =>
    writeDocuments(
        Object.fromEntries(
            WEEK_DATES.map(week_date => [`challenges/${week_date}`, getDocumentFields(buildChallenge({week_date}))]),
        ),
    ),
);

test('checkChallenges finds no problem when this week and the next four are published', async () => {
    expect((await checkChallenges(firestore, NOW_MS)).problem).toBeNull();
});

test.each(['2027-01-02', '2027-01-30'])('checkChallenges names the empty week %s', async weekDate => {
    await firestore.doc(`challenges/${weekDate}`).delete();

    expect((await checkChallenges(firestore, NOW_MS)).problem).toContain(`week_date ${weekDate}.`);
});
