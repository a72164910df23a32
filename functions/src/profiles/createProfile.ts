import {type Auth} from 'firebase-admin/auth';
import {type Firestore, Timestamp} from 'firebase-admin/firestore';
import {HttpsError, onCall} from 'firebase-functions/https';
import {SUSPENDED_IDENTITY_REASON} from '../../../src/entities/account';
import {parseDocument} from '../../../src/entities/document';
import {DEFAULT_NOTIFICATION_TOGGLES} from '../../../src/entities/notificationPrefs';
import {createProfileRequestSchema, type Profile, profileSchema} from '../../../src/entities/profile';
import {EMPTY_STREAK} from '../../../src/entities/streak';
import {getSuspensionMarkerReference, readGoogleIdentity} from '../accounts/googleIdentity';
import {type Callable, parseActiveAccount, parseInput, requireAuth} from '../common/callable';
import {getSortName} from './sortName';

/** Creates the caller's profile, account and preferences. A repeated call returns the stored profile unchanged. */
export function defineCreateProfile(firestore: Firestore, auth: Auth): Callable<Profile> {
    return onCall(async request => {
        const {uid} = requireAuth(request);
        const {display_name, units, utc_offset_minutes} = parseInput(createProfileRequestSchema, request);
        const profileReference = firestore.doc(`profiles/${uid}`);
        const accountReference = firestore.doc(`accounts/${uid}`);

        return firestore.runTransaction(async transaction => {
            const accountSnapshot = await transaction.get(accountReference);
            if (accountSnapshot.exists) {
                parseActiveAccount(accountSnapshot);
                return parseDocument(profileSchema, await transaction.get(profileReference));
            }
            const identity = await readGoogleIdentity(auth, uid);
            // An ID token outlasts both its Auth user and the link to Google, by which a suspension is recognized.
            if (identity === null) {
                throw new HttpsError('permission-denied', `user_id ${uid} has no Google account`);
            }
            if ((await transaction.get(getSuspensionMarkerReference(firestore, identity))).exists) {
                const message = `The Google account of user_id ${uid} is suspended`;
                throw new HttpsError('permission-denied', message, SUSPENDED_IDENTITY_REASON);
            }
            const profileFields = {
                display_name,
                // The ID token's `picture` claim is no substitute, because a user can set it to any URL.
                avatar_url: identity.photoURL ?? null,
                units,
                followed_tags: [],
                is_presence_visible: true,
                ...EMPTY_STREAK,
                created_at: Timestamp.now(),
            };
            transaction.create(profileReference, {...profileFields, sort_name: getSortName(display_name)});
            transaction.create(accountReference, {group_ids: [], counted_weeks: [], deleted_at: null});
            transaction.create(firestore.doc(`notification_prefs/${uid}`), {
                ...DEFAULT_NOTIFICATION_TOGGLES,
                push_token: null,
                utc_offset_minutes,
            });
            return profileSchema.parse({...profileFields, id: uid});
        });
    });
}
