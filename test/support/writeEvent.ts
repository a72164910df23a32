import {randomUUID} from 'node:crypto';

const EVENT_TIME = '2027-01-02T12:00:00Z';

/** Sets the document at `reference`, or deletes it when `fields` is null, and returns the event of that write. */
export async function captureWriteEvent(reference, fields, params) {
    const before = await reference.get();
    await (fields === null ? reference.delete() : reference.set(fields));
    return {id: randomUUID(), data: {before, after: await reference.get()}, params, time: EVENT_TIME};
}
