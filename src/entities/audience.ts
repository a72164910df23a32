import {z} from 'zod';
import {type Account} from './account';
import {idSchema} from './document';
import {type Group, MAX_GROUP_COUNT} from './group';
import {formatCount} from './text';

/** The member of `audience_ids` that stands for every signed-in user. The others are group ids. */
export const PUBLIC_AUDIENCE_ID = 'public';

export const GROUP_REQUIRED_MESSAGE = 'Choose at least one group';

export const visibilitySchema = z.enum(['public', 'groups', 'private']);
export const groupIdListSchema = z
    .array(idSchema)
    .overwrite(groupIds => [...new Set(groupIds)])
    .max(MAX_GROUP_COUNT, `Choose up to ${MAX_GROUP_COUNT} groups`);

export type Visibility = z.infer<typeof visibilitySchema>;

/** The author's choice of who can read a submission. `group_ids` applies only when `visibility` is `groups`. */
export interface Audience {
    visibility: Visibility;
    group_ids: string[];
}

/** The stored form of an audience. Queries and firestore.rules use only `audience_ids`. */
interface AudienceFields extends Audience {
    hidden: boolean;
    audience_ids: string[];
}

export type Reader = Pick<Account, 'id' | 'group_ids'>;

type ModeratedAudience = Omit<AudienceFields, 'audience_ids'>;

/** Includes `visibility`, so that restoring a hidden submission gives it no audience. */
export const PRIVATE_AUDIENCE: Omit<AudienceFields, 'hidden'> = {
    visibility: 'private',
    group_ids: [],
    audience_ids: [],
};

/** Derives `audience_ids`. A hidden submission keeps its author's choice, which applies again when staff restore it. */
export function getAudienceFields({visibility, group_ids, hidden}: ModeratedAudience): AudienceFields {
    const groupIds = visibility === 'groups' ? group_ids : [];
    const audienceIds = visibility === 'public' ? [PUBLIC_AUDIENCE_ID] : groupIds;
    return {visibility, group_ids: groupIds, hidden, audience_ids: hidden ? [] : audienceIds};
}

/**
 * Returns the fields of a submission once it has left `groupId`. A group submission with no group left becomes private.
 */
export function removeGroupFromAudience(audience: ModeratedAudience, groupId: string): AudienceFields {
    const groupIds = audience.group_ids.filter(id => id !== groupId);
    const visibility = audience.visibility === 'groups' && groupIds.length === 0 ? 'private' : audience.visibility;
    return getAudienceFields({visibility, group_ids: groupIds, hidden: audience.hidden});
}

/** Returns the audience ids that a member of `groupIds` can read. */
export function getReaderAudienceIds(groupIds: string[]): string[] {
    return [PUBLIC_AUDIENCE_ID, ...groupIds];
}

/** The read rule of a submission, which firestore.rules repeats. */
export function canReadSubmission(submission: {user_id: string; audience_ids: string[]}, reader: Reader): boolean {
    return (
        submission.user_id === reader.id ||
        getReaderAudienceIds(reader.group_ids).some(audienceId => submission.audience_ids.includes(audienceId))
    );
}

/** Returns the line that tells an author who can see their submission. */
export function formatVisibility(audience: ModeratedAudience, groups: Group[]): string {
    return `Visible to: ${audience.hidden ? "Only you, while it's hidden" : formatAudience(audience, groups)}`;
}

/** Returns who can see a submission. A group that is not among the reader's `groups` is counted, but never named. */
export function formatAudience({visibility, group_ids, hidden}: ModeratedAudience, groups: Group[]): string {
    if (hidden) {
        return 'Hidden by our team';
    }
    if (visibility !== 'groups') {
        return visibility === 'public' ? 'Everyone' : 'Only you';
    }
    const namedGroup = groups.find(({id}) => group_ids.includes(id));
    if (namedGroup === undefined) {
        return formatCount(group_ids.length, 'group');
    }
    return group_ids.length === 1 ? namedGroup.name : `${namedGroup.name} + ${group_ids.length - 1} more`;
}

/** Returns who can read a comment that has `audienceIds`. `groups` are those of its writer. */
export function formatCommentAudience(audienceIds: string[], groups: Group[]): string {
    if (audienceIds.includes(PUBLIC_AUDIENCE_ID)) {
        return 'Everyone can read this';
    }
    const [firstName = 'your group', ...otherNames] = groups
        .filter(({id}) => audienceIds.includes(id))
        .map(({name}) => name);
    const otherText = otherNames.length > 1 ? [`${otherNames.length} more of your groups`] : otherNames;
    return `Only ${[firstName, ...otherText].join(' and ')} can read this`;
}
