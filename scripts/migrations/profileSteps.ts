import {type Auth} from 'firebase-admin/auth';
import {readGoogleIdentity} from '../../functions/src/accounts/googleIdentity';
import {getSortName} from '../../functions/src/profiles/sortName';
import {copyAuthor} from '../../functions/src/profiles/syncAuthorName';
import {type MigrationStep} from './runMigration';

/** A query that is ordered by `sort_name` omits a profile without it. */
export const sortNameStep: MigrationStep = {
    description: 'Add sort names to profiles',
    buildQuery: firestore => firestore.collection('profiles'),
    async planChange(profile, transaction) {
        const sort_name = getSortName(profile.get('display_name'));
        return profile.get('sort_name') === sort_name ? null : () => transaction.update(profile.ref, {sort_name});
    },
};

/** Version 1 stored the Auth user's `photoURL`, which a user can set to any URL. */
export function buildAvatarStep(auth: Auth): MigrationStep {
    return {
        description: "Replace avatars that are not Google's picture",
        buildQuery: firestore => firestore.collection('profiles'),
        async planChange(profile, transaction) {
            const storedUrl: string | null = profile.get('avatar_url');
            if (storedUrl === null) {
                return null;
            }
            const avatar_url = (await readGoogleIdentity(auth, profile.id))?.photoURL ?? null;
            return avatar_url === storedUrl ? null : () => transaction.update(profile.ref, {avatar_url});
        },
        // If the command is interrupted here, the `syncAuthorName` trigger completes the copies.
        propagateChange: ({firestore, id}) => copyAuthor(firestore, id),
    };
}
