import {deleteApp} from 'firebase/app';
import {type App} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {type BackendPorts} from '../backend';
import {LOGIN_IDS} from '../testLogins/testLogins';
import {publishSeedChallenges, readSeedChallenges} from './challenges';
import {type GroupKey, GROUPS} from './data/groups';
import {SUBMISSIONS} from './data/submissions';
import {seedGroup} from './groups';
import {importAuthUsers, seedHistory, seedProfile} from './people';
import {createSignedInClient, type SeedContext} from './seedContext';
import {seedStepNotes} from './stepNotes';
import {seedSubmission} from './submissions';

async function buildRecord<Key extends string, Value>(
    keys: Key[],
    createValue: (key: Key) => Promise<Value>,
): Promise<Record<Key, Value>> {
    return Object.fromEntries(await Promise.all(keys.map(async key => [key, await createValue(key)])));
}

/** Fills an empty backend. Each person writes through the callables and the rules, as the app does. */
export async function seedBackend(adminApp: App, ports: BackendPorts): Promise<void> {
    const adminFirestore = getFirestore(adminApp);
    const files = await readSeedChallenges(Date.now());
    await publishSeedChallenges(adminFirestore, ports.media, files);
    await importAuthUsers(getAuth(adminApp));
    const context: SeedContext = {
        adminFirestore,
        clients: await buildRecord(LOGIN_IDS, loginId => createSignedInClient(ports, loginId)),
        challengeFiles: Object.fromEntries(files.map(file => [file.content.id, file])) as SeedContext['challengeFiles'],
    };

    await Promise.all(LOGIN_IDS.map(loginId => seedProfile(context, loginId)));
    const groupIds = await buildRecord(Object.keys(GROUPS) as GroupKey[], key => seedGroup(context, GROUPS[key]));
    await Promise.all(LOGIN_IDS.map(loginId => seedHistory(context, loginId)));
    await Promise.all(
        SUBMISSIONS.map(submission =>
            seedSubmission(context, submission, submission.groupKey && groupIds[submission.groupKey]),
        ),
    );
    await seedStepNotes(context);
    await Promise.all(Object.values(context.clients).map(client => deleteApp(client.auth.app)));
}
