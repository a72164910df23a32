import {type ReactElement, useEffect} from 'react';
import {type StyleProp, type ViewStyle} from 'react-native';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectIsOnline} from '../../store/connection/connectionSlice';
import {loadPhotoUrls} from '../../store/photoUrls/photoUrlsApi';
import {selectPhotoUrls} from '../../store/photoUrls/photoUrlsSlice';
import {Picture} from '../Picture';

interface Props {
    objectKey: string;
    /** A smaller copy, which shows until the photo has loaded. */
    previewKey?: string;
    accessibilityLabel?: string;
    resizeMode?: 'cover' | 'contain';
    style: StyleProp<ViewStyle>;
}

/** A photo in the media store. Its signed URL is renewed whenever the screen or the connection returns. */
export function SubmissionPhoto({objectKey, previewKey = '', ...pictureProps}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const isVisible = useIsScreenVisible();
    const isOnline = useAppSelector(selectIsOnline);
    const url = useAppSelector(state => selectPhotoUrls(state)[objectKey]?.url);
    const previewUrl = useAppSelector(state => selectPhotoUrls(state)[previewKey]?.url);

    useEffect(() => {
        if (isVisible && isOnline) {
            dispatch(loadPhotoUrls([objectKey]));
        }
    }, [dispatch, isVisible, isOnline, objectKey]);

    return <Picture url={url} previewUrl={previewUrl} {...pictureProps} />;
}
