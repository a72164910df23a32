import {randomUUID} from 'node:crypto';
import {createDraft, createEditDraft, isSharedEdit, parseDraft} from '../../../src/entities/draft';
import {getObjectKeys} from '../../../src/entities/photo';
import {selectActiveCook} from '../../../src/store/cooks/cooksSlice';
import {finishCook, moveCookToStep, startCook} from '../../../src/store/cooks/cookThunks';
import {draftRemoved, selectDraft, selectDraftJob} from '../../../src/store/drafts/draftsSlice';
import {
    changeDraft,
    discardDraft,
    enqueueSubmissionDeletion,
    saveDraft,
    saveDraftOver,
} from '../../../src/store/drafts/draftThunks';
import {buildPhoto} from '../../support/submissionBuilders';

// Each action takes one step of a random sequence, performs it on `phone`, and records it in the model `author`.

const AUDIENCES = [
    {visibility: 'private', group_ids: []},
    {visibility: 'private', group_ids: []},
    {visibility: 'groups', group_ids: ['family']},
    {visibility: 'groups', group_ids: ['family', 'bakers']},
    {visibility: 'public', group_ids: []},
];

function recordSave({author, phone: {store}, cookId}) {
    const {draft, content} = selectDraftJob(store.getState(), cookId).write;
    const earlierSaves = author.getSaves().filter(save => save.draftId === draft.id);
    const replacedTexts = [draft.base, ...earlierSaves.map(save => save.content)].flatMap(
        version => version?.reflection ?? [],
    );
    author.addChange({draftId: draft.id, content, replacedTexts});
}

function importPhoto({fileStore}, cookId) {
    const photo = buildPhoto({cook_id: cookId, photo_id: randomUUID()});
    const entries = getObjectKeys([photo]).map(key => [key, {name: `photo.user-1.${randomUUID()}.jpg`, byte_count: 1}]);
    entries.forEach(([, file]) => fileStore.files.set(file.name, Buffer.alloc(1)));
    return {...photo, files_by_key: Object.fromEntries(entries)};
}

/** Starts a cook if the phone has none in progress. */
export function changeStep({author, phone: {store}, stepIndex}) {
    const cookId = store.dispatch(startCook('flatbread', 2));
    store.dispatch(moveCookToStep(cookId, stepIndex));
    author.stepsByCookId.set(cookId, stepIndex);
}

export function finishActiveCook({author, phone: {store}}) {
    const cook = selectActiveCook(store.getState(), 'flatbread');
    if (cook !== undefined) {
        store.dispatch(finishCook(cook));
        author.finishedCookIds.add(cook.id);
    }
}

export function editForm({author, phone, cookId, draft, submission, conflict, choice, stepIndex}) {
    if (conflict !== null) {
        return;
    }
    const cook = {cook_id: cookId, challenge_id: 'flatbread', challenge_title: 'Skillet flatbread'};
    const shownDraft = draft ?? (submission ? createEditDraft(submission) : createDraft(cook, null));
    const audience = AUDIENCES[choice % AUDIENCES.length];
    const needsPhoto = shownDraft.photos.length === 0 && audience.visibility !== 'private';
    const keepsPhotos = isSharedEdit(shownDraft) || (!needsPhoto && choice % 3 !== 0);
    const photos = keepsPhotos ? shownDraft.photos : [...shownDraft.photos.slice(-1), importPhoto(phone, cookId)];
    const changes = {photos, reflection: `Step ${stepIndex}`, ...audience};
    author.overwrittenTexts.add(draft?.reflection);
    phone.store.dispatch(changeDraft(shownDraft, () => changes));
}

export function saveForm(step) {
    const {phone, cookId, conflict} = step;
    if (conflict === null) {
        editForm(step);
        const draft = selectDraft(phone.store.getState(), cookId);
        phone.store.dispatch(saveDraft(draft, parseDraft(draft, ['family', 'bakers']).content));
        recordSave(step);
    }
}

export function discardForm({author, phone, draft}) {
    author.overwrittenTexts.add(draft.reflection);
    author.setDiscarded(draft.id, true);
    phone.store.dispatch(discardDraft(draft));
}

export function confirmDeletion({author, phone, cookId, draft, submission}) {
    if (submission !== undefined) {
        const draftSaves = author.getSaves().filter(save => save.draftId === draft?.id);
        const replacedTexts = [submission, ...draftSaves.map(save => save.content)].map(version => version.reflection);
        author.overwrittenTexts.add(draft?.reflection);
        author.addChange({cookId, revision: submission.revision, content: null, replacedTexts});
        phone.store.dispatch(enqueueSubmissionDeletion(submission));
    }
}

export function resolveConflict(step) {
    const {author, phone, cookId, draft, conflict, choice} = step;
    if (conflict === null) {
        return;
    }
    if (choice % 3 === 0) {
        author.declinedTexts.add(draft.reflection);
        phone.store.dispatch(draftRemoved(cookId));
    } else if (phone.store.dispatch(saveDraftOver(draft, conflict.submission))) {
        recordSave(step);
    }
}
