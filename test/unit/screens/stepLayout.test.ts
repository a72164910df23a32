import {chooseStepLayout} from '../../../src/screens/CookMode/stepLayout';

const MEASUREMENTS = {contentWidth: 360, instructionsHeight: 200, fontScale: 1, hasPicture: true, hasTimer: true};

test.each([
    [620, {hasNote: true, picture: 'full', hasNextLine: true, timer: 'full'}],
    [619, {hasNote: false, picture: 'full', hasNextLine: true, timer: 'full'}],
    [543, {hasNote: false, picture: 'thumbnail', hasNextLine: true, timer: 'full'}],
    [455, {hasNote: false, picture: 'thumbnail', hasNextLine: false, timer: 'full'}],
    [411, {hasNote: false, picture: 'thumbnail', hasNextLine: false, timer: 'compact'}],
    [161, {hasNote: false, picture: 'thumbnail', hasNextLine: false, timer: 'compact'}],
    [160, {hasNote: false, picture: 'thumbnail', hasNextLine: false, timer: 'scrolling'}],
])('chooseStepLayout for an availableHeight of %d returns %j', (availableHeight, expected) => {
    expect(chooseStepLayout({...MEASUREMENTS, availableHeight})).toEqual(expected);
});

test('chooseStepLayout reserves no height for a picture or a timer that the step lacks', () => {
    const measurements = {...MEASUREMENTS, availableHeight: 320, hasPicture: false, hasTimer: false};

    expect(chooseStepLayout(measurements).hasNote).toBe(true);
});
