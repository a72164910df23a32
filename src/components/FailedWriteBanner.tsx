import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {useDependencies} from '../hooks/useDependencies';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {type Write} from '../store/writeQueue/write';
import {selectJobs, writeDiscarded, type WriteJob, writeRetried} from '../store/writeQueue/writeQueueSlice';
import {CONTROL_RADIUS, SCREEN_MARGIN} from '../styles/metrics';
import {Button} from './Button';
import {Text} from './Text';

/** A kind of write that is not listed shows its failure beside its own content. */
const FAILURE_MESSAGES: Partial<Record<Write['kind'], string>> = {
    profile: "Your profile changes weren't saved",
    notification_prefs: "Your notification settings weren't saved",
    cook: "Your cooking progress wasn't saved",
    step_note: "Your step note wasn't added",
    step_note_deletion: "Your step note wasn't deleted",
    comment: "Your comment wasn't sent",
    comment_deletion: "Your comment wasn't deleted",

    report: "Your report wasn't sent",
    block: "Your change to blocked people wasn't saved",
    submission_deletion: "Your post wasn't deleted",
    submission_withdrawal: 'Your discarded post may still be up',
    submission_revert: "Your post wasn't changed back",
};

interface Props {
    /** The kinds of write whose failure the screen shows itself. */
    ignoredKinds: Write['kind'][];
}

function isShownInBanner({error, write}: WriteJob, ignoredKinds: Write['kind'][]): boolean {
    return error !== null && write.kind in FAILURE_MESSAGES && !ignoredKinds.includes(write.kind);
}

/** Offers Retry and Discard for the oldest write that the server refused. */
export function FailedWriteBanner({ignoredKinds}: Props): ReactElement | null {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const {dialogs} = useDependencies();
    const failedJob = useAppSelector(state => selectJobs(state).find(job => isShownInBanner(job, ignoredKinds)));

    async function discardJob(job: WriteJob): Promise<void> {
        const isConfirmed = await dialogs.requestConfirmation({
            title: 'Discard this change?',
            message: "It won't be saved to your account.",
            confirmLabel: 'Discard',
            cancelLabel: 'Keep',
            isDestructive: true,
        });
        if (isConfirmed) {
            dispatch(writeDiscarded(job));
        }
    }

    if (failedJob === undefined) {
        return null;
    }
    return (
        <View role="alert" style={styles.banner}>
            <Text variant="caption" style={styles.message}>
                {FAILURE_MESSAGES[failedJob.write.kind]}
            </Text>
            <Button label="Discard" variant="text" onPress={() => discardJob(failedJob)} />
            <Button label="Retry" variant="text" onPress={() => dispatch(writeRetried(failedJob.id))} />
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    banner: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        marginHorizontal: SCREEN_MARGIN,
        marginBottom: 8,
        padding: 4,
        borderRadius: CONTROL_RADIUS,
        backgroundColor: colors.softPrimary,
    },
    message: {flexGrow: 1, flexBasis: 120, paddingLeft: 12, paddingVertical: 4},
}));
