import {writeFile} from 'node:fs/promises';
import {join, relative} from 'node:path';
import {emulators, firestore, functions} from '../../firebase.json';
import {PROJECT_DIRECTORY} from '../directories';

const PORT_KEYS = ['port', 'websocketPort'];

/** Writes a copy of `firebase.json` to `directory`, with `portOffset` added to each port. Resolves to its path. */
export async function writeEmulatorConfig(directory: string, portOffset: number): Promise<string> {
    const config = {
        firestore: {rules: join(PROJECT_DIRECTORY, firestore.rules)},
        // The CLI accepts only a relative `source`.
        functions: {...functions, source: relative(directory, join(PROJECT_DIRECTORY, functions.source))},
        // The tests of the rules and the functions create a project for each file.
        emulators: {...emulators, singleProjectMode: false},
    };
    const json = JSON.stringify(config, (key, value) => (PORT_KEYS.includes(key) ? value + portOffset : value));
    const path = join(directory, 'firebase.json');
    await writeFile(path, json);
    return path;
}
