import {type ReactElement} from 'react';
import {type StyleProp, type ViewStyle} from 'react-native';
import {type DraftPhoto} from '../../entities/draft';
import {type Photo} from '../../entities/photo';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectChallengeSummary} from '../../store/challenges/challengesSlice';
import {Picture} from '../Picture';
import {SubmissionPhoto} from './SubmissionPhoto';

interface Props {
    challengeId: string;
    /** Without one, the challenge's picture is shown. */
    photo: Photo | DraftPhoto | undefined;
    style: StyleProp<ViewStyle>;
}

/** The thumbnail of a cook, from the phone's own file while it has one. */
export function DishPicture({challengeId, photo, style}: Props): ReactElement {
    const {fileStore} = useDependencies();
    const heroImageUrl = useAppSelector(state => selectChallengeSummary(state, challengeId)?.hero_image_url);

    if (photo === undefined) {
        return <Picture url={heroImageUrl} style={style} />;
    }
    const file = 'files_by_key' in photo ? photo.files_by_key[photo.thumbnail_key] : undefined;
    if (file !== undefined) {
        return <Picture url={fileStore.getFileUri(file.name)} style={style} />;
    }
    return <SubmissionPhoto objectKey={photo.thumbnail_key} style={style} />;
}
