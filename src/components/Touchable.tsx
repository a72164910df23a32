import {type ReactElement} from 'react';
import {Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** A Pressable that dims while pressed. Its role is `button` unless `role` is given. */
export function Touchable({style, ...pressableProps}: Props): ReactElement {
    return <Pressable role="button" style={({pressed}) => [style, pressed && styles.pressed]} {...pressableProps} />;
}

const styles = StyleSheet.create({
    pressed: {opacity: 0.6},
});
