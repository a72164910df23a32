import {configure} from '@testing-library/react-native';
import {memo} from 'react';
import {ActionSheetIOS} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {mockNativeComponents} from 'react-native-navigation/Mock';

/** Deeper than any stack in the app. Popping a stack's root does nothing. */
const MAX_STACK_DEPTH = 10;

mockNativeComponents();
const mergeOptions = Navigation.mergeOptions.bind(Navigation);
const registerComponent = Navigation.registerComponent.bind(Navigation);
const setDefaultOptions = Navigation.setDefaultOptions.bind(Navigation);
configure({asyncUtilTimeout: 20_000});
// React records a stack trace for every element. At Jest's limit of 100 frames, that takes a fifth of a test's time.
// From 5 frames, the trace of a gRPC channel reaches Firestore's bundle, whose source map Jest then parses.
Error.stackTraceLimit = 4;
// The preset's mock of this function retains every call, and React makes several for each component.
performance.now = Date.now;

beforeAll(() => {
    // Replies from the emulators render outside `act`, by design.
    global.IS_REACT_ACT_ENVIRONMENT = false;
    jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation(() => {});
    // Unlike a phone, the library's mock renders every screen again at each navigation command.
    jest.spyOn(Navigation, 'registerComponent').mockImplementation((name, getComponent) =>
        registerComponent(name, () => memo(getComponent())),
    );
    // The library's mock copies the default options dozens of times in each render, and uses only these.
    jest.spyOn(Navigation, 'setDefaultOptions').mockImplementation(({topBar}) =>
        setDefaultOptions({topBar: {backButton: {testID: topBar.backButton.testID}}}),
    );
    // The library's mock stores `currentTabId`, and would select that tab again at every later `mergeOptions`.
    jest.spyOn(Navigation, 'mergeOptions').mockImplementation((componentId, options) => {
        mergeOptions(componentId, options);
        if (options.bottomTabs?.currentTabId) {
            mergeOptions(componentId, {bottomTabs: {currentTabId: ''}});
        }
    });
    // The library's mock of `popToRoot` emits no appear event, unlike the native command and the mock of `pop`.
    jest.spyOn(Navigation, 'popToRoot').mockImplementation(stackId =>
        Promise.all(Array.from({length: MAX_STACK_DEPTH}, () => Navigation.pop(stackId))),
    );
});
