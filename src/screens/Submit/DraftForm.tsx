import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import {ScrollScreen} from '../../components/ScrollScreen';
import {HiddenNotice} from '../../components/submissions/HiddenNotice';
import {TagField} from '../../components/TagField';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {type Draft} from '../../entities/draft';
import {MAX_REFLECTION_LENGTH} from '../../entities/submission';
import {MAX_TAG_COUNT} from '../../entities/tag';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useUnmountEffect} from '../../hooks/useUnmountEffect';
import {selectSuggestedTags} from '../../store/challenges/challengeSelectors';
import {selectChallengeSummary} from '../../store/challenges/challengesSlice';
import {selectDraftConflict} from '../../store/drafts/draftSelectors';
import {selectDraft} from '../../store/drafts/draftsSlice';
import {changeDraft, removeUnchangedDraft} from '../../store/drafts/draftThunks';
import {isSameJson} from '../../store/observers';
import {AudienceField} from './AudienceField';
import {ConflictResolver} from './ConflictResolver';
import {PhotoField} from './PhotoField';
import {SubmitActions} from './SubmitActions';
import {usePhotoImport} from './usePhotoImport';
import {useSubmitDraft} from './useSubmitDraft';

interface Props {
    /** Shown until the first change stores a draft. */
    initialDraft: Draft;
}

/** Every change is stored at once, so neither leaving the screen nor a kill loses any. */
export function DraftForm({initialDraft}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const closeScreen = useCloseScreen();
    const cookId = initialDraft.cook_id;
    const draft = useAppSelector(state => selectDraft(state, cookId)) ?? initialDraft;
    const conflict = useAppSelector(state => selectDraftConflict(state, cookId), shallowEqual);
    const challenge = useAppSelector(state => selectChallengeSummary(state, draft.challenge_id));
    const question = challenge?.technique?.reflection_question;
    const suggestedTags = useAppSelector(selectSuggestedTags);
    const {errors, isSubmitted, submitDraft} = useSubmitDraft(draft);
    const photoImport = usePhotoImport(draft);

    useUnmountEffect(() => dispatch(removeUnchangedDraft(cookId)));

    function updateDraft(changes: Partial<Draft>): void {
        if (!isSameJson({...draft, ...changes}, draft)) {
            dispatch(changeDraft(draft, () => changes));
        }
    }

    if (conflict !== null) {
        return <ConflictResolver draft={draft} submission={conflict.submission} onResolved={closeScreen} />;
    }

    const footer = (
        <SubmitActions draft={draft} errors={errors} isDisabled={photoImport.isImporting} onSubmit={submitDraft} />
    );

    return (
        <ScrollScreen footer={footer}>
            <HiddenNotice submissionId={cookId} />
            <Text variant="title">{draft.challenge_title}</Text>
            <PhotoField
                draft={draft}
                photoImport={photoImport}
                errorMessage={errors.photos}
                onChange={photos => updateDraft({photos})}
            />
            <TextField
                label={question ?? 'How did it go?'}
                placeholder={question ? 'A few words for next time' : 'What worked, and what would you change?'}
                multiline
                lengthLimit={MAX_REFLECTION_LENGTH}
                errorMessage={errors.reflection}
                value={draft.reflection}
                onChangeText={reflection => updateDraft({reflection})}
                style={styles.reflection}
            />
            <AudienceField draft={draft} errorMessage={errors.audience} onChange={updateDraft} />
            <TagField
                label="Tags"
                hint={`Up to ${MAX_TAG_COUNT}, to help people find it.`}
                value={draft.tag_input}
                onChange={tag_input => updateDraft({tag_input})}
                maxTagCount={MAX_TAG_COUNT}
                suggestedTags={[...(challenge?.tags ?? []), ...suggestedTags]}
                isSubmitted={isSubmitted}
            />
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    reflection: {minHeight: 96},
});
