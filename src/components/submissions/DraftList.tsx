import {type ReactElement} from 'react';
import {useAppSelector} from '../../hooks/useStore';
import {selectDrafts} from '../../store/drafts/draftsSlice';
import {ListCard} from '../ListCard';
import {DraftRow} from './DraftRow';

/** The user's submissions that the server does not hold yet: unfinished, queued or failed. */
export function DraftList(): ReactElement | null {
    const drafts = useAppSelector(selectDrafts);
    if (drafts.length === 0) {
        return null;
    }
    return (
        <ListCard>
            {drafts.map(draft => (
                <DraftRow key={draft.cook_id} draft={draft} />
            ))}
        </ListCard>
    );
}
