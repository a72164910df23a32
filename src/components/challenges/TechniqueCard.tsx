import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {type Technique} from '../../entities/challenge';
import {CARD_RADIUS} from '../../styles/metrics';
import {Text} from '../Text';

interface Props {
    /** Introduces the technique's name: "You'll learn". */
    label: string;
    technique: Technique;
}

export function TechniqueCard({label, technique}: Props): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.card}>
            <Text variant="captionBold" color="primary" style={styles.label}>
                {label}
            </Text>
            <Text variant="heading">{technique.name}</Text>
            <Text>{technique.explanation}</Text>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    card: {
        gap: 4,
        paddingHorizontal: 16,
        paddingVertical: 12,
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.softPrimary,
    },
    label: {fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase'},
}));
