import {z} from 'zod';

/** A Firestore document id. The pattern excludes `/` and `.`, so a valid id is safe to interpolate into a path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

export function toggleId(ids: string[], toggledId: string): string[] {
    return ids.includes(toggledId) ? ids.filter(id => id !== toggledId) : [...ids, toggledId];
}

interface Timestamp {
    toMillis(): number;
}

function isTimestamp(value: unknown): value is Timestamp {
    return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Firestore stores an instant as a Timestamp. Entities, callables and the stored state use epoch milliseconds. */
export const timestampSchema = z.preprocess(value => (isTimestamp(value) ? value.toMillis() : value), z.number());

/** The part of a document snapshot that the client SDK and the Admin SDK have in common. */
interface DocumentSnapshot {
    id: string;
    data(): object | undefined;
}

/** Parses the fields of `snapshot` together with its id, which is never stored as a field. */
export function parseDocument<Entity>(schema: z.ZodType<Entity>, snapshot: DocumentSnapshot): Entity {
    return schema.parse({...snapshot.data(), id: snapshot.id});
}

/** Parses each of `snapshots`. One that does not match `schema` is logged and skipped, so it costs only itself. */
export function parseValidDocuments<Entity>(schema: z.ZodType<Entity>, snapshots: DocumentSnapshot[]): Entity[] {
    return snapshots.flatMap(snapshot => {
        const result = schema.safeParse({...snapshot.data(), id: snapshot.id});
        if (!result.success) {
            console.warn(`Skipped the document with id ${snapshot.id}: ${formatIssues(result.error).join('; ')}`);
        }
        return result.success ? [result.data] : [];
    });
}

/** Returns one line for each issue of `error`, such as "steps[2].text: Too small". */
export function formatIssues(error: z.ZodError): string[] {
    return error.issues.map(({path, message}) => (path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message));
}
