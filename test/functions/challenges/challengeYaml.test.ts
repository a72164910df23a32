import fc from 'fast-check';
import {parseChallengeYaml, replaceWeekDateInYaml} from '../../../scripts/challenges/challengeYaml';
import {normalizeUnit, parseNumber} from '../../../scripts/challenges/typedValues';

const SOURCE = `id: tagliatelle
week_date: 2027-03-06
title: Tagliatelle
summary: Learn to roll pasta.
hero_image: tagliatelle.jpg
difficulty: easy
active_minutes: 25
total_minutes: 40
servings: 4
tags: [pasta, one-pan]
allergens: [eggs, gluten]
ingredients:
    - {id: flour, name: flour, quantity: 300, unit: g, note: fine}
    - {id: salt, name: salt, quantity: 0.5, unit: tsp}
    - {id: eggs, name: eggs, singular_name: egg, quantity: 3, unit: piece, is_indivisible: true}
equipment: []
steps:
    - id: roll
      text: Roll the dough.
`;

function parseWith(searchText, replacementText) {
    expect(SOURCE).toContain(searchText);
    return parseChallengeYaml(SOURCE.replace(searchText, () => replacementText));
}

test.each([
    ['easy', 'Easy'],
    ['tsp', 'Tsp'],
    ['unit: g', 'unit: Grams'],
    ['0.5', '1/2'],
    ['0.5', '½'],
    ['300', '"300"'],
    ['servings: 4', "servings: '4'"],
    ['servings: 4', 'servings: 4 # or 6 as a starter'],
    ['true', 'Yes'],
    ['[pasta, one-pan]', '[Pasta, One pan]'],
    ['[pasta, one-pan]', 'Pasta, One pan'],
    ['[pasta, one-pan]', '["#pasta", Pasta, one_pan]'],
    ['[eggs, gluten]', 'Eggs, Gluten'],
    ['steps:', 'swaps:\ntechnique: ""\nrelease_at: null\nsteps:'],
    ['Roll the dough.', '>\n          Roll the\n          dough.'],
    ['Roll the dough.', '"Roll the dough." # by hand'],
    ['Roll the dough.', 'Roll the dough.\n      # by hand'],
    ['2027-03-06', '6 March 2027'],
    ['2027-03-06', 'Saturday, 6th of march 2027'],
    ['2027-03-06', 'Mar. 6, 2027'],
    ['2027-03-06', '06-MAR-2027'],
    ['2027-03-06', '2027/3/6'],
    ['2027-03-06', '2027-03-06 00:00:00'],
])('parseChallengeYaml reads %j typed as %j', (cleanText, typedText) => {
    expect(parseWith(cleanText, typedText)).toEqual(parseChallengeYaml(SOURCE));
});

test.each(['13/03/2027', '3/13/2027', '13.3.2027'])('parseChallengeYaml reads the unambiguous date %s', text => {
    expect(parseWith('2027-03-06', text).week_date).toBe('2027-03-13');
});

test.each(['1.50', '007', 'true'])('parseChallengeYaml keeps the title %s as typed', title => {
    expect(parseWith('Tagliatelle', title).title).toBe(title);
});

test.each([
    ['2027-03-05 18:00 UTC', '2027-03-05T18:00:00Z'],
    ['2027-03-05T18:00+01:00', '2027-03-05T18:00:00+01:00'],
    ['2027-03-12T23:59:59Z', '2027-03-12T23:59:59Z'],
])('parseChallengeYaml reads release_at %s as %s', (text, expected) => {
    expect(parseChallengeYaml(`${SOURCE}release_at: ${text}`).release_at).toBe(expected);
});

test.each([
    [
        '2027-03-06',
        '06/03/2027',
        'week_date: The date is ambiguous; write 2027-03-06 or 2027-06-03 (line 2: "06/03/2027")',
    ],
    ['2027-03-06', '5 March 2027', 'week_date: The date is not a Saturday (line 2: "5 March 2027")'],
    ['2027-03-06', 'Friday 6 March 2027', 'week_date: Expected a date'],
    ['2027-03-06', '6/3/27', 'week_date: Expected a date'],
    [
        'steps:',
        'release_at: 2027-03-13T00:00:00Z\nsteps:',
        'release_at: The time is after the week of week_date 2027-03-06',
    ],
    [
        '300',
        '300 g',
        'ingredients[0].quantity: Expected a number without a unit, such as 2, 1.5 or 1 1/2 (line 13: "300 g")',
    ],
    ['name: salt, ', '', 'ingredients[1].name: A value is required (line 14)'],
    ['note: fine', 'notes: fine', 'ingredients[0].notes: Unknown key (line 13: "fine")'],
    [
        'the dough.',
        'to setting #5, then cut it.',
        'text: "#5, then cut it." would be dropped as a comment; put the text in quotes (line 19)',
    ],
    ['the dough.', 'to setting\n          #5, then cut it.', 'text: "#5, then cut it." would be dropped'],
    ['the dough.', 'it.\n      timer_label: #1 rest', 'timer_label: "#1 rest" would be dropped'],
    ['note: fine', 'note: grade #00', 'note: "#00}" would be dropped'],
    ['[pasta, one-pan]', 'pasta, #one-pan', 'tags: "#one-pan" would be dropped'],
    ['[pasta, one-pan]', '#pasta, #one-pan', 'tags: "#pasta, #one-pan" would be dropped'],
    ['[eggs, gluten]', '#eggs, #gluten', 'allergens: "#eggs, #gluten" would be dropped'],
    ['Roll the dough.', '&then roll it.', 'text: "&then" would be dropped as an anchor; put the text in quotes'],
    ['Roll the dough.', '! Hot pan', 'text: "!" would be dropped as a tag; put the text in quotes'],
    [
        'note: fine',
        'note: fine, not strong',
        'The comma before "not strong" ends the value; put the whole value in quotes (line 13)',
    ],
    ['0.5', '1,5', 'The comma before "5" ends the value'],
    ['Roll the dough.', '!Hot pan', 'Unresolved tag: !Hot (line 19'],
    ['Roll the dough.', 'Tip: roll it', 'put text with a colon in quotes (line 19: "text: Tip: roll it")'],
])('parseChallengeYaml refuses %j typed as %j', (cleanText, typedText, expectedMessage) => {
    expect(() => parseWith(cleanText, typedText)).toThrow(expectedMessage);
});

test('parseChallengeYaml keeps a quoted text whole', () => {
    const wordArbitrary = fc.constantFrom('roll', '#5', '#', 'thin,', 'tip:', '{it}', '&', '!', '*');
    fc.assert(
        fc.property(fc.array(wordArbitrary, {minLength: 1}), words => {
            expect(parseWith('Roll the dough.', `"${words.join(' ')}"`).steps[0].text).toBe(words.join(' '));
        }),
    );
});

test.each([
    ['1 1/2', 1.5],
    ['1-1/2', 1.5],
    ['1½', 1.5],
    ['1 ½', 1.5],
    ['3/2', 1.5],
    ['1,5', 1.5],
    ['.5', 0.5],
    ['0,125', 0.125],
    ['1.125', 1.125],
])('parseNumber reads %s as %d', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
});

test.each([
    ['1,500', 'write 1500 or 1.500'],
    ['11/2', 'ambiguous'],
    ['2-3', 'Expected a number'],
    ['1/0', 'Expected a number'],
])('parseNumber refuses %s', (text, expectedMessage) => {
    expect(() => parseNumber(text)).toThrow(expectedMessage);
});

test.each([
    ['tablespoons', 'tbsp'],
    ['Tbsp.', 'tbsp'],
    ['mL', 'ml'],
    ['Liters', 'l'],
    ['pinches', 'pinch'],
    ['T', 'T'],
])('normalizeUnit returns for %s the text %s', (text, expected) => {
    expect(normalizeUnit(text)).toBe(expected);
});

test.each([
    ['6 March 2027   # spring', '2027-05-01   # spring'],
    ['"2027-03-06"', '"2027-05-01"'],
])('replaceWeekDateInYaml changes only the date in %j', (oldText, expectedText) => {
    function buildSource(dateText) {
        return `\uFEFF# First made on 2027-03-06\n${SOURCE.replace('2027-03-06', dateText)}`.replaceAll('\n', '\r\n');
    }

    expect(replaceWeekDateInYaml(buildSource(oldText), '2027-05-01')).toBe(buildSource(expectedText));
});
