import {httpsCallable} from 'firebase/functions';
import {type FirebaseClient} from './firebase';
import {applyTimeout} from './timeout';

/** The SDK's own timeout starts only once it has an ID token, which takes up to a minute on a stalled network. */
export async function callFunction<Result = void>(
    {functions}: FirebaseClient,
    name: string,
    input: object = {},
): Promise<Result> {
    const {data} = await applyTimeout(httpsCallable<object, Result>(functions, name)(input));
    return data;
}
