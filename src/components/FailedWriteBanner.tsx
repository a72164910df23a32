import {type ReactElement} from 'react';
import {useDependencies} from '../hooks/useDependencies';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {type Route} from '../navigation/routes';
import {getWriteDefinition} from '../store/writeQueue/writeDefinitions';
import {describeRefusal} from '../store/writeQueue/writeDescriptions';
import {selectJobs, writeDiscarded, type WriteJob, writeRetried} from '../store/writeQueue/writeQueueSlice';
import {Notice} from './Notice';

interface Props {
    route: Route;
}

/** Returns null for a job that has no banner on the screen of `route`. */
function getBannerTitle({error, write}: WriteJob, route: Route): string | null {
    const {failureMessage, isShownInline} = getWriteDefinition(write);
    return error === null || isShownInline?.(write, error, route) ? null : failureMessage;
}

/** Says why the server refused the oldest failed write, and offers Retry only if that can succeed. */
export function FailedWriteBanner({route}: Props): ReactElement | null {
    const dispatch = useAppDispatch();
    const {dialogs} = useDependencies();
    const failedJob = useAppSelector(state => selectJobs(state).find(job => getBannerTitle(job, route) !== null));
    const title = failedJob && getBannerTitle(failedJob, route);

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

    if (!title || !failedJob.error) {
        return null;
    }
    const {reason, canRetry} = describeRefusal(failedJob.write, failedJob.error);
    const discardAction = {label: 'Discard', onPress: () => discardJob(failedJob)};
    const retryAction = {label: 'Retry', onPress: () => dispatch(writeRetried(failedJob.id))};
    return (
        <Notice title={title} message={reason} actions={canRetry ? [discardAction, retryAction] : [discardAction]} />
    );
}
