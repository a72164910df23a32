import {type ReactElement, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {Button} from '../../components/Button';
import {hasToggleChange} from '../../entities/notificationPrefs';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectDraftCount} from '../../store/drafts/draftsSlice';
import {clearPushToken} from '../../store/notifications/clearPushToken';
import {type RootState} from '../../store/rootReducer';
import {selectJobs} from '../../store/writeQueue/writeQueueSlice';
import {buildSignOutConfirmation, type UnsentCounts} from './confirmations';

/** Omits a write of only the push token or the UTC offset, which is no change of the user's. */
function selectUnsentCounts(state: RootState): UnsentCounts {
    const jobs = selectJobs(state).filter(
        ({write}) => write.kind !== 'notification_prefs' || hasToggleChange(write.changes),
    );
    const postCount = jobs.filter(({write}) => write.kind === 'submission').length;
    return {postCount, draftCount: selectDraftCount(state) - postCount, changeCount: jobs.length - postCount};
}

export function SignOutButton(): ReactElement {
    const dispatch = useAppDispatch();
    const {dialogs, signOut} = useDependencies();
    const unsentCounts = useAppSelector(selectUnsentCounts, shallowEqual);
    const [isSigningOut, setIsSigningOut] = useState(false);

    async function confirmSignOut(): Promise<void> {
        if (await dialogs.requestConfirmation(buildSignOutConfirmation(unsentCounts))) {
            setIsSigningOut(true);
            await dispatch(clearPushToken());
            signOut();
        }
    }

    return <Button label="Sign out" variant="secondary" isLoading={isSigningOut} onPress={confirmSignOut} />;
}
