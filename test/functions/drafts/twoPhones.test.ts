import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {parseSubmission} from '../../../functions/src/submissions/preconditions';
import {createDraft, createEditDraft, isSharedEdit, parseDraft} from '../../../src/entities/draft';
import {getObjectKeys} from '../../../src/entities/photo';
import {NetworkError} from '../../../src/services/errors';
import {selectCookById} from '../../../src/store/cooks/cooksSlice';
import {finishCook, startCook} from '../../../src/store/cooks/cookThunks';
import {selectDraftConflict} from '../../../src/store/drafts/draftSelectors';
import {draftRemoved, selectDraft, selectDraftJob, selectDrafts} from '../../../src/store/drafts/draftsSlice';
import {
    changeDraft,
    discardDraft,
    enqueueSubmissionDeletion,
    saveDraft,
    saveDraftOver,
    storeOwnSubmission,
} from '../../../src/store/drafts/draftThunks';
import {selectVisibleSubmission} from '../../../src/store/submissions/submissionSelectors';
import {selectJobsOfKind} from '../../../src/store/writeQueue/writeQueueSlice';
import {buildPhoto} from '../../support/submissionBuilders';
import {AuthorModel} from './AuthorModel';
import {setUpPhoneContext} from './phoneContext';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 16);
const STEP_COUNT = 80;

const AUDIENCES = [
    {visibility: 'private', group_ids: []},
    {visibility: 'private', group_ids: []},
    {visibility: 'groups', group_ids: ['family']},
    {visibility: 'groups', group_ids: ['family', 'bakers']},
    {visibility: 'public', group_ids: []},
];

const {firestore, mediaClient, deliverAllRequests, executeRequest, launchPhone, pendingRequests} = setUpPhoneContext();

let author;
let cookIds;
/** The requests that have timed out on their phone and have yet to reach the server. */
let delayedRequests;

async function readSubmission(cookId) {
    return parseSubmission(await firestore.doc(`submissions/${cookId}`).get());
}

function pickContent({photos, reflection, visibility, group_ids}) {
    return {photos, reflection, visibility, group_ids};
}

async function executeAndRecord(request) {
    const reply = await executeRequest(request);
    const {cook_id, submission_id: cookId = cook_id, draft_id, reflection, base_revision} = request.input;
    if (reply.result?.is_superseded) {
        // The phone tells its user that the discard failed.
        author.setDiscarded(draft_id, false);
    }
    if (cookId !== undefined && !reply.error) {
        const submission = await readSubmission(cookId);
        author.serverVersions.push(...(submission === null ? [] : [pickContent(submission)]));
        for (const change of author.changes) {
            change.isAcknowledged ||=
                change.content === null
                    ? request.name === 'deleteSubmission' &&
                      change.cookId === cookId &&
                      change.revision === base_revision
                    : change.draftId === draft_id && change.content.reflection === reflection;
        }
    }
    return reply;
}

function takeItem(items, choice) {
    return items.splice(choice % items.length, 1)[0];
}

function failRequest(request) {
    request.reply({error: new NetworkError('No reply')});
}

function recordSave({store}, cookId) {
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

async function cookChallenge({phone: {store}}) {
    const cookId = store.dispatch(startCook('flatbread', 2));
    store.dispatch(finishCook(selectCookById(store.getState(), cookId)));
    while (selectJobsOfKind(store.getState(), 'cook').some(job => job.error === null)) {
        await sleep(5);
    }
    cookIds.push(cookId);
}

function editForm({phone, cookId, draft, submission, conflict, choice, stepIndex}) {
    if (conflict !== null) {
        return;
    }
    const cook = {cook_id: cookId, challenge_id: 'flatbread', challenge_title: 'Skillet flatbread'};
    const shownDraft = draft ?? (submission ? createEditDraft(submission) : createDraft(cook, null));
    const keepsPhotos = isSharedEdit(shownDraft) || (shownDraft.photos.length > 0 && choice % 2 === 0);
    const photos = keepsPhotos ? shownDraft.photos : [...shownDraft.photos.slice(-1), importPhoto(phone, cookId)];
    const changes = {photos, reflection: `Step ${stepIndex}`, ...AUDIENCES[choice % AUDIENCES.length]};
    author.overwrittenTexts.add(draft?.reflection);
    phone.store.dispatch(changeDraft(shownDraft, () => changes));
}

function saveForm(step) {
    const {phone, cookId, conflict} = step;
    if (conflict === null) {
        editForm(step);
        const draft = selectDraft(phone.store.getState(), cookId);
        phone.store.dispatch(saveDraft(draft, parseDraft(draft, ['family', 'bakers']).content));
        recordSave(phone, cookId);
    }
}

/** Up to three requests are answered while the dialog is open. */
async function confirmDiscard(step) {
    const {phone, draft, conflict, choice} = step;
    if (draft === undefined || conflict !== null) {
        return;
    }
    for (let count = 0; count < choice % 4; count += 1) {
        await deliverRequest(step);
    }
    author.overwrittenTexts.add(draft.reflection);
    author.setDiscarded(draft.id, true);
    phone.store.dispatch(discardDraft(draft));
}

function confirmDeletion({phone, cookId, draft, submission}) {
    if (submission !== undefined) {
        const draftSaves = author.getSaves().filter(save => save.draftId === draft?.id);
        const replacedTexts = [submission, ...draftSaves.map(save => save.content)].map(version => version.reflection);
        author.overwrittenTexts.add(draft?.reflection);
        author.addChange({cookId, revision: submission.revision, content: null, replacedTexts});
        phone.store.dispatch(enqueueSubmissionDeletion(submission));
    }
}

function resolveConflict({phone, cookId, draft, conflict, choice}) {
    if (conflict === null) {
        return;
    }
    if (choice % 3 === 0) {
        author.declinedTexts.add(draft.reflection);
        phone.store.dispatch(draftRemoved(cookId));
    } else if (phone.store.dispatch(saveDraftOver(draft, conflict.submission))) {
        recordSave(phone, cookId);
    }
}

async function refreshSubmission({phone, cookId}) {
    phone.store.dispatch(storeOwnSubmission(cookId, await readSubmission(cookId)));
}

async function deliverRequest({choice}) {
    const request = takeItem(pendingRequests, choice);
    request?.reply(await executeAndRecord(request));
    await sleep(1);
}

async function loseReply({choice}) {
    const request = takeItem(pendingRequests, choice);
    if (request !== undefined) {
        await executeAndRecord(request);
        failRequest(request);
    }
}

function delayRequest({choice}) {
    const request = takeItem(pendingRequests, choice);
    if (request !== undefined) {
        delayedRequests.push(request);
        failRequest(request);
    }
}

async function deliverDelayedRequest({choice}) {
    if (delayedRequests.length > 0) {
        await executeAndRecord(takeItem(delayedRequests, choice));
    }
}

function killApp({phone}) {
    phone.relaunch();
}

const WEIGHTS_BY_ACTION = new Map([
    [cookChallenge, 1],
    [editForm, 3],
    [saveForm, 10],
    [confirmDiscard, 4],
    [confirmDeletion, 2],
    [resolveConflict, 8],
    [refreshSubmission, 5],
    [deliverRequest, 20],
    [loseReply, 5],
    [delayRequest, 5],
    [deliverDelayedRequest, 3],
    [killApp, 3],
]);

const stepArbitrary = fc.record({
    action: fc.oneof(...[...WEIGHTS_BY_ACTION].map(([action, weight]) => ({arbitrary: fc.constant(action), weight}))),
    phoneIndex: fc.nat(1),
    /** Mostly the latest cook, so that the phones meet. */
    cookOffset: fc.constantFrom(1, 1, 1, 2),
    choice: fc.nat(59),
});

async function runSteps(phones, seed) {
    await cookChallenge({phone: phones[0]});
    const steps = fc.sample(stepArbitrary, {seed, numRuns: STEP_COUNT, unbiased: true});
    for (const [stepIndex, {action, phoneIndex, cookOffset, choice}] of steps.entries()) {
        const phone = phones[phoneIndex];
        const cookId = cookIds.at(-cookOffset) ?? cookIds[0];
        const state = phone.store.getState();
        const draft = selectDraft(state, cookId);
        const submission = selectVisibleSubmission(state, cookId);
        await action({
            phone,
            cookId,
            draft,
            submission,
            conflict: selectDraftConflict(state, cookId),
            choice,
            stepIndex,
        });
        await sleep(2);
    }
    await deliverAllRequests(phones, executeAndRecord);
    for (const request of delayedRequests) {
        await executeAndRecord(request);
    }
}

async function listViolations(phones) {
    const submissions = (await Promise.all(cookIds.map(readSubmission))).filter(submission => submission !== null);
    const drafts = phones.flatMap(({store}) => selectDrafts(store.getState()));
    const keptTexts = [...submissions, ...drafts].map(version => version.reflection);
    const confirmedVersions = author.getSaves().map(save => JSON.stringify(pickContent(save.content)));
    return {
        lostTexts: author.getRequiredTexts().filter(text => !keptTexts.includes(text)),
        lostObjectKeys: getObjectKeys(submissions.flatMap(({photos}) => photos)).filter(
            key => !mediaClient.getObjectKeys().includes(key),
        ),
        // Words or photos that, at any time, had another audience than the one they were saved with.
        unconfirmedVersions: author.serverVersions.filter(
            version => !confirmedVersions.includes(JSON.stringify(version)),
        ),
        withdrawnTexts: submissions
            .map(({reflection}) => reflection)
            .filter(text => author.getWithdrawnTexts().includes(text)),
    };
}

test.each(Array.from({length: SEED_COUNT}, (_, index) => index + 1))(
    'two phones lose nothing that was confirmed, and share nothing beyond its last confirmed audience (seed %d)',
    async seed => {
        author = new AuthorModel();
        cookIds = [];
        delayedRequests = [];
        const phones = [launchPhone(), launchPhone()];

        await runSteps(phones, seed);

        expect(await listViolations(phones)).toEqual({
            lostTexts: [],
            lostObjectKeys: [],
            unconfirmedVersions: [],
            withdrawnTexts: [],
        });
    },
);
