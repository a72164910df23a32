import {getSortName} from '../../functions/src/profiles/sortName';
import {DEFAULT_NOTIFICATION_TOGGLES} from '../../src/entities/notificationPrefs';

export function buildProfile(overrides = {}) {
    return {
        id: 'user-1',
        display_name: 'Maya',
        avatar_url: null,
        units: 'metric',
        followed_tags: [],
        is_presence_visible: true,
        current_streak: 0,
        best_streak: 0,
        last_streak_week: null,
        created_at: Date.UTC(2026, 0, 1),
        ...overrides,
    };
}

export function buildAccount(overrides = {}) {
    return {id: 'user-1', group_ids: [], counted_weeks: [], deleted_at: null, ...overrides};
}

export function buildNotificationPrefs(overrides = {}) {
    return {id: 'user-1', ...DEFAULT_NOTIFICATION_TOGGLES, push_token: null, utc_offset_minutes: 0, ...overrides};
}

export function buildIngredient(overrides = {}) {
    return {
        id: 'flour',
        name: 'flour',
        singular_name: null,
        american_name: null,
        american_singular_name: null,
        quantity: 500,
        unit: 'g',
        volume: null,
        is_indivisible: false,
        preparation: null,
        note: null,
        ...overrides,
    };
}

export function buildStep(overrides = {}) {
    return {
        id: 'serve',
        text: 'Serve.',
        timer_seconds: null,
        timer_label: null,
        image: null,
        step_ingredients: [],
        ...overrides,
    };
}

export function buildTechnique(overrides = {}) {
    return {
        name: 'Kneading by feel',
        explanation: 'Working the dough aligns its gluten, which traps the steam.',
        reflection_question: 'How did the dough change as you worked it?',
        ...overrides,
    };
}

export function buildSwap(overrides = {}) {
    return {ingredient_id: 'oil', text: 'Melted butter works too.', is_vegetarian: false, ...overrides};
}

export function buildChallenge(overrides = {}) {
    return {
        id: 'flatbread',
        week_date: '2027-01-02',
        release_at: Date.UTC(2027, 0, 1),
        updated_at: Date.UTC(2026, 11, 1),
        title: 'Skillet flatbread',
        summary: 'Learn to knead by feel.',
        hero_image_url: 'http://127.0.0.1/flatbread.jpg',
        difficulty: 'easy',
        active_minutes: 25,
        total_minutes: 70,
        servings: 4,
        tags: ['bread'],
        technique: null,
        allergens: null,
        swaps: [],
        ingredients: [
            buildIngredient(),
            buildIngredient({id: 'oil', name: 'olive oil', quantity: 60, unit: 'ml'}),
            buildIngredient({id: 'salt', name: 'flaky salt', quantity: null, unit: null, note: 'to taste'}),
        ],
        equipment: [{id: 'skillet', name: 'Skillet'}],
        steps: [
            buildStep({
                id: 'knead',
                text: 'Knead the flour and oil until smooth.',
                timer_seconds: 90,
                timer_label: 'Knead',
                step_ingredients: [
                    {ingredient_id: 'flour', quantity: null},
                    {ingredient_id: 'oil', quantity: 40},
                ],
            }),
            buildStep({
                id: 'fry',
                text: 'Fry until blistered.',
                timer_seconds: 420,
                timer_label: 'Fry',
                step_ingredients: [{ingredient_id: 'oil', quantity: 20}],
            }),
            buildStep({text: 'Season and serve.', step_ingredients: [{ingredient_id: 'salt', quantity: null}]}),
        ],
        ...overrides,
    };
}

export function buildCook(overrides = {}) {
    return {
        id: 'cook-1',
        user_id: 'user-1',
        challenge_id: 'flatbread',
        status: 'in_progress',
        current_step: 0,
        servings: 4,
        started_at: Date.now(),
        updated_at: Date.now(),
        completed_at: null,
        utc_offset_minutes: null,
        ...overrides,
    };
}

export function buildCompletedCook(overrides = {}) {
    return buildCook({status: 'completed', completed_at: Date.now(), utc_offset_minutes: 0, ...overrides});
}

export function buildStepNote(overrides = {}) {
    return {
        id: 'note-1',
        user_id: 'user-2',
        display_name: 'Tom',
        avatar_url: null,
        cook_id: 'cook-2',
        step_id: 'knead',
        body: 'It starts sticky.',
        created_at: Date.now(),
        ...overrides,
    };
}

/** Returns the Firestore fields of `entity`: without `id`, and with each numeric `*_at` field as a Date. */
export function getDocumentFields(entity) {
    const entries = Object.entries(entity)
        .filter(([key]) => key !== 'id')
        .map(([key, value]) => [key, key.endsWith('_at') && typeof value === 'number' ? new Date(value) : value]);
    return Object.fromEntries(entries);
}

/** Returns the fields of the three documents that `createProfile` writes for `userId`, keyed by path. */
export function buildUserDocuments(userId, {profile, account, prefs} = {}) {
    const profileFields = getDocumentFields(buildProfile(profile));
    return {
        [`profiles/${userId}`]: {...profileFields, sort_name: getSortName(profileFields.display_name)},
        [`accounts/${userId}`]: getDocumentFields(buildAccount(account)),
        [`notification_prefs/${userId}`]: getDocumentFields(buildNotificationPrefs(prefs)),
    };
}
