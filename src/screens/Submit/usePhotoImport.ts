import {useState} from 'react';
import {type Draft} from '../../entities/draft';
import {useAppDispatch} from '../../hooks/useStore';
import {addDraftPhotos, type PhotoFailure, type PhotoSource} from '../../store/drafts/addDraftPhotos';

export interface PhotoImport {
    isImporting: boolean;
    /** Why the last attempt added fewer photos than the user picked. */
    failure: PhotoFailure | null;
    startImport: (source: PhotoSource) => Promise<void>;
}

export function usePhotoImport(draft: Draft): PhotoImport {
    const dispatch = useAppDispatch();
    const [isImporting, setIsImporting] = useState(false);
    const [failure, setFailure] = useState<PhotoFailure | null>(null);

    async function startImport(source: PhotoSource): Promise<void> {
        setIsImporting(true);
        setFailure(await dispatch(addDraftPhotos(draft, source)));
        setIsImporting(false);
    }

    return {isImporting, failure, startImport};
}
