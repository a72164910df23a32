import {Switch, useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {ListRow} from '../../components/ListRow';
import {Touchable} from '../../components/Touchable';
import {LIGHT_PALETTE} from '../../styles/colors';

interface Props {
    title: string;
    subtitle: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

/** The whole row takes a tap, because the system's switch is under 44 points high. Screen readers use the switch. */
export function SwitchRow({title, subtitle, isOn, onChange}: Props): ReactElement {
    const {colors} = useTheme().theme;
    return (
        <Touchable accessible={false} role="none" tabIndex={-1} onPress={() => onChange(!isOn)}>
            <ListRow
                title={title}
                subtitle={subtitle}
                trailing={
                    <Switch
                        accessibilityLabel={title}
                        value={isOn}
                        onValueChange={onChange}
                        color={LIGHT_PALETTE.surface}
                        thumbColor={LIGHT_PALETTE.surface}
                        trackColor={{true: colors.primary, false: LIGHT_PALETTE.mutedText}}
                        ios_backgroundColor={LIGHT_PALETTE.mutedText}
                    />
                }
            />
        </Touchable>
    );
}
