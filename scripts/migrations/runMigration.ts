import {
    type DocumentReference,
    type DocumentSnapshot,
    type Firestore,
    type Query,
    type Transaction,
} from 'firebase-admin/firestore';
import {readPages} from '../../functions/src/common/paging';

/** The documents of one page are migrated concurrently, each in its own transaction. */
const PAGE_SIZE = 50;

export interface MigrationStep {
    /** Names the change in the command's output. */
    description: string;
    buildQuery(firestore: Firestore): Query;
    /**
     * Only reads. Resolves to a function that makes its writes in `transaction`, or to null when `document` is up to date,
     * which must hold once those writes are made.
     */
    planChange(document: DocumentSnapshot, transaction: Transaction): Promise<(() => void) | null>;
    /** Runs after a change is committed, for writes that are too many for its transaction. */
    propagateChange?(reference: DocumentReference): Promise<void>;
}

interface StepResult {
    description: string;
    documentCount: number;
    changeCount: number;
    /** One line for each document that could not be migrated. */
    failures: string[];
}

/** Resolves to whether the document needed a change. It reads the document again, because users can be changing it. */
async function migrateDocument(step: MigrationStep, reference: DocumentReference, isDryRun: boolean): Promise<boolean> {
    const isOutdated = await reference.firestore.runTransaction(async transaction => {
        const document = await transaction.get(reference);
        const writeChange = document.exists ? await step.planChange(document, transaction) : null;
        if (!isDryRun) {
            writeChange?.();
        }
        return writeChange !== null;
    });
    if (isOutdated && !isDryRun) {
        await step.propagateChange?.(reference);
    }
    return isOutdated;
}

async function runStep(firestore: Firestore, step: MigrationStep, isDryRun: boolean): Promise<StepResult> {
    const result: StepResult = {description: step.description, documentCount: 0, changeCount: 0, failures: []};
    for await (const documents of readPages(step.buildQuery(firestore), PAGE_SIZE)) {
        const changeFlags = await Promise.all(
            documents.map(({ref}) =>
                migrateDocument(step, ref, isDryRun).catch((error: Error) => {
                    result.failures.push(`${ref.path}: ${error.message}`);
                    return false;
                }),
            ),
        );
        result.documentCount += documents.length;
        result.changeCount += changeFlags.filter(Boolean).length;
    }
    return result;
}

/** Runs `steps` in order. A document that fails does not stop the others. */
export async function runMigration(
    firestore: Firestore,
    steps: MigrationStep[],
    {isDryRun}: {isDryRun: boolean},
): Promise<StepResult[]> {
    const results: StepResult[] = [];
    for (const step of steps) {
        results.push(await runStep(firestore, step, isDryRun));
    }
    return results;
}
