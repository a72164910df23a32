import {z} from 'zod';
import {idSchema} from './document';
import {utcOffsetSchema} from './time';

const togglesSchema = z.object({
    saturday_drop: z.boolean(),
    friday_reminder: z.boolean(),
    reactions: z.boolean(),
    comments: z.boolean(),
    group_posts: z.boolean(),
});

/** `notification_prefs/{user_id}`: read and written only by its owner. */
export const notificationPrefsSchema = z.object({
    id: idSchema,
    push_token: z.string().nullable(),
    utc_offset_minutes: utcOffsetSchema,
    ...togglesSchema.shape,
});

export type NotificationToggles = z.infer<typeof togglesSchema>;
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;
export type NotificationPrefsChanges = Partial<Omit<NotificationPrefs, 'id'>>;

export const DEFAULT_NOTIFICATION_TOGGLES: NotificationToggles = {
    saturday_drop: true,
    friday_reminder: true,
    reactions: true,
    comments: true,
    group_posts: true,
};

/** False when `changes` holds only the fields that the app maintains itself. */
export function hasToggleChange(changes: NotificationPrefsChanges): boolean {
    return Object.keys(changes).some(key => key in DEFAULT_NOTIFICATION_TOGGLES);
}
