import {z} from 'zod';
import {idSchema, timestampSchema} from './document';
import {streakSchema} from './streak';
import {buildTagListSchema} from './tag';
import {buildLineSchema} from './text';
import {utcOffsetSchema} from './time';

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_FOLLOWED_TAG_COUNT = 20;

export const displayNameSchema = buildLineSchema({
    minLength: MIN_DISPLAY_NAME_LENGTH,
    maxLength: MAX_DISPLAY_NAME_LENGTH,
    message: `Your name needs ${MIN_DISPLAY_NAME_LENGTH}–${MAX_DISPLAY_NAME_LENGTH} characters`,
});

export const unitsSchema = z.enum(['metric', 'imperial']);

/** `profiles/{user_id}`: what every signed-in user can read about a person. */
export const profileSchema = z.object({
    id: idSchema,
    display_name: z.string(),
    avatar_url: z.string().nullable(),
    units: unitsSchema,
    followed_tags: buildTagListSchema(MAX_FOLLOWED_TAG_COUNT),
    is_presence_visible: z.boolean(),
    created_at: timestampSchema,
    ...streakSchema.shape,
});

/** The fields that name a person in a member, presence, step note, submission or comment document. */
export const authorSchema = z.object({
    user_id: idSchema,
    display_name: z.string(),
    avatar_url: z.string().nullable(),
});

/** `accounts/{owner_id}/blocked_users/{user_id}`. The author fields name the blocked person, not the owner. */
export const blockedUserSchema = z.object({
    ...authorSchema.shape,
    created_at: timestampSchema,
});

export const createProfileRequestSchema = z.object({
    display_name: displayNameSchema,
    units: unitsSchema,
    utc_offset_minutes: utcOffsetSchema,
});

export type Units = z.infer<typeof unitsSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Author = z.infer<typeof authorSchema>;
export type BlockedUser = z.infer<typeof blockedUserSchema>;
export type CreateProfileRequest = z.infer<typeof createProfileRequestSchema>;

/** The fields that the owner writes. Only the server writes the others. */
export type ProfileChanges = Partial<Pick<Profile, 'display_name' | 'units' | 'followed_tags' | 'is_presence_visible'>>;

export function getAuthor(profile: Profile): Author {
    return {user_id: profile.id, display_name: profile.display_name, avatar_url: profile.avatar_url};
}

export function getFirstName({display_name}: Author): string {
    return display_name.replace(/ .*/, '');
}
