import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// Firestore parses the same protocol definitions again for every client.
jest.mock('@grpc/proto-loader', () => {
    const library = jest.requireActual('@grpc/proto-loader');
    let packageDefinition;
    return {...library, fromJSON: (...args) => (packageDefinition ??= library.fromJSON(...args))};
});
// The navigation mock calls remx's deprecated `connect`, which would log a warning in every test file.
jest.mock('remx', () => {
    const remx = jest.requireActual('remx');
    return {...remx, connect: () => remx.observer};
});
// The preset wraps each of these in a class, and the navigation mock animates 25 tab buttons. Both are slow to render.
jest.mock('react-native/Libraries/Components/View/View', () => ({__esModule: true, default: 'View'}));
jest.mock('react-native/Libraries/Text/Text', () => ({__esModule: true, default: 'Text'}));
jest.mock('react-native/Libraries/Components/Touchable/TouchableOpacity', () => ({
    __esModule: true,
    default: require('react-native').Pressable,
}));
