import {z} from 'zod';
import {idSchema, timestampSchema} from './document';
import {type NotificationToggles} from './notificationPrefs';
import {REACTION_EMOJI, reactionKindSchema} from './reaction';
import {normalizeLine} from './text';
import {formatDateAndTime} from './timeText';
import {type WeekDate, weekDateSchema} from './week';

export const INBOX_PAGE_SIZE = 20;

/** The person whose action caused the notification. */
const actorFieldsSchema = z.object({
    actor_id: idSchema,
    actor_name: z.string(),
    actor_avatar_url: z.string().nullable(),
});

const submissionFieldsSchema = actorFieldsSchema.extend({submission_id: idSchema, challenge_title: z.string()});
const commentFieldsSchema = submissionFieldsSchema.extend({comment_id: idSchema, comment_body: z.string()});
const groupFieldsSchema = actorFieldsSchema.extend({group_id: idSchema, group_name: z.string()});

/** An entry with a `group_id` is deleted when its recipient, or its submission or comment, leaves that group. */
const notificationContentSchema = z.discriminatedUnion('kind', [
    submissionFieldsSchema.extend({kind: z.literal('reaction'), reaction_kind: reactionKindSchema}),
    commentFieldsSchema.extend({kind: z.literal('comment')}),
    /** A comment that follows the recipient's, on someone else's submission. `group_id` is null when it is public. */
    commentFieldsSchema.extend({kind: z.literal('reply'), group_id: idSchema.nullable()}),
    submissionFieldsSchema.extend({kind: z.literal('group_post'), ...groupFieldsSchema.shape}),
    groupFieldsSchema.extend({kind: z.literal(['member_joined', 'join_request', 'join_approved'])}),
    groupFieldsSchema.extend({
        kind: z.literal('cook_time'),
        /** Null for a cancellation. */
        cook_at_ms: z.int().nullable(),
        cook_time_revision: z.int(),
        /** Whether it replaces a time that had not passed. */
        is_change: z.boolean(),
    }),
    z.object({kind: z.literal('submission_hidden'), submission_id: idSchema, challenge_title: z.string()}),
    z.object({
        kind: z.literal('saturday_drop'),
        week_date: weekDateSchema,
        /** Null in an alert that the phone scheduled before the server released the challenge. */
        challenge: z.object({id: idSchema, title: z.string()}).nullable(),
    }),
    z.object({kind: z.literal('friday_reminder'), week_date: weekDateSchema, current_streak: z.int().nonnegative()}),
]);

/** `accounts/{user_id}/notifications/{id}`: written by the server, except that its owner sets `read_at`. */
export const notificationSchema = z
    .object({id: idSchema, created_at: timestampSchema, read_at: timestampSchema.nullable()})
    .and(notificationContentSchema);

/** What a tap on a notification opens. Every field is a string, so a system alert can carry it as its `data`. */
export const notificationTargetSchema = z.discriminatedUnion('type', [
    z.object({type: z.literal('submission'), submission_id: idSchema}),
    z.object({type: z.literal('challenge'), challenge_id: idSchema}),
    z.object({type: z.literal('group'), group_id: idSchema}),
    z.object({type: z.literal('join_requests'), group_id: idSchema}),
    z.object({type: z.literal('this_week')}),
]);

export type ActorFields = z.infer<typeof actorFieldsSchema>;
export type SubmissionFields = z.infer<typeof submissionFieldsSchema>;
export type GroupFields = z.infer<typeof groupFieldsSchema>;
export type NotificationContent = z.infer<typeof notificationContentSchema>;
type NotificationKind = NotificationContent['kind'];
export type SocialContent = Extract<NotificationContent, ActorFields>;
export type ReminderContent = Extract<NotificationContent, {week_date: WeekDate}>;
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** Plain text. An adapter whose platform parses markup must escape it. */
interface NotificationText {
    title: string;
    body: string;
}

export const TOGGLE_BY_KIND: Record<Exclude<NotificationKind, 'submission_hidden'>, keyof NotificationToggles> = {
    reaction: 'reactions',
    comment: 'comments',
    reply: 'comments',
    group_post: 'group_posts',
    member_joined: 'group_posts',
    join_request: 'group_posts',
    join_approved: 'group_posts',
    cook_time: 'group_posts',
    saturday_drop: 'saturday_drop',
    friday_reminder: 'friday_reminder',
};

export function isSocialNotification(content: NotificationContent): content is SocialContent {
    return 'actor_id' in content;
}

function formatCookTimeNotification(
    {actor_name, group_name, cook_at_ms, is_change}: Extract<NotificationContent, {kind: 'cook_time'}>,
    is24HourClock: boolean,
): NotificationText {
    if (cook_at_ms === null) {
        return {
            title: `${actor_name} cancelled cooking together in ${group_name}`,
            body: 'You can still cook whenever it suits you.',
        };
    }
    return {
        title: `${actor_name} ${is_change ? 'changed the' : 'set a'} time to cook together in ${group_name}`,
        body: formatDateAndTime(cook_at_ms, is24HourClock),
    };
}

/** Returns the text of `content` for both its Activity row and its system alert. A time is in the local zone. */
export function formatNotification(content: NotificationContent, is24HourClock: boolean): NotificationText {
    switch (content.kind) {
        case 'reaction':
            return {
                title: `${content.actor_name} reacted ${REACTION_EMOJI[content.reaction_kind]} to your post`,
                body: content.challenge_title,
            };
        case 'comment':
            return {title: `${content.actor_name} commented on your post`, body: normalizeLine(content.comment_body)};
        case 'reply':
            return {
                title: `${content.actor_name} also commented on ${content.challenge_title}`,
                body: normalizeLine(content.comment_body),
            };
        case 'group_post':
            return {title: `${content.actor_name} posted in ${content.group_name}`, body: content.challenge_title};
        case 'member_joined':
            return {title: `${content.actor_name} joined ${content.group_name}`, body: 'They used your invitation.'};
        case 'join_request':
            return {
                title: `${content.actor_name} asked to join ${content.group_name}`,
                body: 'They found it by its tags.',
            };
        case 'join_approved':
            return {title: `You're in ${content.group_name}`, body: `${content.actor_name} approved your request.`};
        case 'cook_time':
            return formatCookTimeNotification(content, is24HourClock);
        case 'submission_hidden':
            return {title: 'Our team hid your post', body: `Only you can see your ${content.challenge_title} now.`};
        case 'saturday_drop':
            return {
                title: "This week's challenge is here",
                body: content.challenge?.title ?? "Come and see what we're all cooking.",
            };
        case 'friday_reminder':
            return content.current_streak > 0
                ? {
                      title: `Keep your ${content.current_streak}-week streak going`,
                      body: 'Finish any recipe before midnight on Friday and the week counts.',
                  }
                : {
                      title: "There's still time to cook this week",
                      body: 'Finish any recipe before midnight on Friday to start a streak.',
                  };
    }
}

export function getNotificationTarget(content: NotificationContent): NotificationTarget {
    if ('submission_id' in content) {
        return {type: 'submission', submission_id: content.submission_id};
    }
    if ('group_id' in content) {
        return {type: content.kind === 'join_request' ? 'join_requests' : 'group', group_id: content.group_id};
    }
    if (content.kind === 'saturday_drop' && content.challenge !== null) {
        return {type: 'challenge', challenge_id: content.challenge.id};
    }
    return {type: 'this_week'};
}

export function omitBlockedActors(entries: Notification[], blockedUserIds: string[]): Notification[] {
    return entries.filter(entry => !isSocialNotification(entry) || !blockedUserIds.includes(entry.actor_id));
}

/**
 * Returns the entries that arrived between two snapshots of the inbox's first page, both newest first. An older entry
 * that enters a full page because another was deleted has not arrived.
 */
export function listArrivedEntries(previousPage: Notification[], page: Notification[]): Notification[] {
    const cutoffMs = previousPage[INBOX_PAGE_SIZE - 1]?.created_at ?? -Infinity;
    return page.filter(entry => entry.created_at > cutoffMs && !previousPage.some(({id}) => id === entry.id));
}
