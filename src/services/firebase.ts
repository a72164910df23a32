import {type FirebaseApp} from 'firebase/app';
import {type Auth, initializeAuth, type Persistence} from 'firebase/auth';
import {type Firestore, getFirestore} from 'firebase/firestore';
import {type Functions, getFunctions} from 'firebase/functions';
import {functionsRegion} from '../../app.json';

export interface FirebaseClient {
    auth: Auth;
    firestore: Firestore;
    functions: Functions;
}

export function createFirebaseClient(app: FirebaseApp, persistence: Persistence): FirebaseClient {
    return {
        auth: initializeAuth(app, {persistence}),
        firestore: getFirestore(app),
        functions: getFunctions(app, functionsRegion),
    };
}
