import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {type Step} from '../../entities/challenge';
import {SCREEN_MARGIN} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {NEXT_LINE_HEIGHT} from './stepLayout';

interface Props {
    /** Undefined on the last step. */
    nextStep: Step | undefined;
    onPress: () => void;
}

export function NextStepLine({nextStep, onPress}: Props): ReactElement {
    return (
        <Touchable onPress={() => onPress()} style={styles.line}>
            <Text variant="caption" color="mutedText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} numberOfLines={1}>
                <Text variant="captionBold" color="mutedText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                    Next:
                </Text>{' '}
                {nextStep?.text ?? 'Finish, and show how it turned out.'}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    line: {justifyContent: 'center', height: NEXT_LINE_HEIGHT, paddingHorizontal: SCREEN_MARGIN},
});
