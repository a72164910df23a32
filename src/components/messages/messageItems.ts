import {type Author} from '../../entities/profile';
import {type WriteJob} from '../../store/writeQueue/writeQueueSlice';

/** A comment or a step note. */
export interface Message extends Author {
    id: string;
    body: string;
    created_at: number;
}

export interface MessageItem<Content extends Message = Message> {
    message: Content;
    /** The job that sends the message, until the server has acknowledged it. */
    job?: WriteJob;
}

interface MessageSources<Content extends Message> {
    /** Newest first. */
    serverMessages: Content[];
    /** Oldest first. */
    queuedItems: MessageItem<Content>[];
    deletedIds: string[];
    blockedUserIds: string[];
}

/** Returns the messages that the user sees, newest first. */
export function listMessageItems<Content extends Message>({
    serverMessages,
    queuedItems,
    deletedIds,
    blockedUserIds,
}: MessageSources<Content>): MessageItem<Content>[] {
    // A listener reports the user's own write before the server has acknowledged it.
    const omittedIds = [...deletedIds, ...queuedItems.map(({message}) => message.id)];
    const serverItems = serverMessages
        .filter(({id, user_id}) => !omittedIds.includes(id) && !blockedUserIds.includes(user_id))
        .map(message => ({message}));
    return [...[...queuedItems].reverse(), ...serverItems];
}
