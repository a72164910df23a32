import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {Icon} from '../../components/Icon';
import {IconLabel} from '../../components/IconLabel';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatLineAmount, type IngredientLine} from '../../entities/ingredientLine';
import {preventLineBreaks} from '../../entities/text';
import {formatDuration} from '../../entities/timeText';
import {CONTROL_RADIUS} from '../../styles/metrics';

interface Props {
    /** Null for Get ready. */
    stepIndex: number | null;
    text: string;
    lines: IngredientLine[];
    timerSeconds: number | null;
    isCurrent: boolean;
    onLayout?: ViewProps['onLayout'];
    onPress: () => void;
}

const BADGE_SIZE = 28;

/** The amount stays on one line with the first word of its name. */
function formatOverviewLine(line: IngredientLine): string {
    return line.amount === '' ? line.name : preventLineBreaks(`${formatLineAmount(line)} `) + line.name;
}

export function StepOverviewRow({
    stepIndex,
    text,
    lines,
    timerSeconds,
    isCurrent,
    onLayout,
    onPress,
}: Props): ReactElement {
    const styles = useStyles();
    const badgeColor = isCurrent ? 'onPrimary' : 'text';
    return (
        <Touchable
            accessibilityState={{selected: isCurrent}}
            onLayout={onLayout}
            onPress={() => onPress()}
            style={[styles.row, isCurrent && styles.currentRow]}>
            <View style={[styles.badge, isCurrent && styles.currentBadge]}>
                {stepIndex === null ? (
                    <Icon name="list-check" size={12} color={badgeColor} />
                ) : (
                    <Text variant="captionBold" color={badgeColor} maxFontSizeMultiplier={1}>
                        {stepIndex + 1}
                    </Text>
                )}
            </View>
            <View style={styles.texts}>
                <Text>{text}</Text>
                {lines.length > 0 && (
                    <Text variant="caption" color="mutedText">
                        {lines.map(formatOverviewLine).join(' · ')}
                    </Text>
                )}
                {timerSeconds !== null && (
                    <IconLabel icon="stopwatch" color="mutedText" text={formatDuration(timerSeconds)} />
                )}
            </View>
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {flexDirection: 'row', gap: 12, paddingHorizontal: 8, paddingVertical: 10, borderRadius: CONTROL_RADIUS},
    currentRow: {backgroundColor: colors.softPrimary},
    badge: {
        width: BADGE_SIZE,
        height: BADGE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: BADGE_SIZE / 2,
        backgroundColor: colors.border,
    },
    currentBadge: {backgroundColor: colors.primary},
    texts: {flex: 1, gap: 4, paddingTop: 3},
}));
