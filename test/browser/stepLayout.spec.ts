import {CURRENT_CHALLENGE_ID} from '../../dev/seed/challenges';
import {adminFirestore, createCookingUser} from './support/backend';
import {expect, PHONE_VIEWPORT, test} from './support/fixtures';

/** An iPhone's safe areas take 47 and 34 points where the preview takes 44 and 12. */
const EXTRA_SAFE_AREA_HEIGHT = 25;

/** Resolves to the ingredients and steps of every seeded challenge as those of one, so that one launch shows them all. */
async function fetchCombinedContent() {
    const {docs} = await adminFirestore.collection('challenges').get();
    const listItems = (snapshot, fieldName) =>
        snapshot.get(fieldName).map(item => ({...item, id: `${snapshot.id}-${item.id}`}));
    return {
        ingredients: docs.flatMap(snapshot => listItems(snapshot, 'ingredients')),
        steps: docs.flatMap(snapshot =>
            listItems(snapshot, 'steps').map(step => ({
                ...step,
                step_ingredients: step.step_ingredients.map(share => ({
                    ...share,
                    ingredient_id: `${snapshot.id}-${share.ingredient_id}`,
                })),
            })),
        ),
    };
}

function getHeight(locator) {
    return locator.evaluate(element => element.clientHeight);
}

function getCurrentScrollView(app) {
    return app.screen.locator('.pager-page:not([inert])').getByTestId('StepScrollView');
}

/** Jumps to the step, and resolves to the smaller height that it has for its content, with its timer idle or running. */
async function measureVisibleHeight(app, steps, stepIndex) {
    // Queries by role are slow with a hundred steps mounted.
    const pressButton = label => app.screen.locator(`[aria-label^="${label}"]:not([inert] *)`).dispatchEvent('click');
    await pressButton('All steps');
    await app.screen.locator('[role=dialog]').getByText(steps[stepIndex].text).dispatchEvent('click');
    await expect(app.screen.locator('header')).toContainText(`Step ${stepIndex + 1} of`);
    const idleHeight = await getHeight(getCurrentScrollView(app));
    if (steps[stepIndex].timer_seconds === null) {
        return idleHeight;
    }
    await pressButton('Start timer');
    const runningHeight = await getHeight(getCurrentScrollView(app));
    await pressButton('Reset');
    return Math.min(idleHeight, runningHeight);
}

test('every bundled step shows its words and amounts without scrolling', async ({openApp}) => {
    const content = await fetchCombinedContent();
    const app = await openApp(await createCookingUser({[CURRENT_CHALLENGE_ID]: 0}), {
        beforeLaunch: ({page}) =>
            page.route('**/getChallenge', async route => {
                const response = await route.fetch();
                await route.fulfill({response, json: {result: {...(await response.json()).result, ...content}}});
            }),
    });
    await app.page.setViewportSize({...PHONE_VIEWPORT, height: PHONE_VIEWPORT.height - EXTRA_SAFE_AREA_HEIGHT});
    await app.pressButton('Resume cooking');
    await app.startCustomTimer('Rice', 30);
    // A short step keeps the full timer and the "Next" line, so no step has less height than it.
    const shortStepIndex = content.steps.findIndex(step => step.timer_label === 'Soften the pepper');
    const minVisibleHeight = await measureVisibleHeight(app, content.steps, shortStepIndex);

    async function assertStepsFit() {
        const heights = await app.screen
            .getByTestId('StepInstructions')
            .evaluateAll(elements => elements.map(element => element.clientHeight));
        expect(heights.filter(height => height > 0)).toHaveLength(content.steps.length);
        for (const [stepIndex, height] of heights.entries()) {
            if (height > minVisibleHeight || height === Math.max(...heights)) {
                const visibleHeight = await measureVisibleHeight(app, content.steps, stepIndex);
                expect.soft(height, content.steps[stepIndex].id).toBeLessThanOrEqual(visibleHeight);
            }
        }
    }

    await test.step('in metric units', assertStepsFit);

    await app.screen.getByLabel('All ingredients').click();
    await app.screen.getByText('Imperial').click();
    await expect(app.screen.getByTestId('StepInstructions').filter({hasText: ' oz'})).not.toHaveCount(0);
    await test.step('in imperial units', assertStepsFit);
});

test('a small phone with large text, a notice and two ended timers shows three lines of the step', async ({
    openApp,
}) => {
    const app = await openApp(await createCookingUser({[CURRENT_CHALLENGE_ID]: 3}), {
        settings: {notifications: 'blocked', hasLargeText: true},
        beforeLaunch: ({page}) => page.clock.install(),
    });
    await app.page.setViewportSize({width: 375, height: 667});
    await app.pressButton('Resume cooking');
    await app.pressButton('Start timer: Simmer the sauce');
    await app.startCustomTimer('Soak the chickpeas for Sunday', 2);
    await app.startCustomTimer('Warm the bread', 2);

    await app.page.clock.fastForward('02:00');

    await expect(app.screen.getByText("Time's up")).toHaveCount(2);
    await expect(app.screen.getByText('Notifications are off')).toBeVisible();
    const countVisibleLines = () =>
        app.screen
            .locator('[aria-hidden=false] [data-testid=StepInstructions] > :first-child')
            .evaluate(
                text =>
                    text.closest('[data-testid=StepScrollView]').clientHeight /
                    parseFloat(getComputedStyle(text).lineHeight),
            );
    await expect.poll(countVisibleLines).toBeGreaterThanOrEqual(3);
});
