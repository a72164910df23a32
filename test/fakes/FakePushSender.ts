import {type PushMessage, type PushSender} from '../../functions/src/notifications/PushSender';

/** Records every message, except that it rejects those for a recipient in `failingRecipientIds`. */
export class FakePushSender implements PushSender {
    messages: PushMessage[] = [];
    failingRecipientIds: string[] = [];

    async send(message: PushMessage) {
        if (this.failingRecipientIds.includes(message.recipientId)) {
            throw new Error(`recipientId ${message.recipientId} is in failingRecipientIds`);
        }
        this.messages.push(message);
    }

    /** Returns one id a message, sorted. */
    getRecipientIds() {
        return this.messages.map(message => message.recipientId).sort();
    }

    reset() {
        this.messages = [];
        this.failingRecipientIds = [];
    }
}
