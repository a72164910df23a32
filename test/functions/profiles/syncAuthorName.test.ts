import {DocumentReference} from 'firebase-admin/firestore';
import {defineSyncAuthorName} from '../../../functions/src/profiles/syncAuthorName';
import {FakeMediaClient} from '../../fakes/FakeMediaClient';
import {buildProfile, getDocumentFields} from '../../support/builders';
import {setUpServerContext} from '../../support/serverContext';
import {buildComment} from '../../support/submissionBuilders';
import {createUserActivity, findCollectionIds, SUBJECT_USER} from '../../support/userActivity';
import {captureWriteEvent} from '../../support/writeEvent';

const COMMENT_PATH = 'submissions/cook-1/comments/comment-1';

const {firestore, createUser, writeDocuments, readDocument} = setUpServerContext();
const syncAuthorName = defineSyncAuthorName(firestore);
const {user_id} = SUBJECT_USER;

function writeProfile(overrides) {
    const fields = getDocumentFields(buildProfile(overrides));
    return captureWriteEvent(firestore.doc(`profiles/${user_id}`), fields, {user_id});
}

/** Runs `action` after the trigger has read a document and before it updates that document. */
function runBeforeNextUpdate(action) {
    jest.spyOn(DocumentReference.prototype, 'update').mockImplementationOnce(async function (fields) {
        await action();
        return this.update(fields);
    });
}

afterEach(() => jest.restoreAllMocks());

test('syncAuthorName replaces the name in every collection that copies it', async () => {
    await createUserActivity(firestore, new FakeMediaClient());

    await syncAuthorName.run(await writeProfile({display_name: 'Philomena'}));

    expect(await findCollectionIds(firestore, 'Zephyrine')).toEqual([]);
    expect(await findCollectionIds(firestore, 'Philomena')).toEqual([
        'blocked_users',
        'comments',
        'groups',
        'join_requests',
        'members',
        'notifications',
        'presence',
        'profiles',
        'step_notes',
        'submissions',
    ]);
});

describe('syncAuthorName', () => {
    beforeEach(async () => {
        await createUser(user_id);
        await writeDocuments({[COMMENT_PATH]: getDocumentFields(buildComment({user_id, display_name: 'Maya'}))});
    });

    test('stores the sort name of the new name', async () => {
        await syncAuthorName.run(await writeProfile({display_name: 'Émile'}));

        expect(await readDocument(`profiles/${user_id}`)).toMatchObject({sort_name: 'emile'});
    });

    test('keeps the latest name when an earlier event is delivered last', async () => {
        const earlierEvent = await writeProfile({display_name: 'May'});
        await syncAuthorName.run(await writeProfile({display_name: 'Maya Lin'}));

        await syncAuthorName.run(earlierEvent);

        expect(await readDocument(COMMENT_PATH)).toMatchObject({display_name: 'Maya Lin'});
    });

    test('keeps the latest name when an earlier run writes after a later run has finished', async () => {
        runBeforeNextUpdate(async () => syncAuthorName.run(await writeProfile({display_name: 'Maya Lin'})));

        await syncAuthorName.run(await writeProfile({display_name: 'May'}));

        expect(await readDocument(COMMENT_PATH)).toMatchObject({display_name: 'Maya Lin'});
    });

    test('does not recreate a document that is deleted during the run', async () => {
        runBeforeNextUpdate(() => firestore.doc(COMMENT_PATH).delete());

        await syncAuthorName.run(await writeProfile({display_name: 'May'}));

        expect(await readDocument(COMMENT_PATH)).toBeUndefined();
    });

    test('writes nothing when another profile field changes', async () => {
        const updateSpy = jest.spyOn(DocumentReference.prototype, 'update');

        await syncAuthorName.run(await writeProfile({units: 'imperial'}));

        expect(updateSpy).not.toHaveBeenCalled();
    });
});
