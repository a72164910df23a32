import {useMemo} from 'react';
import {isMessageVisible, listMessageItems, type MessageItem} from '../../components/messages/messageItems';
import {buildStoredPage} from '../../entities/paging';
import {getAuthor} from '../../entities/profile';
import {STEP_NOTE_PAGE_SIZE, type StepNote, type StepReference} from '../../entities/stepNote';
import {useLiveList} from '../../hooks/useLiveList';
import {type ListQuery} from '../../hooks/usePagedQuery';
import {useProfile} from '../../hooks/useProfile';
import {useAppSelector} from '../../hooks/useStore';
import {selectDeletedMessageIds} from '../../store/messages/deletedMessagesSlice';
import {selectBlockedUserIds, selectReportedNoteIds} from '../../store/moderation/moderationSlice';
import {stepNoteEndpoints} from '../../store/stepNotes/stepNotesApi';
import {selectStepNotePage} from '../../store/stepNotes/stepNotesSlice';
import {selectJobsOfKind} from '../../store/writeQueue/writeQueueSlice';

export interface StepNoteList {
    query: ListQuery<StepNote>;
    /** Newest first, starting with the user's unsent notes. */
    items: MessageItem<StepNote>[];
    /** Includes the notes on later pages. Null until the step's notes have reached the phone. */
    totalCount: number | null;
}

/** Returns the cached notes of a step at once, and keeps them current while the screen is visible. */
export function useStepNotes(step: StepReference): StepNoteList {
    const [profile] = useProfile();
    const noteJobs = useAppSelector(state => selectJobsOfKind(state, 'step_note'));
    const deletedIds = useAppSelector(selectDeletedMessageIds);
    const reportedIds = useAppSelector(selectReportedNoteIds);
    const blockedUserIds = useAppSelector(selectBlockedUserIds);
    const cachedPage = useAppSelector(state => selectStepNotePage(state, step));
    const storedPage = useMemo(
        () => cachedPage && buildStoredPage(cachedPage.notes, STEP_NOTE_PAGE_SIZE),
        [cachedPage],
    );
    const query = useLiveList(stepNoteEndpoints, step, storedPage);
    const serverMessages = query.currentData ?? [];

    const items = listMessageItems({
        serverMessages,
        queuedItems: noteJobs
            .filter(({write}) => write.challenge_id === step.challengeId && write.note.step_id === step.stepId)
            .map(job => ({message: {...job.write.note, ...getAuthor(profile)}, job})),
        deletedIds,
        reportedIds,
        blockedUserIds,
    }).filter(isMessageVisible);
    const unloadedCount =
        cachedPage && Math.max(0, cachedPage.notes.length + cachedPage.older_count - serverMessages.length);
    return {query, items, totalCount: unloadedCount === undefined ? null : items.length + unloadedCount};
}
