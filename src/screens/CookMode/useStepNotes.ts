import {useCallback} from 'react';
import {listMessageItems, type MessageItem} from '../../components/messages/messageItems';
import {getAuthor} from '../../entities/profile';
import {STEP_NOTE_PAGE_SIZE, type StepNote, type StepReference} from '../../entities/stepNote';
import {useDependencies} from '../../hooks/useDependencies';
import {type PagedSubscription, type SubscribeWithLimit, usePagedSubscription} from '../../hooks/usePagedSubscription';
import {useProfile} from '../../hooks/useProfile';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {watchNewestStepNotes} from '../../services/stepNotes';
import {selectBlockedUserIds} from '../../store/moderation/moderationSlice';
import {selectStepNotePage} from '../../store/stepNotes/stepNotesSlice';
import {cacheStepNotes} from '../../store/stepNotes/stepNoteThunks';
import {selectJobsOfKind} from '../../store/writeQueue/writeQueueSlice';

export interface StepNoteList extends Omit<PagedSubscription<StepNote>, 'items'> {
    /** Newest first, starting with the user's unsent notes. */
    items: MessageItem<StepNote>[];
    /** Includes the notes on later pages. Null until the step's notes have reached the phone. */
    totalCount: number | null;
}

/** Returns the cached notes of a step at once, and keeps them current while the screen is visible. */
export function useStepNotes({challengeId, stepId}: StepReference): StepNoteList {
    const dispatch = useAppDispatch();
    const {firebase} = useDependencies();
    const [profile] = useProfile();
    const noteJobs = useAppSelector(state => selectJobsOfKind(state, 'step_note'));
    const deletionJobs = useAppSelector(state => selectJobsOfKind(state, 'step_note_deletion'));
    const blockedUserIds = useAppSelector(selectBlockedUserIds);
    const cachedPage = useAppSelector(state => selectStepNotePage(state, {challengeId, stepId}));

    const subscribe = useCallback<SubscribeWithLimit<StepNote>>(
        (limit, {onData, onError}) =>
            watchNewestStepNotes(firebase, {challengeId, stepId}, limit, {
                onData(notes) {
                    dispatch(cacheStepNotes({challengeId, stepId}, notes.slice(0, STEP_NOTE_PAGE_SIZE)));
                    onData(notes);
                },
                onError,
            }),
        [dispatch, firebase, challengeId, stepId],
    );
    const {items: serverMessages = cachedPage?.notes ?? [], ...status} = usePagedSubscription(
        subscribe,
        STEP_NOTE_PAGE_SIZE,
    );

    const items = listMessageItems({
        serverMessages,
        queuedItems: noteJobs
            .filter(({write}) => write.challenge_id === challengeId && write.note.step_id === stepId)
            .map(job => ({message: {...job.write.note, ...getAuthor(profile)}, job})),
        deletedIds: deletionJobs.map(job => job.write.note.id),
        blockedUserIds,
    });
    const unloadedCount =
        cachedPage && Math.max(0, cachedPage.notes.length + cachedPage.older_count - serverMessages.length);
    return {...status, items, totalCount: unloadedCount === undefined ? null : items.length + unloadedCount};
}
