export interface Launcher {
    /** Cleanups run in reverse order when the launcher ends, whatever ends it. */
    registerCleanup(cleanup: () => unknown): void;
    /** Ends the launcher with exit code 1. */
    reportFailure(error: Error): void;
}

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;

/**
 * Runs `main` until it resolves to an exit code, a failure is reported or a signal arrives. Then cleans up and exits.
 * Start the script with `node --import tsx`: the `tsx` command kills a busy process on Ctrl-C, before its cleanups.
 */
export function runLauncher(main: (launcher: Launcher) => Promise<number>): void {
    const cleanups: (() => unknown)[] = [];
    let isExiting = false;

    async function exitAfterCleanups(exitCode: number, message?: string): Promise<void> {
        if (isExiting) {
            return;
        }
        isExiting = true;
        if (message !== undefined) {
            console.error(message);
        }
        while (cleanups.length > 0) {
            await Promise.resolve().then(cleanups.pop()).catch(console.error);
        }
        process.exit(exitCode);
    }

    const launcher: Launcher = {
        registerCleanup: cleanup => cleanups.push(cleanup),
        reportFailure: error => exitAfterCleanups(1, error.message),
    };
    STOP_SIGNALS.forEach(signal => process.on(signal, () => exitAfterCleanups(INTERRUPTED_EXIT_CODE, '\nStopping…')));
    process.on('uncaughtException', error => exitAfterCleanups(1, error.stack));
    main(launcher).then(exitAfterCleanups, launcher.reportFailure);
}
