import {setTimeout as sleep} from 'node:timers/promises';
import {deleteApp} from 'firebase/app';
import {TEST_PORTS} from '../../../dev/backend';
import {defineUpdateStreak} from '../../../functions/src/cooks/updateStreak';
import {addWeeks, getLocalWeekDate} from '../../../src/entities/week';
import {combineUnsubscribes} from '../../../src/platform/subscription';
import {selectCookById} from '../../../src/store/cooks/cooksSlice';
import {finishCook, moveCookToStep, startCook} from '../../../src/store/cooks/cookThunks';
import {createStore} from '../../../src/store/createStore';
import {startPersistence} from '../../../src/store/persistence';
import {profileReceived} from '../../../src/store/user/userSlice';
import {startQueueProcessor} from '../../../src/store/writeQueue/queueProcessor';
import {selectJobs, writeEnqueued} from '../../../src/store/writeQueue/writeQueueSlice';
import {FakeNetwork} from '../../fakes/FakeNetwork';
import {FakeStorage} from '../../fakes/FakeStorage';
import {buildProfile} from '../../support/builders';
import {connectUserFirestore, setUpServerContext} from '../../support/serverContext';

const FAULT_DURATION_MS = 300;

const {app, firestore, createUser, readDocument} = setUpServerContext();

let network;
let phone;
let storage;

/** Runs the write queue through `network`. Nothing tells it that a fault has ended. */
async function launchPhone() {
    const userFirestore = connectUserFirestore(app, 'user-1', await network.startProxy(TEST_PORTS.firestore));
    const context = {userId: 'user-1', firebase: {firestore: userFirestore}, storage};
    const store = createStore(context);
    store.dispatch(profileReceived(buildProfile()));
    const stopEffects = combineUnsubscribes(startPersistence(store, context), startQueueProcessor(store));

    function killApp() {
        stopEffects();
        return deleteApp(userFirestore.app);
    }

    return {store, killApp};
}

function addNote(cook_id, id) {
    const note = {id, cook_id, step_id: 'knead', body: 'Oil your hands.', created_at: Date.now()};
    phone.store.dispatch(writeEnqueued({kind: 'step_note', challenge_id: 'flatbread', note}));
}

/** Resolves to the jobs that the server has refused, once no other job remains. */
async function waitUntilIdle() {
    while (selectJobs(phone.store.getState()).some(job => job.error === null)) {
        await sleep(20);
    }
    return selectJobs(phone.store.getState());
}

beforeEach(async () => {
    const last_streak_week = addWeeks(getLocalWeekDate(Date.now()), -1);
    await createUser('user-1', {profile: {current_streak: 3, best_streak: 3, last_streak_week}});
    network = new FakeNetwork();
    storage = new FakeStorage();
    phone = await launchPhone();
});

afterEach(async () => {
    await phone.killApp();
    network.close();
});

test.each([
    {mode: 'stalled', isKilled: false},
    {mode: 'stalled', isKilled: true},
    {mode: 'dropping_replies', isKilled: false},
    {mode: 'dropping_replies', isKilled: true},
    {mode: 'offline', isKilled: false},
])(
    'cooks, notes and the streak reach the server by themselves after $mode, isKilled $isKilled',
    async ({mode, isKilled}) => {
        const finishedCookId = phone.store.dispatch(startCook('flatbread', 2));
        addNote(finishedCookId, 'note-1');
        await waitUntilIdle();

        network.setMode(mode);
        addNote(finishedCookId, 'note-2');
        phone.store.dispatch(finishCook(selectCookById(phone.store.getState(), finishedCookId)));
        phone.store.dispatch(moveCookToStep(phone.store.dispatch(startCook('flatbread', 2)), 1));
        await sleep(FAULT_DURATION_MS);
        if (isKilled) {
            await phone.killApp();
            phone = await launchPhone();
            await sleep(FAULT_DURATION_MS);
        }
        network.endFaultSilently();

        const refusedJobs = await waitUntilIdle();
        const cooks = (await firestore.collection('cooks').orderBy('started_at').get()).docs;
        const notes = (await firestore.collection('challenges/flatbread/step_notes').get()).docs;
        await defineUpdateStreak(firestore).run({data: {after: cooks[0]}, time: new Date().toISOString()});
        expect({
            refusedJobs,
            cooks: cooks.map(snapshot => snapshot.data()),
            noteIds: notes.map(snapshot => snapshot.id),
            profile: await readDocument('profiles/user-1'),
        }).toMatchObject({
            refusedJobs: [],
            cooks: [{status: 'completed'}, {status: 'in_progress', current_step: 1}],
            noteIds: ['note-1', 'note-2'],
            profile: {current_streak: 4},
        });
    },
);
