import {z} from 'zod';
import {idSchema, timestampSchema} from './document';
import {weekDateSchema} from './week';

/** `accounts/{user_id}`: written only by the server and read only by its owner. */
export const accountSchema = z.object({
    id: idSchema,
    group_ids: z.array(idSchema),
    counted_weeks: z.array(weekDateSchema),
    /** By `UsageKind`: the end of the last day on which the user reached that daily limit. */
    limited_until: z.record(z.string(), timestampSchema).optional(),
    /** Set by staff. While it is present, the user can only delete the account. */
    suspended_at: timestampSchema.optional(),
    deleted_at: timestampSchema.nullable(),
});

/** The `details` with which `createProfile` refuses a Google account whose earlier account was suspended. */
export const SUSPENDED_IDENTITY_REASON = 'suspended_identity';

export type Account = z.infer<typeof accountSchema>;
