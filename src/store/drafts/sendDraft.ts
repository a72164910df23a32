import {type Draft, pickChangedFields} from '../../entities/draft';
import {hasSamePhotos, listChangedFields} from '../../entities/submission';
import {toRequestError} from '../../services/errors';
import {createSubmission, deleteSubmission, parseErrorDetails, updateSubmission} from '../../services/submissionWrites';
import {type AppThunk} from '../types';
import {draftRemoved, selectDraft, sentPhotoKeysChanged} from './draftsSlice';
import {selectIsWriteCancelled, sendWithUploads} from './sendWithUploads';
import {type DraftWrite} from './submissionWrites';
import {uploadEnded} from './uploadProgressSlice';

/** `createSubmission` never changes an existing post, so one that an earlier request created is corrected here. */
function sendNewPost(write: DraftWrite, draft: Draft): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {firebase}) => {
        const {cook_id, content} = write;
        const createPost = sendWithUploads(write, draft, () => createSubmission(firebase, {cook_id, ...content}));
        const updatePost = sendWithUploads(write, draft, () =>
            updateSubmission(firebase, {submission_id: cook_id, ...content}),
        );

        const post = await dispatch(createPost);
        if (post === null || listChangedFields(post, content).length === 0) {
            return;
        }
        const isEarlierVersion = post.photos.some(photo => draft.sent_photo_keys?.includes(photo.object_key));
        if (isEarlierVersion && post.shared_at !== null && !hasSamePhotos(post, content)) {
            // The photos of a shared post cannot change, so it is replaced.
            await deleteSubmission(firebase, cook_id);
            await dispatch(createPost);
        } else {
            await dispatch(updatePost);
        }
    };
}

function sendEdit(write: DraftWrite, draft: Draft): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {firebase}) => {
        const request = {submission_id: write.cook_id, ...pickChangedFields(draft, write.content)};
        try {
            await dispatch(sendWithUploads(write, draft, () => updateSubmission(firebase, request)));
        } catch (error) {
            if (parseErrorDetails(toRequestError(error))?.reason === 'photo_already_posted') {
                // The entry has been shared since the draft began. A narrower audience must still take effect.
                await updateSubmission(firebase, {...request, photos: null});
            }
            throw error;
        }
    };
}

/** Makes the server hold `write.content`, and then removes the draft. */
export function sendDraft(write: DraftWrite): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const {cook_id, content} = write;
        const draft = selectDraft(getState(), cook_id);
        // The app was killed after it removed the draft, and before it removed the job.
        if (draft === undefined) {
            return;
        }
        const photoKeys = new Set([...(draft.sent_photo_keys ?? []), ...content.photos.map(photo => photo.object_key)]);
        dispatch(sentPhotoKeysChanged({cook_id, sent_photo_keys: [...photoKeys]}));
        try {
            await dispatch(draft.origin === 'cook' ? sendNewPost(write, draft) : sendEdit(write, draft));
        } finally {
            dispatch(uploadEnded(cook_id));
        }
        if (!selectIsWriteCancelled(getState(), write)) {
            dispatch(draftRemoved(cook_id));
        }
    };
}
