/** Drops `counted_at_ms` and adds `reflection_cooks`. */
export function migrateHistory(sliceState: unknown): unknown {
    const {cook_count, challenge_ids_by_cook_id} = sliceState as Record<string, unknown>;
    return {cook_count, challenge_ids_by_cook_id, reflection_cooks: []};
}
