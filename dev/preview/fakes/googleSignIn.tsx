import {type GoogleSignIn} from '../../../src/platform/googleSignIn';
import {TestLoginChooser} from '../../testLogins/TestLoginChooser';
import {showModal} from './showModal';

export const googleSignIn: GoogleSignIn = {
    requestIdToken: () =>
        showModal({variant: 'full-screen', label: 'Test logins'}, close => <TestLoginChooser onResult={close} />),
};
