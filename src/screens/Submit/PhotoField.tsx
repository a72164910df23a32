import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {ErrorMessage} from '../../components/ErrorMessage';
import {DishPicture} from '../../components/submissions/DishPicture';
import {Text} from '../../components/Text';
import {type Draft, type DraftPhoto, isSharedEdit} from '../../entities/draft';
import {MAX_PHOTO_COUNT, PHOTO_LIMIT_MESSAGE, PHOTO_SIZE_MESSAGE} from '../../entities/photo';
import {useDependencies} from '../../hooks/useDependencies';
import {type PhotoFailure} from '../../store/drafts/addDraftPhotos';
import {CONTROL_RADIUS} from '../../styles/metrics';
import {PhotoTile} from './PhotoTile';
import {type PhotoImport} from './usePhotoImport';

interface Props {
    draft: Draft;
    photoImport: PhotoImport;
    errorMessage: string | undefined;
    onChange: (photos: DraftPhoto[]) => void;
}

const FAILURE_MESSAGES: Record<PhotoFailure, string> = {
    camera_denied: 'Camera access is off. You can still pick from your library.',
    permission_denied: "Photo access is off. Allow it in your phone's settings.",
    camera_unavailable: "The camera isn't available. You can still pick from your library.",
    unreadable: "We couldn't open that photo. Try again.",
    not_an_image: "One file wasn't a picture, so we left it out.",
    not_saved: "We couldn't save a photo. Free up some space and try again.",
    too_large: PHOTO_SIZE_MESSAGE,
    too_many: PHOTO_LIMIT_MESSAGE,
};

export function PhotoField({draft, photoImport, errorMessage, onChange}: Props): ReactElement {
    const {permissions} = useDependencies();
    const {photos} = draft;
    const {failure, isImporting, startImport} = photoImport;
    const isEditable = !isSharedEdit(draft);
    const message = failure === null ? errorMessage : FAILURE_MESSAGES[failure];

    function renderTile(photo: DraftPhoto, photoIndex: number): ReactElement {
        const otherPhotos = photos.filter(otherPhoto => otherPhoto !== photo);
        const picture = <DishPicture challengeId={draft.challenge_id} photo={photo} style={styles.picture} />;
        return (
            <View key={photo.object_key} style={styles.cell}>
                {isEditable ? (
                    <PhotoTile
                        photoIndex={photoIndex}
                        onMakeCover={() => onChange([photo, ...otherPhotos])}
                        onRemove={() => onChange(otherPhotos)}>
                        {picture}
                    </PhotoTile>
                ) : (
                    picture
                )}
            </View>
        );
    }

    function getHint(): string {
        if (!isEditable) {
            return "A post's photos can't be changed.";
        }
        return photos.length > 1
            ? 'Tap a photo to make it the cover.'
            : `Add up to ${MAX_PHOTO_COUNT} photos of your dish.`;
    }

    return (
        <View style={styles.field}>
            {photos.length > 0 && <View style={styles.grid}>{photos.map(renderTile)}</View>}
            {isEditable && photos.length < MAX_PHOTO_COUNT && (
                <ButtonRow>
                    <Button
                        label="Camera"
                        icon="camera"
                        variant="secondary"
                        isLoading={isImporting}
                        onPress={() => startImport('camera')}
                    />
                    <Button
                        label="Library"
                        icon="images"
                        variant="secondary"
                        isLoading={isImporting}
                        onPress={() => startImport('library')}
                    />
                </ButtonRow>
            )}
            {message === undefined ? (
                <Text variant="caption" color="mutedText">
                    {getHint()}
                </Text>
            ) : (
                <ErrorMessage text={message} />
            )}
            {(failure === 'camera_denied' || failure === 'permission_denied') && (
                <Button label="Open settings" icon="gear" variant="text" onPress={permissions.openSettings} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {gap: 8},
    grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -4},
    cell: {width: '50%', padding: 4},
    picture: {aspectRatio: 4 / 3, borderRadius: CONTROL_RADIUS},
});
