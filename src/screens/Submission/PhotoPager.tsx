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
const MAX_WINDOW_HEIGHT_FRACTION = 0.62;
const MAX_ASPECT_RATIO = 16 / 9;

/** Takes the shape of the cover. A photo of another shape is shown whole, with margins. */
export function PhotoPager({photos}: Props): ReactElement {
    const {Pager} = useDependencies();
    const [pageIndex, setPageIndex] = useState(0);
    const {width, height} = useWindowDimensions();
    const minAspectRatio = Math.min(width, MAX_CONTENT_WIDTH) / (height * MAX_WINDOW_HEIGHT_FRACTION);
    const coverRatio = photos[0] ? photos[0].width / photos[0].height : 1;
    const aspectRatio = Math.min(Math.max(coverRatio, minAspectRatio), MAX_ASPECT_RATIO);

    return (
        <View style={[styles.pager, {aspectRatio}]}>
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
    pager: {marginBottom: 8},
    photo: {flex: 1},
});
