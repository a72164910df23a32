import {Navigation} from 'react-native-navigation';
import {type GoogleSignIn} from '../../src/platform/googleSignIn';
import {TestLoginChooser} from './TestLoginChooser';

const COMPONENT_NAME = 'Dev/TestLoginChooser';

/** Shows the chooser in an overlay, which no swipe or back button can dismiss without a result. */
export function createNativeTestSignIn(): GoogleSignIn {
    Navigation.registerComponent(COMPONENT_NAME, () => TestLoginChooser);
    return {
        async requestIdToken() {
            const idToken = await new Promise<string | null>(onResult => {
                Navigation.showOverlay({component: {id: COMPONENT_NAME, name: COMPONENT_NAME, passProps: {onResult}}});
            });
            await Navigation.dismissOverlay(COMPONENT_NAME);
            return idToken;
        },
    };
}
