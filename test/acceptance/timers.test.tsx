import {act} from '@testing-library/react-native';
import {launchApp} from '../support/app';
import {createUser, replaceChallenges} from '../support/backend';
import {registerCleanup} from '../support/cleanup';
import {buildWeeklyChallenge, startCooking} from '../support/cooking';
import {pressButton} from '../support/screen';

test('a 90 s step timer notifies at 90 s while the app is in the background', async () => {
    await replaceChallenges([buildWeeklyChallenge()]);
    const app = await launchApp(await createUser());
    await startCooking();
    // Only the time is replaced, because the emulators' clients need real timeouts.
    const startMs = Date.now();
    const getNow = jest.spyOn(Date, 'now').mockReturnValue(startMs);
    registerCleanup(() => getNow.mockRestore());

    await pressButton('Start timer: Knead');
    act(() => app.appLifecycle.setForeground(false));
    getNow.mockReturnValue(startMs + 90_000);

    expect(app.pushService.getDeliveries('timer_alerts')).toMatchObject([
        {title: "Time's up: Knead", deliveryTimeMs: startMs + 90_000},
    ]);
});
