import {type Auth} from 'firebase-admin/auth';
import {type Firestore, Timestamp} from 'firebase-admin/firestore';
import {onCall} from 'firebase-functions/https';
import {parseDocument} from '../../../src/entities/document';
import {DEFAULT_NOTIFICATION_TOGGLES} from '../../../src/entities/notificationPrefs';
import {createProfileRequestSchema, type Profile, profileSchema} from '../../../src/entities/profile';
import {type Callable, parseActiveAccount, parseInput, requireAuth} from '../common/callable';

/** The ID token's `picture` claim is no substitute, because a user can set it to any URL. */
async function readProviderPictureUrl(auth: Auth, userId: string): Promise<string | null> {
    const {providerData} = await auth.getUser(userId);
    return providerData.find(({providerId}) => providerId === 'google.com')?.photoURL ?? null;
}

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
            const profileFields = {
                display_name,
                avatar_url: await readProviderPictureUrl(auth, uid),
                units,
                followed_tags: [],
                is_presence_visible: true,
                current_streak: 0,
                best_streak: 0,
                last_streak_week: null,
                created_at: Timestamp.now(),
            };
            transaction.create(profileReference, profileFields);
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
