import {defineDeleteStalePresence} from '../../../functions/src/cooks/deleteStalePresence';
import {setUpServerContext} from '../../support/serverContext';

const {firestore, writeDocuments} = setUpServerContext();

test('deleteStalePresence deletes only the entries without a heartbeat in 60 s', async () => {
    await writeDocuments({
        'challenges/flatbread/presence/stale': {lastBeat: new Date('2027-01-09T11:58:59Z')},
        'challenges/flatbread/presence/live': {lastBeat: new Date('2027-01-09T11:59:01Z')},
    });

    await defineDeleteStalePresence(firestore).run({scheduleTime: '2027-01-09T12:00:00Z'});

    expect((await firestore.collectionGroup('presence').get()).docs.map(({id}) => id)).toEqual(['live']);
});
