import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {defineCreateProfile} from './profiles/createProfile';

const firestore = getFirestore(initializeApp());

export const createProfile = defineCreateProfile(firestore);
