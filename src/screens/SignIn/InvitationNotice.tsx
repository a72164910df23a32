import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {CONTROL_RADIUS} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';

interface Props {
    text: string;
}

export function InvitationNotice({text}: Props): ReactElement {
    const styles = useStyles();
    return (
        <View aria-live="polite" style={styles.notice}>
            <Icon name="envelope-open-text" color="primary" />
            <Text maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} style={styles.text}>
                {text}
            </Text>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 16,
        paddingVertical: 12,
        borderRadius: CONTROL_RADIUS,
        backgroundColor: colors.softPrimary,
    },
    text: {flex: 1},
}));
