import {createSelector, createSlice} from '@reduxjs/toolkit';
import {type RootState} from '../rootReducer';
import {matchJobOfKind, selectJobsOfKind, writeCompleted} from '../writeQueue/writeQueueSlice';

/** The ids of the comments and step notes that this session has deleted. An older page has no listener to drop them. */
const initialState: string[] = [];

export const deletedMessagesSlice = createSlice({
    name: 'deletedMessages',
    initialState,
    reducers: {},
    extraReducers: builder =>
        builder
            .addMatcher(matchJobOfKind(writeCompleted, 'comment_deletion'), (messageIds, {payload: job}) => {
                messageIds.push(job.write.comment.id);
            })
            .addMatcher(matchJobOfKind(writeCompleted, 'step_note_deletion'), (messageIds, {payload: job}) => {
                messageIds.push(job.write.note.id);
            }),
});

/** Includes the queued deletions. */
export const selectDeletedMessageIds = createSelector(
    [
        deletedMessagesSlice.selectSlice,
        (state: RootState) => selectJobsOfKind(state, 'comment_deletion'),
        (state: RootState) => selectJobsOfKind(state, 'step_note_deletion'),
    ],
    (messageIds, commentJobs, noteJobs) => [
        ...messageIds,
        ...commentJobs.map(job => job.write.comment.id),
        ...noteJobs.map(job => job.write.note.id),
    ],
);
