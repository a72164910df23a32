import {type Persistence, type ReactNativeAsyncStorage} from 'firebase/auth';

// Only the package's React Native build exports this function, and the package's types describe its browser build.
declare module 'firebase/auth' {
    export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
