import {type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {type Submission} from '../../entities/submission';
import {useDependencies} from '../../hooks/useDependencies';
import {ListCard} from '../ListCard';
import {ListRow} from '../ListRow';
import {Picture} from '../Picture';
import {DishPicture} from './DishPicture';

interface Props {
    challengeId: string;
    /** Undefined until they have loaded. */
    submissions: Submission[] | undefined;
}

/** At the default text size, a narrower window has room for only one thumbnail. */
const MIN_TWO_THUMBNAIL_WIDTH = 360;

/** Opens the challenge's submissions. Its height does not depend on `submissions`, so their arrival moves nothing. */
export function ChallengeFeedLink({challengeId, submissions}: Props): ReactElement {
    const {router} = useDependencies();
    const {width, fontScale} = useWindowDimensions();
    const maxThumbnailCount = width < MIN_TWO_THUMBNAIL_WIDTH * fontScale ? 1 : 2;
    const thumbnailCount = Math.min(submissions?.length ?? Infinity, maxThumbnailCount);
    const thumbnails = Array.from({length: Math.max(1, thumbnailCount)}, (_, index) => {
        const photo = submissions?.[index]?.photos[0];
        return photo === undefined ? (
            <Picture key={index} url={undefined} style={styles.thumbnail} />
        ) : (
            <DishPicture key={index} challengeId={challengeId} photo={photo} style={styles.thumbnail} />
        );
    });
    return (
        <ListCard>
            <ListRow
                title="How it went for others"
                subtitle={submissions?.length === 0 ? 'No other dishes yet' : 'Their dishes and tips'}
                leading={<View style={styles.thumbnails}>{thumbnails}</View>}
                onPress={() => router.push({name: 'Feed/Challenge', challengeId})}
            />
        </ListCard>
    );
}

const styles = StyleSheet.create({
    thumbnails: {flexDirection: 'row', gap: 8, marginLeft: -4},
    thumbnail: {width: 48, height: 48, borderRadius: 12},
});
