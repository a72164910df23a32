import {getValidationMessage} from '../../../src/entities/text';
import {timerDurationSchema, timerLabelSchema} from '../../../src/entities/timerInput';

const EMPTY_INPUT = {hours: '', minutes: '', seconds: ''};

test.each([
    [{hours: '1', minutes: '10', seconds: '05'}, 4205],
    [{minutes: '90'}, 5400],
    [{minutes: ' 2.5 '}, 150],
    [{minutes: '2,5'}, 150],
    [{minutes: '１２'}, 720],
    [{hours: '24'}, 86_400],
])('timerDurationSchema parses %j to %i seconds', (fields, expected) => {
    expect(timerDurationSchema.parse({...EMPTY_INPUT, ...fields})).toBe(expected);
});

test.each([
    ['empty fields', {}, 'Choose how long the timer runs.'],
    ['a word', {minutes: 'five'}, 'Use numbers only.'],
    ['a negative number', {minutes: '-5'}, 'Use numbers only.'],
    ['a second over 24 hours', {hours: '24', seconds: '1'}, 'A timer can run for up to 24 hours.'],
    ['400 digits', {hours: '9'.repeat(400)}, 'A timer can run for up to 24 hours.'],
])('timerDurationSchema refuses %s', (_description, fields, expected) => {
    expect(getValidationMessage(timerDurationSchema, {...EMPTY_INPUT, ...fields})).toBe(expected);
});

test('timerLabelSchema refuses 31 characters', () => {
    expect(getValidationMessage(timerLabelSchema, 'a'.repeat(31))).toBe('Keep the name to 30 characters.');
});
