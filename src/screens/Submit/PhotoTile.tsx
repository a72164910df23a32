import {makeStyles} from '@rneui/themed';
import {type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {PhotoBadge} from '../../components/submissions/PhotoBadge';
import {Touchable} from '../../components/Touchable';

interface Props {
    photoIndex: number;
    onMakeCover: () => void;
    onRemove: () => void;
    /** The picture. */
    children: ReactNode;
}

export function PhotoTile({photoIndex, onMakeCover, onRemove, children}: Props): ReactElement {
    const styles = useStyles();
    const isCover = photoIndex === 0;

    return (
        <View>
            <Touchable
                aria-label={isCover ? 'Cover photo' : `Make photo ${photoIndex + 1} the cover`}
                disabled={isCover}
                onPress={() => onMakeCover()}>
                {children}
                {isCover && <PhotoBadge icon="star" text="Cover" />}
            </Touchable>
            <Touchable
                aria-label={`Remove photo ${photoIndex + 1}`}
                hitSlop={8}
                onPress={() => onRemove()}
                style={styles.removeButton}>
                <Icon name="xmark" size={14} />
            </Touchable>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    removeButton: {
        position: 'absolute',
        top: 8,
        right: 8,
        width: 28,
        height: 28,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 14,
        backgroundColor: colors.surface,
    },
}));
