import {z} from 'zod';
import {idSchema, timestampSchema} from './document';
import {type NotificationToggles} from './notificationPrefs';
import {REACTION_EMOJI, reactionKindSchema} from './reaction';
import {normalizeLine} from './text';
import {weekDateSchema} from './week';

export const INBOX_PAGE_SIZE = 20;

/** The person whose action caused the notification, and the post that it concerns. */
const socialFieldsSchema = z.object({
    actor_id: idSchema,
    actor_name: z.string(),
    actor_avatar_url: z.string().nullable(),
    submission_id: idSchema,
    challenge_title: z.string(),
});

export const notificationContentSchema = z.discriminatedUnion('kind', [
    socialFieldsSchema.extend({kind: z.literal('reaction'), reaction_kind: reactionKindSchema}),
    socialFieldsSchema.extend({kind: z.literal('comment'), comment_id: idSchema, comment_body: z.string()}),
    socialFieldsSchema.extend({kind: z.literal('group_post'), group_id: idSchema, group_name: z.string()}),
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
    z.object({type: z.literal('this_week')}),
]);

export type SocialFields = z.infer<typeof socialFieldsSchema>;
export type NotificationContent = z.infer<typeof notificationContentSchema>;
export type NotificationKind = NotificationContent['kind'];
export type SocialContent = Extract<NotificationContent, SocialFields>;
export type ReminderContent = Exclude<NotificationContent, SocialFields>;
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** Plain text. An adapter whose platform parses markup must escape it. */
export interface NotificationText {
    title: string;
    body: string;
}

export const TOGGLE_BY_KIND: Record<NotificationKind, keyof NotificationToggles> = {
    reaction: 'reactions',
    comment: 'comments',
    group_post: 'group_posts',
    saturday_drop: 'saturday_drop',
    friday_reminder: 'friday_reminder',
};

export function isSocialNotification(content: NotificationContent): content is SocialContent {
    return 'actor_id' in content;
}

/** Returns the text of `content` for both its Activity row and its system alert. */
export function formatNotification(content: NotificationContent): NotificationText {
    switch (content.kind) {
        case 'reaction':
            return {
                title: `${content.actor_name} reacted ${REACTION_EMOJI[content.reaction_kind]} to your post`,
                body: content.challenge_title,
            };
        case 'comment':
            return {title: `${content.actor_name} commented on your post`, body: normalizeLine(content.comment_body)};
        case 'group_post':
            return {title: `${content.actor_name} posted in ${content.group_name}`, body: content.challenge_title};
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
    if (isSocialNotification(content)) {
        return {type: 'submission', submission_id: content.submission_id};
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
