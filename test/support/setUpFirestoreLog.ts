/** Firestore's log of the current test. It is not printed, because every injected network fault adds an error. */
global.firestoreLog = [];

jest.mock('@firebase/logger', () => {
    const library = jest.requireActual('@firebase/logger');
    class Logger extends library.Logger {
        constructor(name) {
            super(name);
            if (name === '@firebase/firestore') {
                this.logHandler = (_logger, _level, ...args) => global.firestoreLog.push(args.join(' '));
            }
        }
    }
    return {...library, Logger};
});

// `CorruptFrameEnvironment` cancels a retry unless that log reports a corrupt frame.
jest.retryTimes(2);
