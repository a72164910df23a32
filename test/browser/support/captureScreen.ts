import {join} from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';
import {PROJECT_DIRECTORY} from '../../../dev/directories';
import {expect, PHONE_VIEWPORT} from './fixtures';

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'screenshots');
const SMALL_VIEWPORT = {width: 320, height: 568};
const TABLET_VIEWPORT = {width: 960, height: 600};
const SHEET_GAP = 16;

const DEFAULT_VARIANT = {colorScheme: 'light', viewport: PHONE_VIEWPORT, hasLargeText: false};
const VARIANTS = [
    {name: 'light', isAudited: true},
    {name: 'dark', colorScheme: 'dark', isAudited: true},
    {name: 'small', viewport: SMALL_VIEWPORT},
    {name: 'large-text', hasLargeText: true},
    {name: 'tablet', viewport: TABLET_VIEWPORT},
].map(variant => ({...DEFAULT_VARIANT, ...variant}));

async function applyVariant(page, {colorScheme, viewport, hasLargeText}) {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize(viewport);
    await page.evaluate(
        async settings => {
            window.device.updateSettings(settings);
            // A layout that depends on `onLayout` takes several frames: measure, render, measure again.
            for (let frameIndex = 0; frameIndex < 5; frameIndex++) {
                await new Promise(requestAnimationFrame);
            }
            await document.fonts.ready;
        },
        {hasLargeText},
    );
}

async function findSeriousViolations(page) {
    const {violations} = await new AxeBuilder({page})
        // The page has no frames, so this skips the second page that merges their results.
        .setLegacyMode()
        .options({resultTypes: ['violations']})
        // This rule concerns scrolling with a hardware keyboard in a browser.
        .disableRules('scrollable-region-focusable')
        .analyze();
    return violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function saveContactSheet(images, path) {
    let width = SHEET_GAP;
    const layers = VARIANTS.map(({viewport}, index) => {
        const layer = {input: images[index], left: width, top: SHEET_GAP};
        width += viewport.width + SHEET_GAP;
        return layer;
    });
    const height = PHONE_VIEWPORT.height + 2 * SHEET_GAP;
    await sharp({create: {width, height, channels: 3, background: '#8C8378'}})
        .composite(layers)
        .toFile(path);
}

/**
 * Saves each variant as `screenshots/NAME/VARIANT.png`, and all of them side by side as `screenshots/NAME.png`.
 * The optional locator `anchor` is scrolled to the centre in each variant.
 * A serious or critical axe-core violation fails the test, which still takes its remaining screenshots.
 */
export async function captureScreen(page, name, anchor) {
    await page.waitForFunction(() => [...document.images].every(image => image.complete));
    const images = [];
    for (const variant of VARIANTS) {
        await applyVariant(page, variant);
        await anchor?.evaluate(element => element.scrollIntoView({block: 'center'}));
        const path = join(OUTPUT_DIRECTORY, name, `${variant.name}.png`);
        images.push(await page.screenshot({path, animations: 'disabled'}));
        if (variant.isAudited) {
            expect.soft(await findSeriousViolations(page), `axe-core on ${name}, ${variant.name}`).toEqual([]);
        }
    }
    await applyVariant(page, DEFAULT_VARIANT);
    await saveContactSheet(images, join(OUTPUT_DIRECTORY, `${name}.png`));
}
