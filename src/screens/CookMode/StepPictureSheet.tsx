import {type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Picture} from '../../components/Picture';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {type StepImage} from '../../entities/challenge';
import {CARD_RADIUS} from '../../styles/metrics';

interface Props {
    image: StepImage;
    onClose: () => void;
}

/** The uncropped picture of a step, with its description. */
export function StepPictureSheet({image, onClose}: Props): ReactElement {
    return (
        <Sheet title="What to look for" onClose={onClose}>
            <ScrollView contentContainerStyle={styles.content}>
                <Picture url={image.url} resizeMode="contain" style={styles.picture} />
                <Text variant="ingredient">{image.description}</Text>
            </ScrollView>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    content: {gap: 12, paddingBottom: 12},
    picture: {aspectRatio: 2, borderRadius: CARD_RADIUS},
});
