import {act} from '@testing-library/react-native';
import {Text} from '../../src/components/Text';
import {installFakeClock} from '../support/clock';
import {pressButton} from '../support/screen';
import {buildCustomTimer, buildRunningTimer} from '../support/timerBuilders';
import {advanceSeconds, launchWithTimers} from '../support/timerScreens';

// Records every text that renders, on any screen.
jest.mock('../../src/components/Text', () => ({Text: jest.fn(jest.requireActual('../../src/components/Text').Text)}));

let app;

async function listTextsRenderedByTick() {
    Text.mockClear();
    await advanceSeconds(1);
    return Text.mock.calls.map(([props]) => props.children);
}

describe('with 10 timers running in Cook Mode, a tick', () => {
    beforeEach(async () => {
        installFakeClock('2027-01-08T21:00:00');
        const customTimers = Array.from({length: 9}, (_, index) => ({...buildCustomTimer('Pan'), id: `pan-${index}`}));
        app = await launchWithTimers([buildRunningTimer(), ...customTimers]);
        await pressButton('Resume cooking');
    });

    test('writes nothing to storage', async () => {
        app.storage.writeCount = 0;

        await advanceSeconds(1);

        expect(app.storage.writeCount).toBe(0);
    });

    test('renders only the countdowns', async () => {
        expect(new Set(await listTextsRenderedByTick())).toEqual(new Set(['1:29', 'Ends at 21:01', 'Knead', 'Pan']));
    });

    test('renders no countdown of a covered screen', async () => {
        expect((await listTextsRenderedByTick()).filter(text => text === '1:29')).toHaveLength(3);
    });

    test('renders nothing in the background', async () => {
        act(() => app.appLifecycle.setForeground(false));

        expect(await listTextsRenderedByTick()).toEqual([]);
    });
});
