import {type ReactElement, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {PhotoBadge} from '../../components/submissions/PhotoBadge';
import {SubmissionPhoto} from '../../components/submissions/SubmissionPhoto';
import {type Photo} from '../../entities/photo';
import {useDependencies} from '../../hooks/useDependencies';
import {MAX_CONTENT_WIDTH} from '../../styles/metrics';

interface Props {
    photos: Photo[];
}

/** A taller photo would fill the screen, and a wider one would be a strip. */
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;
/** In a landscape window, the photo narrows so that the title shows below it. */
const LANDSCAPE_HEIGHT_FRACTION = 0.5;

/** Takes the shape of the cover. A photo of another shape is shown whole, with margins. */
export function PhotoPager({photos}: Props): ReactElement {
    const {Pager} = useDependencies();
    const [pageIndex, setPageIndex] = useState(0);
    const {width, height} = useWindowDimensions();
    const coverRatio = photos[0] ? photos[0].width / photos[0].height : 1;
    const aspectRatio = Math.min(Math.max(coverRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
    const photoWidth = Math.min(
        width > height ? height * LANDSCAPE_HEIGHT_FRACTION * aspectRatio : width,
        MAX_CONTENT_WIDTH,
    );

    return (
        <View style={[styles.pager, {width: photoWidth, aspectRatio}]}>
            <Pager pageIndex={Math.min(pageIndex, photos.length - 1)} onPageChange={setPageIndex}>
                {photos.map(({object_key, thumbnail_key}, photoIndex) => (
                    <SubmissionPhoto
                        key={object_key}
                        objectKey={object_key}
                        previewKey={thumbnail_key}
                        accessibilityLabel={`Photo ${photoIndex + 1} of ${photos.length}`}
                        resizeMode="contain"
                        style={styles.photo}
                    />
                ))}
            </Pager>
            {photos.length > 1 && <PhotoBadge icon="images" text={`${pageIndex + 1} of ${photos.length}`} />}
        </View>
    );
}

const styles = StyleSheet.create({
    pager: {alignSelf: 'center', marginBottom: 8},
    photo: {flex: 1},
});
