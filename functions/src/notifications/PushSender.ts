import {type Notification} from '../../../src/entities/notification';

export interface PushMessage {
    recipientId: string;
    /** The recipient's `push_token`: null when no phone of theirs is registered. */
    pushToken: string | null;
    /** Its `id` is deterministic: a repeated event or run produces the same one. */
    notification: Notification;
}

/** The server half of `PushService`. */
export interface PushSender {
    /** A rejection makes the calling function run again, which repeats every message of that run. */
    send(message: PushMessage): Promise<void>;
}
