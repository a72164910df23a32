import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {stringify} from 'yaml';
import {readChallengeFiles} from '../../../scripts/challenges/readChallengeFiles';
import {buildStep, buildSwap, buildTechnique} from '../../support/builders';
import {buildFileContent} from './challengeFileBuilders';

const directory = mkdtempSync(join(tmpdir(), 'challenges-'));
const path = join(directory, 'flatbread.yaml');
const flour = {id: 'flour', name: 'flour', quantity: 0.3, unit: 'kg'};
const eggs = {id: 'eggs', name: 'eggs', singular_name: 'egg', quantity: 3, unit: 'piece'};

async function readFileWith(data) {
    writeFileSync(path, data);
    const [file] = await readChallengeFiles([path]);
    return file;
}

function buildYaml(overrides = {}) {
    return stringify(
        buildFileContent({title: 'Crêpe stack', ingredients: [flour, eggs], steps: [buildStep()], ...overrides}),
    );
}

function buildFlourSteps(...quantities) {
    return quantities.map((quantity, index) =>
        buildStep({id: `step-${index}`, step_ingredients: [{ingredient_id: 'flour', quantity}]}),
    );
}

beforeAll(() =>
    sharp({create: {width: 1600, height: 400, channels: 3, background: 'tan'}})
        .withMetadata({orientation: 6})
        .toFile(join(directory, 'flatbread.jpg')),
);
afterAll(() => rmSync(directory, {recursive: true}));

test('readChallengeFiles accepts every challenge in content/challenges', async () => {
    const contentDirectory = join(__dirname, '../../../content/challenges');
    const names = readdirSync(contentDirectory).filter(name => name.endsWith('.yaml'));

    const files = await readChallengeFiles(names.map(name => join(contentDirectory, name)));

    expect(files.map(({content}) => `${content.id}.yaml`)).toEqual(names);
});

test('readChallengeFiles turns a sideways photograph upright and scales it to 1200 px', async () => {
    const {jpegBytes} = await readFileWith(buildYaml());

    expect(await sharp(jpegBytes).metadata()).toMatchObject({format: 'jpeg', width: 300, height: 1200});
});

test("readChallengeFiles removes a photograph's EXIF data", async () => {
    const {jpegBytes} = await readFileWith(buildYaml());

    expect((await sharp(jpegBytes).metadata()).exif).toBeUndefined();
});

test("readChallengeFiles reads a step's picture", async () => {
    const steps = [buildStep({image: 'flatbread.jpg', image_description: 'Blisters'})];

    const {jpegBytesByStepId} = await readFileWith(buildYaml({steps}));

    expect(await sharp(jpegBytesByStepId.get('serve')).metadata()).toMatchObject({format: 'jpeg', height: 1200});
});

test('readChallengeFiles accepts thirds that add up', async () => {
    const ingredients = [{...flour, quantity: '2/3'}];

    const {content} = await readFileWith(buildYaml({ingredients, steps: buildFlourSteps('1/3', '⅓')}));

    expect(content.ingredients[0].quantity).toBe(2 / 3);
});

test.each([
    ['a byte-order mark', text => `\uFEFF${text}`],
    ['CRLF line endings', text => text.replaceAll('\n', '\r\n')],
    ['decomposed accents', text => text.normalize('NFD')],
    ['CR line endings', text => text.replaceAll('\n', '\r')],
    ['no-break spaces', text => text.replaceAll(' ', '\u00A0')],
])('readChallengeFiles reads a file with %s like a clean one', async (_, transformText) => {
    const {content: expectedContent} = await readFileWith(buildYaml());

    expect((await readFileWith(transformText(buildYaml()))).content).toEqual(expectedContent);
});

test.each([
    ['release_at: Expected a time', {release_at: '2027-01-08 00:00'}],
    ['active_minutes: 71 exceeds total_minutes 70', {active_minutes: 71}],
    ['serves: Unknown key', {serves: 4}],
    ['hero_image: Input file is missing', {hero_image: 'missing.jpg'}],
    ['hero_image: Input file contains unsupported image format', {hero_image: 'flatbread.yaml'}],
    ['ingredients[0].unit: Invalid option', {ingredients: [{...flour, unit: 'oz'}]}],
    ['ingredients[0].unit: A quantity requires a unit', {ingredients: [{...flour, unit: undefined}]}],
    ['ingredients[0].unit: An ingredient with is_indivisible', {ingredients: [{...flour, is_indivisible: true}]}],
    ['ingredients[0].volume.unit: Invalid option', {ingredients: [{...flour, volume: {quantity: 2, unit: 'ml'}}]}],
    ['ingredients[0].american_singular_name: The unit piece', {ingredients: [{...eggs, american_name: 'large eggs'}]}],
    ['technique.explanation: A value is required', {technique: buildTechnique({explanation: undefined})}],
    ['swaps[0].ingredient_id: The id is not in ingredients', {swaps: [buildSwap()]}],
    ['steps[0].image_description: A step with image', {steps: [buildStep({image: 'flatbread.jpg'})]}],
    ['steps[0].image: A step with image_description', {steps: [buildStep({image_description: 'Blisters'})]}],
    ['steps[0].image: Input file is missing', {steps: [buildStep({image: 'no.jpg', image_description: 'Blisters'})]}],
    ['ingredients[0].singular_name: The unit piece', {ingredients: [{...eggs, singular_name: undefined}]}],
    ['steps[0].timer: Unknown key', {steps: [buildStep({timer: 60})]}],
    ['steps[1].id: The id serve is not unique', {steps: [buildStep(), buildStep()]}],
    ['steps[0].timer_seconds: A step with timer_label', {steps: [buildStep({timer_label: 'Rest'})]}],
    ['steps[0].step_ingredients[0].ingredient_id: The id is not', {ingredients: [eggs], steps: buildFlourSteps(null)}],
    ['ingredients[0].quantity: The step quantities of flour add up to 0.2', {steps: buildFlourSteps(0.1, 0.1)}],
    ['ingredients[0].quantity: The step quantities of flour add up to 0.4', {steps: buildFlourSteps(0.1, null)}],
])('readChallengeFiles names the file and %s', async (message, overrides) => {
    await expect(readFileWith(buildYaml(overrides))).rejects.toThrow(`flatbread.yaml: ${message}`);
});

test.each([
    '200 g',
    '200g',
    '1.5 litres',
    '½ tsp',
    '1/2 cup',
    'two tablespoons',
    '4 fl oz',
    '3 large eggs',
    '1 egg',
    'two eggs',
    'a tablespoon',
    '½ a cup',
])('readChallengeFiles refuses %s in step text', async amount => {
    const steps = [buildStep({text: `Add ${amount} of your choice.`})];

    await expect(readFileWith(buildYaml({steps}))).rejects.toThrow(`steps[0].text: The amount "${amount}"`);
});

test.each([
    ['a temperature', [buildStep({text: 'Heat the oven to 220 °C / 425 °F.'})]],
    ['a time and a length', [buildStep({text: 'After 5 minutes, cut into 4 large pieces, 3 cm / 1¼ in thick.'})]],
    ['decimal quantities that add up', buildFlourSteps(0.1, 0.2)],
    ['a whole ingredient in two of them', buildFlourSteps(null, null)],
])('readChallengeFiles accepts steps with %s', async (_, steps) => {
    expect((await readFileWith(buildYaml({steps}))).content.steps).toEqual(steps);
});

test.each([
    ['another encoding', Buffer.from('title: Crêpe', 'latin1'), 'save it with the encoding UTF-8'],
    ['a repeated key', 'id: a\nid: b\n', '(line 2: "id: b")'],
    ['no content', '', 'Expected the fields of a challenge'],
    ['too many bytes', '#'.repeat(100_001), 'the limit is 100000'],
])('readChallengeFiles refuses a file with %s', async (_, data, expectedMessage) => {
    await expect(readFileWith(data)).rejects.toThrow(expectedMessage);
});
