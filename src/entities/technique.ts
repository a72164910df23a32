import {type ChallengeSummary, type Technique} from './challenge';

export interface PractisedTechnique {
    technique: Technique;
    /** The newest of the cooked challenges that teach it. */
    challenge: ChallengeSummary;
    cookCount: number;
}

const MAX_LISTED_NAME_COUNT = 2;

/**
 * Lists each technique once, in the order of `challenges`, which is newest first. `cookedChallengeIds` has an entry for
 * each completed cook.
 */
export function listPractisedTechniques(
    challenges: ChallengeSummary[],
    cookedChallengeIds: string[],
): PractisedTechnique[] {
    const cookCountsById = new Map<string, number>();
    cookedChallengeIds.forEach(id => cookCountsById.set(id, (cookCountsById.get(id) ?? 0) + 1));

    const entriesByName = new Map<string, PractisedTechnique>();
    for (const challenge of challenges) {
        const {id, technique} = challenge;
        const cookCount = cookCountsById.get(id);
        if (technique !== null && cookCount !== undefined) {
            const entry = entriesByName.get(technique.name) ?? {technique, challenge, cookCount: 0};
            entriesByName.set(technique.name, {...entry, cookCount: entry.cookCount + cookCount});
        }
    }
    return [...entriesByName.values()];
}

/** Returns "Making a caramel · Folding a batter · 3 more". A list that may be incomplete gets no count. */
export function formatTechniqueNames(entries: PractisedTechnique[], isComplete: boolean): string {
    const names = entries.slice(0, MAX_LISTED_NAME_COUNT).map(({technique}) => technique.name);
    const unlistedCount = entries.length - names.length;
    return (isComplete && unlistedCount > 0 ? [...names, `${unlistedCount} more`] : names).join(' · ');
}
