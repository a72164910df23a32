import {setTimeout as sleep} from 'node:timers/promises';
import {deleteApp, FirebaseError} from 'firebase/app';
import {defineDeleteMediaObject} from '../../../functions/src/media/deleteMediaObject';
import {defineCreateSubmission} from '../../../functions/src/submissions/createSubmission';
import {defineDeleteSubmission} from '../../../functions/src/submissions/deleteSubmission';
import {defineDiscardDraft} from '../../../functions/src/submissions/discardDraft';
import {defineUpdateSubmission} from '../../../functions/src/submissions/updateSubmission';
import * as retry from '../../../src/entities/retry';
import {combineUnsubscribes} from '../../../src/platform/subscription';
import * as callableService from '../../../src/services/callable';
import * as cookService from '../../../src/services/cooks';
import {createStore} from '../../../src/store/createStore';
import {startPhotoFileCleanup} from '../../../src/store/drafts/photoFiles';
import {startPersistence} from '../../../src/store/persistence';
import {accountReceived} from '../../../src/store/user/userSlice';
import {startQueueProcessor} from '../../../src/store/writeQueue/queueProcessor';
import {selectJobs} from '../../../src/store/writeQueue/writeQueueSlice';
import {FakeFileStore} from '../../fakes/FakeFileStore';
import {FakeStorage} from '../../fakes/FakeStorage';
import {buildAccount} from '../../support/builders';
import {registerCleanup} from '../../support/cleanup';
import {connectUserFirestore, invokeCallable} from '../../support/serverContext';
import {setUpSubmissionContext} from '../submissions/submissionContext';

const {saveCook} = cookService;

const CALLABLE_DEFINITIONS = {
    createSubmission: defineCreateSubmission,
    deleteMediaObject: defineDeleteMediaObject,
    deleteSubmission: defineDeleteSubmission,
    discardDraft: defineDiscardDraft,
    updateSubmission: defineUpdateSubmission,
};

/** The Functions SDK sends JSON, with null for undefined. */
function encodePayload(payload) {
    return JSON.parse(JSON.stringify(payload, (_key, value) => value ?? null));
}

/**
 * Connects the stores and write queues of `user-1`'s phones to the server, in one process and without screens. A call
 * or a cook's write waits in `pendingRequests` until the test delivers it, and a failed one is retried at once.
 */
export function setUpPhoneContext() {
    const serverContext = setUpSubmissionContext();
    const {firestore, mediaClient} = serverContext;
    const userFirestore = connectUserFirestore(serverContext.app, 'user-1');
    const pendingRequests = [];

    beforeEach(() => {
        pendingRequests.length = 0;
        jest.spyOn(retry, 'getRetryDelayMs').mockReturnValue(0);
        jest.spyOn(callableService, 'callFunction').mockImplementation((firebase, name, input) =>
            firebase.sendRequest(name, input),
        );
        jest.spyOn(cookService, 'saveCook').mockImplementation((firebase, cook) =>
            firebase.sendRequest('saveCook', cook),
        );
    });
    afterAll(() => deleteApp(userFirestore.app));

    function launchPhone({storage = new FakeStorage(), fileStore = new FakeFileStore()} = {}) {
        const phone = {dialogs: {showMessage: jest.fn()}, fileStore, relaunch: relaunchApp};
        let stopProcess;

        function startProcess() {
            let isRunning = true;

            function sendRequest(name, input) {
                return new Promise((resolve, reject) => {
                    pendingRequests.push({
                        name,
                        input: encodePayload(input),
                        reply: ({result, error}) => isRunning && (error ? reject(error) : resolve(result)),
                    });
                });
            }

            const mediaStore = {
                upload: async (file, key) => fileStore.files.has(file.name) && mediaClient.addObjects([key]),
                remove: object_key => sendRequest('deleteMediaObject', {object_key}),
            };
            const firebase = {firestore: userFirestore, sendRequest};
            const context = {userId: 'user-1', dialogs: phone.dialogs, fileStore, firebase, mediaStore, storage};
            phone.store = createStore(context);
            phone.store.dispatch(accountReceived(buildAccount({group_ids: ['family', 'bakers']})));
            stopProcess = combineUnsubscribes(
                ...[startPersistence, startPhotoFileCleanup, startQueueProcessor].map(start =>
                    start(phone.store, context),
                ),
                () => (isRunning = false),
            );
        }

        function relaunchApp() {
            stopProcess();
            startProcess();
        }

        startProcess();
        registerCleanup(() => stopProcess());
        return phone;
    }

    /** Resolves to the reply, which `request.reply` passes to the phone. */
    async function executeRequest({name, input}) {
        if (name === 'saveCook') {
            return {result: await saveCook({firestore: userFirestore}, input)};
        }
        try {
            const callable = CALLABLE_DEFINITIONS[name](firestore, mediaClient);
            return {result: encodePayload(await invokeCallable(callable, 'user-1', input))};
        } catch (error) {
            if (error.httpErrorCode === undefined) {
                throw error;
            }
            const details = encodePayload(error.details);
            return {error: Object.assign(new FirebaseError(`functions/${error.code}`, error.message), {details})};
        }
    }

    /** Delivers requests in order, until every job of `phones` is completed or refused. */
    async function deliverAllRequests(phones, execute = executeRequest) {
        while (
            pendingRequests.length > 0 ||
            phones.some(({store}) => selectJobs(store.getState()).some(job => !job.error))
        ) {
            const request = pendingRequests.shift();
            request?.reply(await execute(request));
            await sleep(1);
        }
    }

    return {...serverContext, deliverAllRequests, executeRequest, launchPhone, pendingRequests};
}
