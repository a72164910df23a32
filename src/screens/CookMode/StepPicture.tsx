import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {Picture} from '../../components/Picture';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {type StepImage} from '../../entities/challenge';
import {CARD_RADIUS, CONTROL_RADIUS} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {PICTURE_ASPECT_RATIO, type StepLayout, THUMBNAIL_HEIGHT} from './stepLayout';

interface Props {
    image: StepImage;
    size: StepLayout['picture'];
    onPress: () => void;
}

export function StepPicture({image, size, onPress}: Props): ReactElement {
    return (
        <Touchable
            aria-label={`Picture: ${image.description}`}
            onPress={() => onPress()}
            style={size === 'thumbnail' && styles.row}>
            <Picture url={image.url} style={styles[size]} />
            {size === 'thumbnail' && (
                <>
                    <Text
                        variant="caption"
                        color="mutedText"
                        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                        numberOfLines={2}
                        style={styles.description}>
                        {image.description}
                    </Text>
                    <Icon name="expand" color="mutedText" />
                </>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 12},
    full: {aspectRatio: PICTURE_ASPECT_RATIO, borderRadius: CARD_RADIUS},
    thumbnail: {width: 2 * THUMBNAIL_HEIGHT, height: THUMBNAIL_HEIGHT, borderRadius: CONTROL_RADIUS},
    description: {flex: 1},
});
