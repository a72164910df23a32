import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconLabel} from '../../components/IconLabel';
import {Picture} from '../../components/Picture';
import {Text} from '../../components/Text';
import {type Step} from '../../entities/challenge';
import {formatDuration} from '../../entities/timeText';

interface Props {
    step: Step;
    stepIndex: number;
}

export function StepRow({step, stepIndex}: Props): ReactElement {
    return (
        <View accessible style={styles.row}>
            <Text variant="bodyBold" color="primary" style={styles.number}>
                {stepIndex + 1}
            </Text>
            <View style={styles.body}>
                <Text>{step.text}</Text>
                {step.image !== null && (
                    <Picture url={step.image.url} accessibilityLabel={step.image.description} style={styles.picture} />
                )}
                {step.timer_seconds !== null && (
                    <IconLabel icon="stopwatch" color="mutedText" text={formatDuration(step.timer_seconds)} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 12},
    number: {minWidth: 22, textAlign: 'center'},
    body: {flex: 1, gap: 4},
    picture: {aspectRatio: 2, marginVertical: 4, borderRadius: 12},
});
