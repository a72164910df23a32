import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {type Units, unitsSchema} from '../entities/profile';
import {MIN_TOUCH_SIZE} from '../styles/metrics';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
    units: Units;
    onChange: (units: Units) => void;
}

const LABELS: Record<Units, string> = {metric: 'Metric', imperial: 'Imperial'};

export function UnitsToggle({units, onChange}: Props): ReactElement {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label="Units" style={styles.track}>
            {unitsSchema.options.map(option => (
                <Touchable
                    key={option}
                    role="radio"
                    aria-checked={option === units}
                    onPress={() => onChange(option)}
                    style={[styles.segment, option === units && styles.selectedSegment]}>
                    <Text
                        variant={option === units ? 'captionBold' : 'caption'}
                        color={option === units ? 'text' : 'mutedText'}>
                        {LABELS[option]}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    track: {flexDirection: 'row', borderRadius: 12, backgroundColor: colors.border},
    segment: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: 12,
        borderRadius: 12,
        borderWidth: 3,
        borderColor: colors.border,
    },
    selectedSegment: {backgroundColor: colors.selectedSurface},
}));
