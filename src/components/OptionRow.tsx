import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

interface Props {
    role: 'radio' | 'checkbox';
    title: string;
    subtitle?: string;
    icon?: IconName;
    isChecked: boolean;
    onPress: () => void;
}

/** A row of a `ListCard` that is a radio button or a checkbox. */
export function OptionRow({role, title, subtitle, icon, isChecked, onPress}: Props): ReactElement {
    const styles = useStyles();
    return (
        <Touchable
            role={role}
            aria-checked={isChecked}
            aria-label={title}
            accessibilityHint={subtitle}
            onPress={() => onPress()}>
            <ListRow
                title={title}
                subtitle={subtitle}
                leading={icon && <IconTile icon={icon} />}
                trailing={
                    <View style={[styles.indicator, role === 'radio' && styles.radio, isChecked && styles.checked]}>
                        {isChecked && <Icon name="check" size={12} color="onPrimary" />}
                    </View>
                }
            />
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    indicator: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 7,
        borderWidth: 1,
        borderColor: colors.mutedText,
    },
    radio: {borderRadius: 12},
    checked: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
