import {type MMKVInstance, MMKVLoader} from 'react-native-mmkv-storage';
import {type KeyValueStorage} from '../storage';

function adaptInstance(instance: MMKVInstance): KeyValueStorage {
    return {
        getItem: key => instance.getString(key) ?? null,
        setItem: (key, value) => instance.setString(key, value),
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
