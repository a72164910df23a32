import {migrateSlice} from '../../../src/migrations/storedState';

const MIGRATIONS = [{timers: state => [...state, 'to 2']}, {}, {timers: state => [...state, 'to 4']}];

test.each([
    [1, ['to 2', 'to 4']],
    [2, ['to 4']],
    [4, []],
])('migrateSlice upgrades version %i with %j', (version, expectedState) => {
    expect(migrateSlice('timers', {version, state: []}, MIGRATIONS)).toEqual(expectedState);
});

test('migrateSlice keeps a slice that no migration lists', () => {
    expect(migrateSlice('cooks', {version: 1, state: ['cook-1']}, MIGRATIONS)).toEqual(['cook-1']);
});
