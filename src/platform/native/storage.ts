import {type MMKVInstance, MMKVLoader} from 'react-native-mmkv-storage';
import {type KeyValueStorage} from '../storage';

function adaptInstance(instance: MMKVInstance): KeyValueStorage {
    return {
        getItem: key => instance.getString(key) ?? null,
        setItem(key, value) {
            instance.setString(key, value);
            // The library's native code discards MMKV's result, so it reports success on a full disk too.
            if (instance.getString(key) !== value) {
                throw new Error(`MMKV did not store key ${key}`);
            }
        },
        removeItem: key => instance.removeItem(key),
    };
}

export function createAppStorage(): KeyValueStorage {
    return adaptInstance(new MMKVLoader().withInstanceID('app').disableIndexing().initialize());
}

/** A separate instance, so that a lost encryption key costs a sign-in and never the write queue. */
export function createCredentialStorage(): KeyValueStorage {
    return adaptInstance(new MMKVLoader().withInstanceID('credentials').withEncryption().initialize());
}
