import {z} from 'zod';
import {idSchema, timestampSchema} from './document';
import {buildTextSchema} from './text';

export const MAX_REPORT_REASON_LENGTH = 500;

export const reportReasonSchema = buildTextSchema({
    minLength: 1,
    maxLength: MAX_REPORT_REASON_LENGTH,
    message: `A reason has 1–${MAX_REPORT_REASON_LENGTH} characters`,
});

/** What a report is about. The first match applies, so a comment precedes a submission. */
export const reportTargetSchema = z.union([
    z.object({submission_id: idSchema, comment_id: idSchema}),
    z.object({challenge_id: idSchema, note_id: idSchema}),
    z.object({user_id: idSchema}),
    z.object({submission_id: idSchema}),
]);

/** `reports/{target key}_{reporter_id}`. It hides its content from the reporter, whatever its status. */
export const reportSchema = z
    .object({
        id: z.string(),
        reporter_id: idSchema,
        /** The target's author, or the reported user. It outlasts the target's deletion. Version 1 stored none. */
        author_id: idSchema.optional(),
        reason: z.string(),
        /** Created as `open`. Only staff change it. */
        status: z.enum(['open', 'upheld', 'dismissed']),
        created_at: timestampSchema,
    })
    .and(reportTargetSchema);

export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type ReportKind = 'submission' | 'comment' | 'note' | 'user';
export type Report = z.infer<typeof reportSchema>;
export type ReportStatus = Report['status'];
export type UnsentReport = ReportTarget & Pick<Report, 'author_id' | 'reason'>;

interface TargetDescription {
    kind: ReportKind;
    /** Unique across kinds, because no id has a colon. firestore.rules repeats it. */
    key: string;
    /** `id` and `path` are those of the reported document. */
    id: string;
    path: string;
}

export function describeTarget(target: ReportTarget): TargetDescription {
    if ('comment_id' in target) {
        const {submission_id, comment_id} = target;
        const path = `submissions/${submission_id}/comments/${comment_id}`;
        return {kind: 'comment', key: `comment:${submission_id}:${comment_id}`, id: comment_id, path};
    }
    if ('note_id' in target) {
        const {challenge_id, note_id} = target;
        const path = `challenges/${challenge_id}/step_notes/${note_id}`;
        return {kind: 'note', key: `note:${challenge_id}:${note_id}`, id: note_id, path};
    }
    if ('user_id' in target) {
        const {user_id} = target;
        return {kind: 'user', key: `user:${user_id}`, id: user_id, path: `profiles/${user_id}`};
    }
    const {submission_id} = target;
    return {kind: 'submission', key: submission_id, id: submission_id, path: `submissions/${submission_id}`};
}

export function getTargetKey(target: ReportTarget): string {
    return describeTarget(target).key;
}

export function getReportId(target: ReportTarget, reporterId: string): string {
    return `${getTargetKey(target)}_${reporterId}`;
}
