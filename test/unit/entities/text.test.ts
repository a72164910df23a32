import fc from 'fast-check';
import {displayNameSchema} from '../../../src/entities/profile';
import {stepNoteBodySchema} from '../../../src/entities/stepNote';
import {formatCount, getValidationMessage, normalizeLine, normalizeText} from '../../../src/entities/text';

test.each([
    ['converts CRLF', ' one\r\ntwo\n', 'one\ntwo'],
    ['keeps one blank line', 'one\n\n  two', 'one\n\n  two'],
    ['collapses 200 line breaks', `one${'\n'.repeat(200)}two`, 'one\n\ntwo'],
    ['collapses lines of spaces and invisible characters', 'one\n \n\u200D\n\u2800\t\n\uFE0F\ntwo', 'one\n\ntwo'],
    ['collapses every kind of line break', 'one\r\r\n\v\f\u2028\u2029two', 'one\n\ntwo'],
    ['composes accents', 'Cre\u0300me', 'Crème'],
    ['removes a direction override', 'a\u202Eb', 'ab'],
    ['removes control characters', 'a\u0000b\u0008', 'ab'],
    ['removes half of a truncated emoji', 'Yum \uD83D', 'Yum'],
    ['keeps the joiner in an emoji', '👩\u200D🍳', '👩\u200D🍳'],
])('normalizeText %s', (_, text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
});

test.each([
    ['normalizeText', normalizeText],
    ['normalizeLine', normalizeLine],
])('%s returns its own result unchanged', (_, normalize) => {
    const unit = fc.constantFrom('e', '\u0301', '\u200B', '\u200D', ' ', '\r', '\n', '\uD83D', '\uDD25');

    fc.assert(
        fc.property(fc.string({unit}).map(normalize), text => {
            expect(normalize(text)).toBe(text);
        }),
        {numRuns: 2000},
    );
});

test.each([
    ['李明', '李明'],
    [' Maya \n Lin ', 'Maya Lin'],
    ['<b>Jo</b>', '<b>Jo</b>'],
    ['a'.repeat(30), 'a'.repeat(30)],
])('displayNameSchema turns %j into %j', (text, expectedName) => {
    expect(displayNameSchema.parse(text)).toBe(expectedName);
});

test.each([
    ['one letter', ' J '],
    ['31 letters', 'a'.repeat(31)],
    ['only spaces', '    '],
    ['only zero-width spaces', '\u200B\u200B'],
    ['only joiners and direction marks', '\u200D \u200E'],
    ['only blank Braille patterns', '\u2800\u2800'],
])('displayNameSchema refuses %s', (_, text) => {
    expect(getValidationMessage(displayNameSchema, text)).toBe('Your name needs 2–30 characters');
});

test('displayNameSchema refuses 100,000 combining marks without normalizing them', () => {
    const normalize = jest.spyOn(String.prototype, 'normalize');

    const message = getValidationMessage(displayNameSchema, `a${'\u0301\u0323'.repeat(50_000)}`);

    expect(message).toBe('Your name needs 2–30 characters');
    expect(normalize).not.toHaveBeenCalled();
    normalize.mockRestore();
});

test.each([
    [278, true],
    [279, false],
])('stepNoteBodySchema reports the validity of %d letters and an emoji as %s', (letterCount, isValid) => {
    expect(stepNoteBodySchema.safeParse(`${'a'.repeat(letterCount)}🔥`).success).toBe(isValid);
});

test.each([
    [0, '0 members'],
    [1, '1 member'],
    [7, '7 members'],
])('formatCount turns %d into "%s"', (count, expectedText) => {
    expect(formatCount(count, 'member')).toBe(expectedText);
});
