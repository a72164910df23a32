import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {parseSubmission} from '../../../functions/src/submissions/preconditions';
import {cookSchema} from '../../../src/entities/cook';
import {parseDocument} from '../../../src/entities/document';
import {getObjectKeys} from '../../../src/entities/photo';
import {NetworkError} from '../../../src/services/errors';
import {selectCookById} from '../../../src/store/cooks/cooksSlice';
import {receiveCook} from '../../../src/store/cooks/cookSync';
import {selectDraftConflict} from '../../../src/store/drafts/draftSelectors';
import {selectDraft, selectDrafts} from '../../../src/store/drafts/draftsSlice';
import {storeOwnSubmission} from '../../../src/store/drafts/draftThunks';
import {selectVisibleSubmission} from '../../../src/store/submissions/submissionSelectors';
import {selectJobs} from '../../../src/store/writeQueue/writeQueueSlice';
import {
    changeStep,
    confirmDeletion,
    discardForm,
    editForm,
    finishActiveCook,
    resolveConflict,
    saveForm,
} from './authorActions';
import {AuthorModel} from './AuthorModel';
import {setUpPhoneContext} from './phoneContext';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 16);
const STEP_COUNT = 80;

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

async function refreshCooks({phone}) {
    (await readCooks()).forEach(cook => phone.store.dispatch(receiveCook(cook)));
}

/** While the dialog is open, up to three requests are answered, and then one times out. */
async function confirmDiscard(step) {
    const {draft, conflict, choice} = step;
    if (draft === undefined || conflict !== null) {
        return;
    }
    for (let count = 0; count < choice % 4; count += 1) {
        await deliverRequest(step);
    }
    delayRequest(step);
    discardForm(step);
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
    changeStep({author, phone: phones[0], stepIndex: 0});
    finishActiveCook({author, phone: phones[0]});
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
            author,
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
