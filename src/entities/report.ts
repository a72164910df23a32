import {z} from 'zod';
import {idSchema, timestampSchema} from './document';
import {buildTextSchema} from './text';

export const MAX_REPORT_REASON_LENGTH = 500;

export const reportReasonSchema = buildTextSchema({
    minLength: 1,
    maxLength: MAX_REPORT_REASON_LENGTH,
    message: `A reason has 1–${MAX_REPORT_REASON_LENGTH} characters`,
});

/** `reports/{submission_id}_{reporter_id}`. It hides the submission from the reporter, whatever its status. */
export const reportSchema = z.object({
    id: z.string(),
    submission_id: idSchema,
    reporter_id: idSchema,
    reason: z.string(),
    /** Created as `open`. Only staff change it. */
    status: z.enum(['open', 'upheld', 'dismissed']),
    created_at: timestampSchema,
});

export type Report = z.infer<typeof reportSchema>;
export type ReportStatus = Report['status'];
export type UnsentReport = Pick<Report, 'submission_id' | 'reason'>;

export function getReportId(submissionId: string, reporterId: string): string {
    return `${submissionId}_${reporterId}`;
}
