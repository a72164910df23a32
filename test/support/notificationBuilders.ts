import {getDocumentFields} from './builders';

/** Builds an unread inbox entry: Tom's fire reaction to the submission of `buildSubmission()`. */
export function buildInboxEntry(overrides = {}) {
    return {
        id: 'entry-1',
        kind: 'reaction',
        reaction_kind: 'fire',
        actor_id: 'user-2',
        actor_name: 'Tom',
        actor_avatar_url: null,
        submission_id: 'cook-1',
        challenge_title: 'Skillet flatbread',
        created_at: Date.now(),
        read_at: null,
        ...overrides,
    };
}

/** Builds `entry-1` by "Cook 1" to `entry-${count}`, newest first and one minute apart. */
export function buildInboxEntries(count) {
    return Array.from({length: count}, (_, index) =>
        buildInboxEntry({
            id: `entry-${index + 1}`,
            actor_name: `Cook ${index + 1}`,
            created_at: Date.now() - index * 60_000,
        }),
    );
}

/** Returns the fields of `entries` in the inbox of `userId`, keyed by path. */
export function buildInboxDocuments(userId, entries) {
    return Object.fromEntries(
        entries.map(entry => [`accounts/${userId}/notifications/${entry.id}`, getDocumentFields(entry)]),
    );
}
