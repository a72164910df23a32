import {z} from 'zod';
import {idSchema, timestampSchema} from './document';
import {weekDateSchema} from './week';

/** `accounts/{user_id}`: written only by the server and read only by its owner. */
export const accountSchema = z.object({
    id: idSchema,
    group_ids: z.array(idSchema),
    counted_weeks: z.array(weekDateSchema),
    deleted_at: timestampSchema.nullable(),
});

export type Account = z.infer<typeof accountSchema>;
