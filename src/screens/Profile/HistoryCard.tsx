import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {type IconName} from '../../components/Icon';
import {IconLabel} from '../../components/IconLabel';
import {DishPicture} from '../../components/submissions/DishPicture';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {type CompletedCook} from '../../entities/cook';
import {formatCompletionTime, getHistoryStatus, type HistoryStatus, isShareable} from '../../entities/history';
import {useDependencies} from '../../hooks/useDependencies';
import {useIs24HourClock} from '../../hooks/useIs24HourClock';
import {useAppSelector} from '../../hooks/useStore';
import {type Route} from '../../navigation/routes';
import {selectChallengeSummary} from '../../store/challenges/challengesSlice';
import {selectDraftStatus, selectSavedContent} from '../../store/drafts/draftSelectors';
import {selectVisibleSubmission} from '../../store/submissions/submissionSelectors';
import {type ColorName} from '../../styles/colors';

interface Props {
    cook: CompletedCook;
}

const STATUS_LABELS: Record<HistoryStatus, {icon: IconName; text: string; color: ColorName}> = {
    shared: {icon: 'circle-check', text: 'Posted', color: 'success'},
    private: {icon: 'lock', text: 'Saved for you', color: 'text'},
    queued: {icon: 'cloud-arrow-up', text: 'Waiting to upload', color: 'mutedText'},
    failed: {icon: 'triangle-exclamation', text: "Didn't upload", color: 'primary'},
    conflict: {icon: 'clone', text: 'Two versions', color: 'primary'},
    draft: {icon: 'pen', text: 'Draft', color: 'primary'},
    unsubmitted: {icon: 'camera', text: 'Not posted', color: 'mutedText'},
};

const MAX_REFLECTION_LINE_COUNT = 4;

export function HistoryCard({cook}: Props): ReactElement {
    const submission = useAppSelector(state => selectVisibleSubmission(state, cook.id));
    const {router} = useDependencies();
    const is24HourClock = useIs24HourClock();
    const content = useAppSelector(state => selectSavedContent(state, cook.id));
    const challenge = useAppSelector(state => selectChallengeSummary(state, cook.challenge_id));
    const status = useAppSelector(state => getHistoryStatus(submission, selectDraftStatus(state, cook.id)));
    const title = challenge?.title ?? submission?.challenge_title ?? 'A past challenge';
    const detailRoute: Route = submission
        ? {name: 'Submission/Detail', submissionId: submission.id}
        : {name: 'Recipe/Detail', challengeId: cook.challenge_id};
    const submitRoute: Route = submission
        ? {name: 'Submit/Edit', submissionId: submission.id, isSharing: true}
        : {name: 'Submit/Form', cookId: cook.id, challengeId: cook.challenge_id};

    return (
        <Card style={styles.card}>
            <Touchable onPress={() => router.push(detailRoute)} style={styles.content}>
                <View style={styles.summary}>
                    <DishPicture challengeId={cook.challenge_id} photo={content?.photos[0]} style={styles.picture} />
                    <View style={styles.labels}>
                        <Text variant="bodyBold">{title}</Text>
                        <Text variant="caption" color="mutedText">
                            {formatCompletionTime(cook, is24HourClock)} · Serves&nbsp;{cook.servings}
                        </Text>
                        <IconLabel {...STATUS_LABELS[status]} />
                    </View>
                </View>
                {content?.reflection ? (
                    <Text numberOfLines={MAX_REFLECTION_LINE_COUNT}>{content.reflection}</Text>
                ) : null}
            </Touchable>
            <View style={styles.footer}>
                {challenge?.technique && (
                    <View style={styles.technique}>
                        <IconLabel icon="graduation-cap" text={challenge.technique.name} color="mutedText" />
                    </View>
                )}
                {isShareable(status) && (
                    <Button
                        label="Post"
                        accessibilityLabel={`Post ${title}`}
                        variant="text"
                        style={styles.button}
                        onPress={() => router.push(submitRoute)}
                    />
                )}
                {status === 'conflict' && (
                    <Button
                        label="Choose"
                        accessibilityLabel={`Choose a version of ${title}`}
                        variant="text"
                        style={styles.button}
                        onPress={() => router.push(submitRoute)}
                    />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {gap: 0, padding: 12},
    content: {gap: 8},
    summary: {flexDirection: 'row', alignItems: 'center', gap: 12},
    picture: {width: 72, height: 72, borderRadius: 12},
    labels: {flex: 1, gap: 2},
    footer: {flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end'},
    technique: {flex: 1, marginTop: 12},
    button: {marginBottom: -12},
});
