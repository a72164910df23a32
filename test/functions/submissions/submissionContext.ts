import {defineCreateSubmission} from '../../../functions/src/submissions/createSubmission';
import {defineDeleteSubmission} from '../../../functions/src/submissions/deleteSubmission';
import {defineDiscardDraft} from '../../../functions/src/submissions/discardDraft';
import {defineUpdateSubmission} from '../../../functions/src/submissions/updateSubmission';
import {getObjectKeys} from '../../../src/entities/photo';
import {FakeMediaClient} from '../../fakes/FakeMediaClient';
import {buildChallenge, buildCompletedCook, buildUserDocuments, getDocumentFields} from '../../support/builders';
import {invokeCallable, setUpServerContext} from '../../support/serverContext';
import {
    buildComment,
    buildCreateSubmissionRequest,
    buildReaction,
    buildSubmission,
} from '../../support/submissionBuilders';

/** Starts each test with `user-1`, who is in `family` and `bakers` and has completed `cook-1`, and with `user-2`. */
export function setUpSubmissionContext() {
    const context = setUpServerContext();
    const mediaClient = new FakeMediaClient();

    beforeEach(() => {
        jest.restoreAllMocks();
        mediaClient.clear();
        return context.writeDocuments({
            ...buildUserDocuments('user-1', {account: {group_ids: ['family', 'bakers']}}),
            ...buildUserDocuments('user-2'),
            'challenges/flatbread': getDocumentFields(buildChallenge()),
            'cooks/cook-1': getDocumentFields(buildCompletedCook()),
        });
    });

    /** Stores `buildSubmission(overrides)` and its photos. */
    function storeSubmission(overrides) {
        const submission = buildSubmission(overrides);
        mediaClient.addObjects(getObjectKeys(submission.photos));
        return context.writeDocuments({[`submissions/${submission.id}`]: getDocumentFields(submission)});
    }

    function storeCommentAndReaction() {
        return context.writeDocuments({
            'submissions/cook-1/comments/comment-1': getDocumentFields(buildComment()),
            'submissions/cook-1/reactions/user-2_fire': getDocumentFields(buildReaction()),
        });
    }

    async function countCommentsAndReactions() {
        const comments = await context.firestore.collection('submissions/cook-1/comments').get();
        const reactions = await context.firestore.collection('submissions/cook-1/reactions').get();
        return comments.size + reactions.size;
    }

    /** Returns the calls that the draft `draft_id` of `cook-1` makes. Each uploads the photos that it lists. */
    function createDraftClient(draft_id) {
        function callFunction(defineFunction, request) {
            mediaClient.addObjects(getObjectKeys(request.photos ?? []));
            return invokeCallable(defineFunction(context.firestore, mediaClient), 'user-1', {draft_id, ...request});
        }
        const submission_id = 'cook-1';
        return {
            createSubmission: fields => callFunction(defineCreateSubmission, buildCreateSubmissionRequest(fields)),
            updateSubmission: fields => callFunction(defineUpdateSubmission, {submission_id, ...fields}),
            deleteSubmission: fields => callFunction(defineDeleteSubmission, {submission_id, ...fields}),
            discardDraft: fields => callFunction(defineDiscardDraft, {submission_id, ...fields}),
        };
    }

    return {
        ...context,
        createDraftClient,
        mediaClient,
        storeSubmission,
        storeCommentAndReaction,
        countCommentsAndReactions,
        readSubmission: () => context.readDocument('submissions/cook-1'),
    };
}
