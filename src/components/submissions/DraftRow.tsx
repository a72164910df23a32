import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Draft} from '../../entities/draft';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectDraftStatus} from '../../store/drafts/draftSelectors';
import {selectDraftJob} from '../../store/drafts/draftsSlice';
import {discardDraft} from '../../store/drafts/draftThunks';
import {selectUploadPercentage} from '../../store/drafts/uploadProgressSlice';
import {selectGroups} from '../../store/groups/groupsSlice';
import {selectIsSubmissionHidden} from '../../store/submissions/submissionSelectors';
import {writeRetried} from '../../store/writeQueue/writeQueueSlice';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {IconLabel} from '../IconLabel';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {DishPicture} from './DishPicture';
import {buildDiscardConfirmation, getStatusLabel, isRetryable} from './draftText';

interface Props {
    draft: Draft;
}

export function DraftRow({draft}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const {dialogs, router} = useDependencies();
    const job = useAppSelector(state => selectDraftJob(state, draft.cook_id));
    const uploadPercentage = useAppSelector(state => selectUploadPercentage(state, draft.cook_id));
    const status = useAppSelector(state => selectDraftStatus(state, draft.cook_id));
    const isHidden = useAppSelector(state => selectIsSubmissionHidden(state, draft.cook_id));
    const groups = useAppSelector(selectGroups);

    function openForm(): void {
        router.push(
            draft.base === null
                ? {name: 'Submit/Form', cookId: draft.cook_id, challengeId: draft.challenge_id}
                : {name: 'Submit/Edit', submissionId: draft.cook_id},
        );
    }

    async function confirmDiscard(): Promise<void> {
        if (await dialogs.requestConfirmation(buildDiscardConfirmation(draft, groups, isHidden))) {
            dispatch(discardDraft(draft));
        }
    }

    return (
        <View>
            <View style={styles.row}>
                <Touchable onPress={openForm} style={styles.summary}>
                    <DishPicture challengeId={draft.challenge_id} photo={draft.photos[0]} style={styles.picture} />
                    <View style={styles.labels}>
                        <Text variant="bodyBold">{draft.challenge_title}</Text>
                        <IconLabel {...getStatusLabel({draft, status, error: job?.error, uploadPercentage})} />
                    </View>
                    {status === 'conflict' && <Icon name="chevron-right" color="mutedText" />}
                </Touchable>
                {(status === 'unsaved' || status === 'queued') && (
                    <IconButton icon="trash" color="mutedText" label="Discard" onPress={confirmDiscard} />
                )}
            </View>
            {job?.error && (
                <View style={styles.actions}>
                    <Button label="Discard" variant="text" onPress={confirmDiscard} />
                    <Button label="Edit" variant="text" onPress={openForm} />
                    {isRetryable(job.error) && (
                        <Button
                            label="Retry"
                            variant="text"
                            icon="rotate-right"
                            onPress={() => dispatch(writeRetried(job.id))}
                        />
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
    summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12},
    picture: {width: 44, height: 44, borderRadius: 10},
    labels: {flex: 1},
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        columnGap: 8,
        paddingHorizontal: 8,
        paddingBottom: 4,
    },
});
