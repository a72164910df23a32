import {type ReactElement} from 'react';
import {ListCard} from '../../components/ListCard';
import {DraftRow} from '../../components/submissions/DraftRow';
import {useAppSelector} from '../../hooks/useStore';
import {selectDraft} from '../../store/drafts/draftsSlice';

interface Props {
    submissionId: string;
}

/** Explains why the submission does not show its author's last edit yet. */
export function UnsentEdit({submissionId}: Props): ReactElement | null {
    const draft = useAppSelector(state => selectDraft(state, submissionId));
    if (draft === undefined) {
        return null;
    }
    return (
        <ListCard>
            <DraftRow draft={draft} />
        </ListCard>
    );
}
