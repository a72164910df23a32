import {type PushMessage, type PushSender} from './PushSender';

/**
 * Sends every message of `pages`, one page at a time. A failed message does not stop the others: the promise rejects
 * after the last page, so that the platform retries the function.
 */
export async function sendMessages(
    pushSender: PushSender,
    pages: Iterable<PushMessage[]> | AsyncIterable<PushMessage[]>,
): Promise<void> {
    let failureCount = 0;
    let firstError: unknown;
    for await (const messages of pages) {
        const results = await Promise.allSettled(messages.map(message => pushSender.send(message)));
        const failures = results.filter(result => result.status === 'rejected');
        failureCount += failures.length;
        firstError ??= failures[0]?.reason;
    }
    if (failureCount > 0) {
        throw new Error(`pushSender failed for ${failureCount} of the recipients`, {cause: firstError});
    }
}
