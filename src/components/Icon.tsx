import {FontAwesome6, type FontAwesome6SolidIconName} from '@react-native-vector-icons/fontawesome6/static';
import {useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {type ColorName} from '../styles/colors';

export type IconName = FontAwesome6SolidIconName;

interface Props {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Hidden from screen readers: the control or the text beside it carries the label. */
export function Icon({name, size = 16, color = 'text'}: Props): ReactElement {
    const {colors} = useTheme().theme;
    return <FontAwesome6 aria-hidden iconStyle="solid" name={name} size={size} color={colors[color]} />;
}
