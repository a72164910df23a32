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
    /** Set when the user has chosen not to see the message. */
    hiddenReason?: 'blocked' | 'reported';
}

interface MessageSources<Content extends Message> {
    /** Newest first. */
    serverMessages: Content[];
    /** Oldest first. */
    queuedItems: MessageItem<Content>[];
    deletedIds: string[];
    reportedIds: string[];
    blockedUserIds: string[];
}

/** Returns the messages that have not been deleted, newest first. */
export function listMessageItems<Content extends Message>({
    serverMessages,
    queuedItems,
    deletedIds,
    reportedIds,
    blockedUserIds,
}: MessageSources<Content>): MessageItem<Content>[] {
    // A listener reports the user's own write before the server has acknowledged it.
    const omittedIds = [...deletedIds, ...queuedItems.map(({message}) => message.id)];
    const serverItems = serverMessages
        .filter(({id}) => !omittedIds.includes(id))
        .map((message): MessageItem<Content> => {
            if (reportedIds.includes(message.id)) {
                return {message, hiddenReason: 'reported'};
            }
            return blockedUserIds.includes(message.user_id) ? {message, hiddenReason: 'blocked'} : {message};
        });
    return [...[...queuedItems].reverse(), ...serverItems];
}

export function isMessageVisible(item: MessageItem): boolean {
    return item.hiddenReason === undefined;
}
