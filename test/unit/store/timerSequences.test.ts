import fc from 'fast-check';
import {extendTimer, pauseTimer, resumeTimer} from '../../../src/entities/timer';
import {removeTimer, saveTimer, updateTimer} from '../../../src/store/timers/timerThunks';
import {installFakeClock} from '../../support/clock';
import {createPhone} from '../../support/phone';
import {buildCustomTimer} from '../../support/timerBuilders';
import {startTimerSession} from '../../support/timerSession';

const COMMAND_KINDS = ['start', 'start', 'pause', 'resume', 'extend', 'extendAlert', 'remove', 'advance', 'restart'];

const commandArbitrary = fc.record({
    kind: fc.constantFrom(...COMMAND_KINDS),
    timerId: fc.constantFrom('Eggs', 'Rice', 'Toast'),
    seconds: fc.oneof(fc.constantFrom(30, 60), fc.integer({min: 1, max: 300})),
});

/** The seconds after its end at which a timer alerts. */
const ALERT_OFFSETS_SECONDS = [0, 30, 60, 180];

/** A reference implementation that decrements counters, past zero too, and shares no code with the app. */
class TimerModel {
    timers = new Map();
    alertCount = 0;

    applyCommand({kind, timerId, seconds}) {
        const timer = this.timers.get(timerId);
        if (kind === 'start') {
            this.timers.set(timerId, {timerId, remainingSeconds: seconds, isPaused: false});
        } else if (kind === 'remove') {
            this.timers.delete(timerId);
        } else if (kind === 'advance' || kind === 'restart') {
            this.advanceClock(seconds);
        } else if (timer && (kind === 'pause' || kind === 'resume')) {
            timer.isPaused = kind === 'pause' && timer.remainingSeconds > 0;
        } else if (timer && (kind === 'extend' || timer.remainingSeconds <= 0)) {
            timer.remainingSeconds = Math.max(0, timer.remainingSeconds) + 60;
        }
    }

    advanceClock(seconds) {
        this.alertCount += this.listPendingAlerts().filter(([, delayMs]) => delayMs <= seconds * 1000).length;
        this.listUnpausedTimers().forEach(timer => (timer.remainingSeconds -= seconds));
    }

    listUnpausedTimers() {
        return [...this.timers.values()].filter(timer => !timer.isPaused);
    }

    listPendingAlerts() {
        return this.listUnpausedTimers()
            .flatMap(({timerId, remainingSeconds}) =>
                ALERT_OFFSETS_SECONDS.map(offsetSeconds => [timerId, (remainingSeconds + offsetSeconds) * 1000]),
            )
            .filter(([, delayMs]) => delayMs > 0);
    }
}

/** Resolves to the new session after a restart, and to undefined otherwise. */
function runCommand(session, {kind, timerId, seconds}) {
    const alert = session.pushService.getDisplayed('timer_alerts').find(({data}) => data.timer_id === timerId);
    const handlers = {
        start: () => session.dispatch(saveTimer(buildCustomTimer(timerId, seconds))),
        pause: () => session.dispatch(updateTimer(timerId, pauseTimer)),
        resume: () => session.dispatch(updateTimer(timerId, resumeTimer)),
        extend: () => session.dispatch(updateTimer(timerId, extendTimer)),
        extendAlert: () => alert && session.pushService.emitResponse('extend', alert),
        remove: () => session.dispatch(removeTimer(buildCustomTimer(timerId))),
        advance: () => session.advanceClock(seconds * 1000),
        restart: () => session.relaunch(seconds * 1000),
    };
    return handlers[kind]();
}

function assertAlertsMatchModel(pushService, model) {
    const scheduled = pushService.getScheduled().map(alert => [alert.data.timer_id, alert.firesAtMs - Date.now()]);
    expect(scheduled.sort()).toEqual(model.listPendingAlerts().sort());
    expect(pushService.getDeliveries('timer_alerts')).toHaveLength(model.alertCount);
}

test('the alerts match the timers after each step of 1,000 sequences of actions, clock advances and restarts', async () => {
    installFakeClock(0);
    const property = fc.asyncProperty(fc.array(commandArbitrary, {minLength: 10, maxLength: 20}), async commands => {
        const model = new TimerModel();
        const phone = createPhone();
        phone.appLifecycle.setForeground(false);
        let session = await startTimerSession(phone);
        for (const command of commands) {
            session = (await runCommand(session, command)) ?? session;
            model.applyCommand(command);
            assertAlertsMatchModel(session.pushService, model);
        }
        session.kill();
    });

    await fc.assert(property, {numRuns: 1000});
});
