import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Button} from '../../components/Button';
import {IconLabel} from '../../components/IconLabel';
import {formatVisibility, type Visibility} from '../../entities/audience';
import {type Draft, type DraftErrors, isFirstShare, isReplacement} from '../../entities/draft';
import {useAppSelector} from '../../hooks/useStore';
import {selectGroups} from '../../store/groups/groupsSlice';
import {selectIsSubmissionHidden} from '../../store/submissions/submissionSelectors';
import {REPLACEMENT_NOTICE} from './conflictText';

interface Props {
    draft: Draft;
    errors: DraftErrors;
    isDisabled: boolean;
    onSubmit: (visibility: Visibility | null) => void;
}

/** The form's buttons. They repeat its first error or its audience, because either field can be scrolled out of view. */
export function SubmitActions({draft, errors, isDisabled, onSubmit}: Props): ReactElement {
    const groups = useAppSelector(selectGroups);
    const hidden = useAppSelector(state => selectIsSubmissionHidden(state, draft.cook_id));
    const {base, visibility} = draft;
    const errorMessage = errors.photos ?? errors.reflection ?? errors.audience;
    const isKeyboardVisible = useKeyboardState(state => state.isVisible);
    const group_ids = groups.map(({id}) => id).filter(id => draft.group_ids.includes(id));
    const hasAudience = visibility !== null && (visibility !== 'groups' || group_ids.length > 0);

    return (
        <>
            {errorMessage !== undefined && (
                <IconLabel icon="circle-exclamation" color="primary" text={`Not yet: ${errorMessage.toLowerCase()}`} />
            )}
            {errorMessage === undefined && hasAudience && (
                <IconLabel
                    icon="eye"
                    color="mutedText"
                    text={formatVisibility({visibility, group_ids, hidden}, groups)}
                />
            )}
            {isReplacement(draft) && (
                <IconLabel icon="triangle-exclamation" color="mutedText" text={REPLACEMENT_NOTICE} />
            )}
            <Button
                label={isFirstShare(draft) ? 'Post' : 'Save'}
                isDisabled={isDisabled}
                onPress={() => onSubmit(visibility)}
            />
            {base === null && isFirstShare(draft) && !isKeyboardVisible && (
                <Button
                    label="Save without posting"
                    variant="text"
                    isDisabled={isDisabled}
                    onPress={() => onSubmit('private')}
                    style={styles.saveButton}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    saveButton: {marginVertical: -4},
});
