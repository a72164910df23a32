interface Version1Challenge {
    ingredients: object[];
    steps: object[];
}

interface Version1ChallengeList {
    summaries: object[];
    upcoming_week_dates: string[];
    received_at_ms: number | null;
    server_clock_offset_ms: number;
}

/** Older than any copy on the server, so the phone loads the challenge or list again and gains the new fields. */
const EXPIRED_TIME_MS = 0;

const INGREDIENT_DEFAULTS = {
    american_name: null,
    american_singular_name: null,
    volume: null,
    is_indivisible: false,
    preparation: null,
};

export function migrateChallenges(sliceState: unknown): unknown {
    const {summaries, upcoming_week_dates, received_at_ms} = sliceState as Version1ChallengeList;
    return {
        summaries: summaries.map(summary => ({technique: null, ingredient_names: [], ...summary})),
        upcoming_week_dates,
        complete_list_received_at_ms: received_at_ms === null ? null : EXPIRED_TIME_MS,
    };
}

/** `sliceState` is that of `challenges`, which held these fields in version 1. */
export function migrateChallengeRefresh(sliceState: unknown): unknown {
    const {received_at_ms, server_clock_offset_ms} = sliceState as Version1ChallengeList;
    return {received_at_ms, server_clock_offset_ms};
}

export function migrateChallengeCache(sliceState: unknown): unknown {
    return (sliceState as Version1Challenge[]).map(challenge => ({
        technique: null,
        allergens: null,
        swaps: [],
        ...challenge,
        updated_at: EXPIRED_TIME_MS,
        ingredients: challenge.ingredients.map(ingredient => ({...INGREDIENT_DEFAULTS, ...ingredient})),
        steps: challenge.steps.map(step => ({image: null, ...step})),
    }));
}
