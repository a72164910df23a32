import {setImmediate} from 'node:timers/promises';
import {createDraft, createEditDraft, parseDraft} from '../../../src/entities/draft';
import {NetworkError} from '../../../src/services/errors';
import {selectDraftConflict, selectDraftStatus} from '../../../src/store/drafts/draftSelectors';
import {draftRemoved, selectDraft} from '../../../src/store/drafts/draftsSlice';
import {
    changeDraft,
    discardDraft,
    enqueueSubmissionDeletion,
    saveDraft,
    saveDraftOver,
} from '../../../src/store/drafts/draftThunks';
import {selectSubmissionsById} from '../../../src/store/submissions/submissionsSlice';
import {refreshSubmissions} from '../../../src/store/submissions/submissionThunks';
import {buildSubmission} from '../../support/submissionBuilders';
import {setUpPhoneContext} from './phoneContext';

const {
    createDraftClient,
    deliverAllRequests,
    executeRequest,
    launchPhone,
    pendingRequests,
    readSubmission,
    storeSubmission,
} = setUpPhoneContext();
const otherPhone = createDraftClient('other-draft');
const PRIVATE_ENTRY_DRAFT = createEditDraft(buildSubmission({visibility: 'private'}));
const NEW_DRAFT = createDraft({cook_id: 'cook-1', challenge_id: 'flatbread', challenge_title: 'Flatbread'}, null);

let phone;

beforeEach(() => {
    phone = launchPhone();
});

function saveForm(draft) {
    phone.store.dispatch(saveDraft(draft, parseDraft(draft, []).content));
}

function discardStoredDraft() {
    phone.store.dispatch(discardDraft(selectDraft(phone.store.getState(), 'cook-1')));
}

/** Makes the phone's request time out, and resolves to it. */
async function delayRequest() {
    await setImmediate();
    const request = pendingRequests.shift();
    request.reply({error: new NetworkError('No reply')});
    return request;
}

/** Executes the phone's next request, and resolves to a function that delivers its reply. */
async function delayReply() {
    await setImmediate();
    const request = pendingRequests.shift();
    const reply = await executeRequest(request);
    return () => {
        request.reply(reply);
        return deliverAllRequests([phone]);
    };
}

test('a change to Everyone that arrives after its discard leaves the entry private', async () => {
    await storeSubmission({visibility: 'private'});
    saveForm({...PRIVATE_ENTRY_DRAFT, visibility: 'public'});
    const delayedRequest = await delayRequest();
    discardStoredDraft();
    await deliverAllRequests([phone]);

    await executeRequest(delayedRequest);

    expect(await readSubmission()).toMatchObject({visibility: 'private', audience_ids: []});
});

test('a create that lost a conflict does not succeed when it arrives after the other version is deleted', async () => {
    await otherPhone.createSubmission();
    saveForm({...NEW_DRAFT, reflection: 'Given up', visibility: 'private'});
    const delayedRequest = await delayRequest();
    await deliverAllRequests([phone]);
    phone.store.dispatch(draftRemoved('cook-1'));
    await otherPhone.deleteSubmission();

    await executeRequest(delayedRequest);

    expect(await readSubmission()).toBeUndefined();
});

test('an edit that follows a queued discard is no conflict, although the discard increments the revision', async () => {
    await storeSubmission({visibility: 'private'});
    saveForm({...PRIVATE_ENTRY_DRAFT, reflection: 'Discarded'});
    await executeRequest(await delayRequest());
    discardStoredDraft();

    saveForm({...PRIVATE_ENTRY_DRAFT, reflection: 'Kept'});
    await deliverAllRequests([phone]);

    expect(await readSubmission()).toMatchObject({reflection: 'Kept', revision: 4});
});

test('a discard undoes both saves of a double tap', async () => {
    const draft = {...NEW_DRAFT, reflection: 'Twice', visibility: 'private'};
    saveForm(draft);
    saveForm(draft);
    const savedDraft = selectDraft(phone.store.getState(), 'cook-1');
    await deliverAllRequests([phone]);

    phone.store.dispatch(discardDraft(savedDraft));
    await deliverAllRequests([phone]);

    expect(await readSubmission()).toBeUndefined();
});

test('an edit of a submission that another phone has deleted is still a conflict after a kill', async () => {
    saveForm({...PRIVATE_ENTRY_DRAFT, reflection: 'Too late'});
    await deliverAllRequests([phone]);

    phone.relaunch();

    expect(selectDraftStatus(phone.store.getState(), 'cook-1')).toBe('conflict');
});

describe('a second save after a lost reply, when another phone has deleted the first', () => {
    beforeEach(async () => {
        saveForm({...NEW_DRAFT, reflection: 'First', visibility: 'private'});
        await executeRequest(await delayRequest());
        saveForm({...selectDraft(phone.store.getState(), 'cook-1'), reflection: 'Second'});
        await otherPhone.deleteSubmission();
        await deliverAllRequests([phone]);
    });

    test('is a conflict', () => {
        expect(selectDraftStatus(phone.store.getState(), 'cook-1')).toBe('conflict');
    });

    test('is stored once the author keeps it', async () => {
        phone.store.dispatch(saveDraftOver(selectDraft(phone.store.getState(), 'cook-1'), null));
        await deliverAllRequests([phone]);

        expect(await readSubmission()).toMatchObject({reflection: 'Second'});
    });
});

describe('a reply that arrives after the phone has seen the deletion of its submission', () => {
    async function deliverReplyAfterDeletion() {
        const deliverReply = await delayReply();
        await otherPhone.deleteSubmission();
        await phone.store.dispatch(refreshSubmissions(['cook-1']));
        await deliverReply();
    }

    beforeEach(() => storeSubmission({visibility: 'private'}));

    test('does not restore it', async () => {
        saveForm({...PRIVATE_ENTRY_DRAFT, reflection: 'Edited'});

        await deliverReplyAfterDeletion();

        expect(selectSubmissionsById(phone.store.getState())).toEqual({});
    });

    test('does not offer it as the other version of a conflict', async () => {
        await otherPhone.updateSubmission({reflection: 'From the other phone'});
        saveForm({...PRIVATE_ENTRY_DRAFT, reflection: 'Edited'});

        await deliverReplyAfterDeletion();

        expect(selectDraftConflict(phone.store.getState(), 'cook-1')).toEqual({submission: null});
    });

    test('does not report a stale deletion', async () => {
        await otherPhone.updateSubmission({reflection: 'From the other phone'});
        phone.store.dispatch(enqueueSubmissionDeletion(buildSubmission({visibility: 'private'})));

        await deliverReplyAfterDeletion();

        expect(phone.dialogs.showMessage).not.toHaveBeenCalled();
    });

    test('does not report a superseded discard', async () => {
        saveForm({...PRIVATE_ENTRY_DRAFT, reflection: 'Edited'});
        const savedDraft = selectDraft(phone.store.getState(), 'cook-1');
        await deliverAllRequests([phone]);
        await otherPhone.updateSubmission({reflection: 'From the other phone'});
        phone.store.dispatch(discardDraft(savedDraft));

        await deliverReplyAfterDeletion();

        expect(phone.dialogs.showMessage).not.toHaveBeenCalled();
    });
});

test('a new submission is stored although a read found none while its request was pending', async () => {
    saveForm({...NEW_DRAFT, reflection: 'New', visibility: 'private'});
    await setImmediate();
    await phone.store.dispatch(refreshSubmissions(['cook-1']));

    await deliverAllRequests([phone]);

    expect(selectSubmissionsById(phone.store.getState())).toMatchObject({'cook-1': {reflection: 'New'}});
});

test('a change to a draft that was sent while the photo picker was open starts from the sent version', async () => {
    saveForm({...NEW_DRAFT, reflection: 'Sent', visibility: 'private'});
    const shownDraft = selectDraft(phone.store.getState(), 'cook-1');
    await deliverAllRequests([phone]);

    phone.store.dispatch(changeDraft(shownDraft, () => ({photos: PRIVATE_ENTRY_DRAFT.photos})));

    expect(selectDraft(phone.store.getState(), 'cook-1')).toMatchObject({id: null, base: {revision: 1}});
});
