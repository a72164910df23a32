import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {IconLabel} from '../../components/IconLabel';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {createEditDraft, type Draft, rebaseDraft} from '../../entities/draft';
import {type Submission} from '../../entities/submission';
import {useAppDispatch} from '../../hooks/useStore';
import {draftRemoved} from '../../store/drafts/draftsSlice';
import {saveDraftOver} from '../../store/drafts/draftThunks';
import {describeChoice, describeConflict, type VersionSource} from './conflictText';
import {VersionCard} from './VersionCard';

interface Props {
    draft: Draft;
    /** The server's version. Null when it has been deleted. */
    submission: Submission | null;
    /** Not called when the author keeps a draft that still needs the form. */
    onResolved: () => void;
}

function getServerTitle(submission: Submission | null): string {
    if (submission === null) {
        return 'Leave it deleted';
    }
    return submission.visibility === 'private' ? 'Already saved' : 'Already posted';
}

/** Shows a draft beside the version that the server holds, and keeps the one that their author chooses. */
export function ConflictResolver({draft, submission, onResolved}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const [choice, setChoice] = useState<{source: VersionSource; revision: number | undefined} | null>(null);
    const revision = submission?.revision;
    // A choice does not carry over to a version that arrives after it.
    const source = choice !== null && choice.revision === revision ? choice.source : null;
    const rebasedDraft = rebaseDraft(draft, submission);

    function keepChosenVersion(): void {
        if (source === 'server') {
            dispatch(draftRemoved(draft.cook_id));
            onResolved();
        } else if (dispatch(saveDraftOver(draft, submission))) {
            onResolved();
        }
    }

    const footer = (
        <>
            <IconLabel icon="circle-info" color="mutedText" text={describeChoice(source, rebasedDraft)} />
            <Button label="Keep this one" isDisabled={source === null} onPress={keepChosenVersion} />
        </>
    );

    return (
        <ScrollScreen footer={footer}>
            <Text variant="title">Which one stays?</Text>
            <Text color="mutedText">{describeConflict(draft, submission)}</Text>
            <VersionCard
                title="On this phone"
                version={rebasedDraft}
                isChecked={source === 'phone'}
                onPress={() => setChoice({source: 'phone', revision})}
            />
            <VersionCard
                title={getServerTitle(submission)}
                version={submission && createEditDraft(submission)}
                isChecked={source === 'server'}
                onPress={() => setChoice({source: 'server', revision})}
            />
        </ScrollScreen>
    );
}
