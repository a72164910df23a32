import {useActionSheet} from '@expo/react-native-action-sheet';
import {useTheme} from '@rneui/themed';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_RADIUS} from '../styles/metrics';

export interface MenuAction {
    label: string;
    isDestructive?: boolean;
    onPress: () => void;
}

/** Returns a function that shows `actions` and Cancel in an action sheet. */
export function useActionMenu(): (actions: MenuAction[], title?: string) => void {
    const {showActionSheetWithOptions} = useActionSheet();
    const {colors} = useTheme().theme;
    const insets = useSafeAreaInsets();

    return (actions, title) =>
        showActionSheetWithOptions(
            {
                title,
                options: [...actions.map(action => action.label), 'Cancel'],
                cancelButtonIndex: actions.length,
                destructiveButtonIndex: actions.flatMap((action, index) => (action.isDestructive ? [index] : [])),
                // iOS shows the system's sheet. The options below style the one that the library draws for Android.
                useModal: true,
                destructiveColor: colors.primary,
                textStyle: {color: colors.text},
                titleTextStyle: {color: colors.mutedText},
                containerStyle: {
                    backgroundColor: colors.surface,
                    borderTopLeftRadius: CARD_RADIUS,
                    borderTopRightRadius: CARD_RADIUS,
                    paddingBottom: insets.bottom,
                },
            },
            (selectedIndex = actions.length) => actions[selectedIndex]?.onPress(),
        );
}
