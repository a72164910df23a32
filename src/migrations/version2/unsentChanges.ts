import {NIL as NIL_UUID, v5 as deriveUuid} from 'uuid';
import {type Draft, type Version1Undo} from '../../entities/draft';
import {type SubmissionContent} from '../../entities/submission';

interface Version1Draft extends Omit<Draft, 'id' | 'sequence_number' | 'base' | 'conflict'> {
    origin: 'cook' | 'private_entry' | 'shared_post';
    initial_content: SubmissionContent | null;
    changed_field_names: (keyof SubmissionContent)[];
    /** Null before the first request. */
    sent_photo_keys: string[] | null;
}

type Version1UndoWrite =
    | {kind: 'submission_withdrawal'; cook_id: string; sent_photo_keys: string[]}
    | {kind: 'submission_revert'; cook_id: string; changes: Partial<SubmissionContent>};

/** Matches no revision, so a save is accepted only once the phone has found the content of its base unchanged. */
const UNKNOWN_REVISION = -1;

/** A migration runs at each launch until its slice is next saved, and must produce the same id every time. */
function deriveDraftId(source: object): string {
    return deriveUuid(JSON.stringify(source), NIL_UUID);
}

function getUndo({initial_content, changed_field_names, sent_photo_keys}: Version1Draft): Version1Undo | undefined {
    if (sent_photo_keys === null) {
        return undefined;
    }
    return initial_content === null
        ? {created_photo_keys: sent_photo_keys}
        : {previous_fields: Object.fromEntries(changed_field_names.map(name => [name, initial_content[name]]))};
}

/** Every draft counts as saved, because only the write queue's slice tells whether it is. */
function migrateDraft(draft: Version1Draft): Draft {
    const {cook_id, challenge_id, challenge_title, photos, reflection, tag_input, visibility, group_ids} = draft;
    const was_shared = draft.origin === 'shared_post';
    return {
        id: deriveDraftId(draft),
        sequence_number: 1,
        cook_id,
        challenge_id,
        challenge_title,
        base: draft.initial_content && {...draft.initial_content, revision: UNKNOWN_REVISION, was_shared},
        conflict: null,
        photos,
        reflection,
        tag_input,
        visibility,
        group_ids,
        version_1_undo: getUndo(draft),
    };
}

export function migrateDrafts(sliceState: unknown): unknown {
    const state = sliceState as {drafts_by_cook_id: Record<string, Version1Draft>};
    const drafts = Object.values(state.drafts_by_cook_id).map(migrateDraft);
    return {...state, drafts_by_cook_id: Object.fromEntries(drafts.map(draft => [draft.cook_id, draft]))};
}

/** Turns a queued withdrawal or revert into a discard, and returns any other write unchanged. */
function migrateUndoWrite(storedWrite: {kind: string}): object {
    if (!['submission_withdrawal', 'submission_revert'].includes(storedWrite.kind)) {
        return storedWrite;
    }
    const write = storedWrite as Version1UndoWrite;
    const version_1_undo: Version1Undo =
        write.kind === 'submission_revert'
            ? {previous_fields: write.changes}
            : {created_photo_keys: write.sent_photo_keys};
    return {
        kind: 'draft_discard',
        cook_id: write.cook_id,
        draft_id: deriveDraftId(write),
        object_keys: [],
        version_1_undo,
    };
}

interface Version1Job {
    write: {kind: string};
    error: {isTransient: boolean} | null;
}

/** Version 1 marked a submission as failed after three transient errors, and retried it at the next launch. */
function migrateJob(job: Version1Job): object {
    return {...job, write: migrateUndoWrite(job.write), error: job.error?.isTransient ? null : job.error};
}

export function migrateWriteQueue(sliceState: unknown): unknown {
    return {jobs: (sliceState as {jobs: Version1Job[]}).jobs.map(migrateJob)};
}
