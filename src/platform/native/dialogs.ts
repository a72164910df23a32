import {Alert} from 'react-native';
import {type Dialogs} from '../dialogs';

export const dialogs: Dialogs = {
    showMessage: ({title, message}) =>
        new Promise(resolve => {
            Alert.alert(title, message, [{text: 'OK', onPress: () => resolve()}], {onDismiss: resolve});
        }),

    requestConfirmation: ({title, message, confirmLabel, cancelLabel, isDestructive}) =>
        new Promise(resolve => {
            Alert.alert(
                title,
                message,
                [
                    {text: cancelLabel, style: 'cancel', onPress: () => resolve(false)},
                    {
                        text: confirmLabel,
                        style: isDestructive ? 'destructive' : 'default',
                        onPress: () => resolve(true),
                    },
                ],
                {cancelable: true, onDismiss: () => resolve(false)},
            );
        }),
};
