import {act} from '@testing-library/react-native';
import {Text} from '../../src/components/Text';
import {watchPresence} from '../../src/services/presenceWatcher';
import {launchCachedApp} from '../support/app';
import {buildCook, buildStep} from '../support/builders';
import {installFakeClock} from '../support/clock';
import {buildCacheActions, buildWeeklyChallenge} from '../support/cooking';
import {createPhone} from '../support/phone';
import {findText, pressButton} from '../support/screen';

// Records every text that renders, on any screen.
jest.mock('../../src/components/Text', () => ({Text: jest.fn(jest.requireActual('../../src/components/Text').Text)}));
jest.mock('../../src/services/presenceWatcher', () => ({watchPresence: jest.fn(() => () => {})}));

const countStepRenders = () => Text.mock.calls.filter(([props]) => props.variant === 'step').length;

describe('in Cook Mode with all of 10 steps mounted, as on a phone,', () => {
    beforeEach(async () => {
        installFakeClock('2027-01-08T21:00:00');
        const steps = Array.from({length: 10}, (_, index) => buildStep({id: `step-${index}`, text: `Stir ${index}`}));
        const actions = buildCacheActions({challenges: [buildWeeklyChallenge({steps})], cooks: [buildCook()]});
        await launchCachedApp(actions, {...createPhone(), Pager: ({children}) => children});
        await pressButton('Resume cooking');
        await findText('Stir 9');
        expect(countStepRenders()).toBeGreaterThanOrEqual(10);
        Text.mockClear();
    });

    test('a step change renders no step', async () => {
        await pressButton('Next');

        await findText('Next: Stir 2');
        expect(countStepRenders()).toBe(0);
    });

    test('a presence heartbeat renders no step', async () => {
        const entry = {
            user_id: 'jo',
            display_name: 'Jo',
            avatar_url: null,
            step: 0,
            joined_at: 0,
            lastBeat: Date.now(),
        };
        const observer = watchPresence.mock.lastCall.at(-1);

        act(() => observer.onData({entries: [entry], overflow: {totalCount: 0, countsByStepIndex: []}}));

        await findText(/1 cooking/);
        expect(countStepRenders()).toBe(0);
    });
});
