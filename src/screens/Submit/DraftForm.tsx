import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {ScrollScreen} from '../../components/ScrollScreen';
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
import {selectDraft} from '../../store/drafts/draftsSlice';
import {changeDraft, removeBlankDraft} from '../../store/drafts/draftThunks';
import {isSameJson} from '../../store/observers';
import {AudienceField} from './AudienceField';
import {PhotoField} from './PhotoField';
import {SubmitActions} from './SubmitActions';
import {usePhotoImport} from './usePhotoImport';
import {useSubmitDraft} from './useSubmitDraft';

interface Props {
    /** Shown until the first change stores a draft. */
    initialDraft: Draft;
    header?: ReactNode;
}

/** Every change is stored at once, so neither leaving the screen nor a kill loses any. */
export function DraftForm({initialDraft, header}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const closeScreen = useCloseScreen();
    const cookId = initialDraft.cook_id;
    const storedDraft = useAppSelector(state => selectDraft(state, cookId));
    const [wasStored] = useState(storedDraft !== undefined);
    const draft = storedDraft ?? initialDraft;
    const challenge = useAppSelector(state => selectChallengeSummary(state, draft.challenge_id));
    const suggestedTags = useAppSelector(selectSuggestedTags);
    const {errors, isSubmitted, submitDraft} = useSubmitDraft(draft);
    const photoImport = usePhotoImport(draft);

    useUnmountEffect(() => dispatch(removeBlankDraft(cookId)));
    // A queued draft that is opened and not changed stays queued, and is removed once it has been sent.
    const wasSent = wasStored && storedDraft === undefined && !isSubmitted;
    useEffect(() => {
        if (wasSent) {
            closeScreen();
        }
    }, [wasSent, closeScreen]);

    function updateDraft(changes: Partial<Draft>): void {
        if (!isSameJson({...draft, ...changes}, draft)) {
            dispatch(changeDraft(draft, () => changes));
        }
    }

    const footer = (
        <SubmitActions draft={draft} errors={errors} isDisabled={photoImport.isImporting} onSubmit={submitDraft} />
    );

    return (
        <ScrollScreen footer={footer}>
            {header}
            <Text variant="title">{draft.challenge_title}</Text>
            <PhotoField
                draft={draft}
                photoImport={photoImport}
                errorMessage={errors.photos}
                onChange={photos => updateDraft({photos})}
            />
            <TextField
                label="How did it go?"
                placeholder="What worked, and what would you change?"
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
