import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {useDependencies} from '../hooks/useDependencies';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {type WriteKind} from '../store/writeQueue/write';
import {getWriteDefinition} from '../store/writeQueue/writeDefinitions';
import {selectJobs, writeDiscarded, type WriteJob, writeRetried} from '../store/writeQueue/writeQueueSlice';
import {CONTROL_RADIUS, SCREEN_MARGIN} from '../styles/metrics';
import {Button} from './Button';
import {Text} from './Text';

interface Props {
    /** The kinds of write whose failure the screen shows itself. */
    ignoredKinds: WriteKind[];
}

function isShownInBanner({error, write}: WriteJob, ignoredKinds: WriteKind[]): boolean {
    return error !== null && getWriteDefinition(write).failureMessage !== null && !ignoredKinds.includes(write.kind);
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
                {getWriteDefinition(failedJob.write).failureMessage}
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
