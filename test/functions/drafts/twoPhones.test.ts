import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {parseSubmission} from '../../../functions/src/submissions/preconditions';
import {cookSchema} from '../../../src/entities/cook';
import {parseDocument} from '../../../src/entities/document';
import {createDraft, createEditDraft, isSharedEdit, parseDraft} from '../../../src/entities/draft';
import {getObjectKeys} from '../../../src/entities/photo';
import {NetworkError} from '../../../src/services/errors';
import {selectActiveCook, selectCookById} from '../../../src/store/cooks/cooksSlice';
import {receiveCook} from '../../../src/store/cooks/cookSync';
import {finishCook, moveCookToStep, startCook} from '../../../src/store/cooks/cookThunks';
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
import {selectJobs} from '../../../src/store/writeQueue/writeQueueSlice';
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
/** The requests that have timed out on their phone and have yet to reach the server. */
let delayedRequests;

async function readSubmission(cookId) {
    return parseSubmission(await firestore.doc(`submissions/${cookId}`).get());
}

async function readCooks() {
    return (await firestore.collection('cooks').get()).docs.map(snapshot => parseDocument(cookSchema, snapshot));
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

/** Starts a cook if the phone has none in progress. */
function changeStep({phone: {store}, stepIndex}) {
    const cookId = store.dispatch(startCook('flatbread', 2));
    store.dispatch(moveCookToStep(cookId, stepIndex));
    author.stepsByCookId.set(cookId, stepIndex);
}

function finishActiveCook({phone: {store}}) {
    const cook = selectActiveCook(store.getState(), 'flatbread');
    if (cook !== undefined) {
        store.dispatch(finishCook(cook));
        author.finishedCookIds.add(cook.id);
    }
}

async function refreshCooks({phone}) {
    (await readCooks()).forEach(cook => phone.store.dispatch(receiveCook(cook)));
}

function editForm({phone, cookId, draft, submission, conflict, choice, stepIndex}) {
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

function saveForm(step) {
    const {phone, cookId, conflict} = step;
    if (conflict === null) {
        editForm(step);
        const draft = selectDraft(phone.store.getState(), cookId);
        phone.store.dispatch(saveDraft(draft, parseDraft(draft, ['family', 'bakers']).content));
        recordSave(phone, cookId);
    }
}

/** While the dialog is open, up to three requests are answered, and then one times out. */
async function confirmDiscard(step) {
    const {phone, draft, conflict, choice} = step;
    if (draft === undefined || conflict !== null) {
        return;
    }
    for (let count = 0; count < choice % 4; count += 1) {
        await deliverRequest(step);
    }
    delayRequest(step);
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
    [changeStep, 4],
    [finishActiveCook, 1],
    [refreshCooks, 4],
    [editForm, 3],
    [saveForm, 10],
    [confirmDiscard, 4],
    [confirmDeletion, 2],
    [resolveConflict, 8],
    [refreshSubmission, 5],
    [deliverRequest, 24],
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

/** Leaves one finished cook, which both phones know. */
async function finishFirstCook(phones) {
    changeStep({phone: phones[0], stepIndex: 0});
    finishActiveCook({phone: phones[0]});
    await deliverAllRequests(phones);
    await refreshCooks({phone: phones[1]});
}

async function runSteps(phones, seed) {
    await finishFirstCook(phones);
    const steps = fc.sample(stepArbitrary, {seed, numRuns: STEP_COUNT, unbiased: true});
    for (const [stepIndex, {action, phoneIndex, cookOffset, choice}] of steps.entries()) {
        const phone = phones[phoneIndex];
        const state = phone.store.getState();
        const cookIds = [...author.finishedCookIds].filter(id => selectCookById(state, id)?.status === 'completed');
        const cookId = cookIds.at(-cookOffset) ?? cookIds[0];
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
    const cooks = await readCooks();
    const submissions = (await firestore.collection('submissions').get()).docs.map(parseSubmission);
    const drafts = phones.flatMap(({store}) => selectDrafts(store.getState()));
    const keptTexts = [...submissions, ...drafts].map(version => version.reflection);
    const confirmedVersions = author.getSaves().map(save => JSON.stringify(pickContent(save.content)));
    return {
        // A cook that lacks its Finish or, until then, its last step change.
        outdatedCookIds: [...author.stepsByCookId.keys()].filter(cookId => {
            const cook = cooks.find(({id}) => id === cookId);
            return author.finishedCookIds.has(cookId)
                ? cook?.status !== 'completed'
                : cook?.current_step !== author.stepsByCookId.get(cookId);
        }),
        // A draft can list a photo of a submission that has been deleted since, which its author then removes.
        refusals: phones
            .flatMap(({store}) => selectJobs(store.getState()))
            .map(job => job.error)
            .filter(error => error.details?.reason !== 'missing_photos'),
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
        delayedRequests = [];
        const phones = [launchPhone(), launchPhone()];

        await runSteps(phones, seed);

        expect(await listViolations(phones)).toEqual({
            outdatedCookIds: [],
            refusals: [],
            lostTexts: [],
            lostObjectKeys: [],
            unconfirmedVersions: [],
            withdrawnTexts: [],
        });
    },
);
