import {createAppStorage} from '../../../src/platform/native/storage';

const mockInstance = {getString: () => 'stored', setString: () => true};

jest.mock('react-native-mmkv-storage', () => ({
    MMKVLoader: class {
        withInstanceID = () => this;
        disableIndexing = () => this;
        initialize = () => mockInstance;
    },
}));

test('setItem succeeds when MMKV holds the value', () => {
    expect(() => createAppStorage().setItem('timers', 'stored')).not.toThrow();
});

test('setItem throws when MMKV reports success but keeps the earlier value', () => {
    expect(() => createAppStorage().setItem('timers', 'changed')).toThrow('MMKV did not store key timers');
});
