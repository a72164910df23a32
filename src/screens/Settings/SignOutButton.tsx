import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {formatCount} from '../../entities/text';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppDispatch} from '../../hooks/useStore';
import {selectDraftJob, selectDrafts} from '../../store/drafts/draftsSlice';
import {clearPushToken} from '../../store/notifications/clearPushToken';
import {textDraftsSlice} from '../../store/textDrafts/textDraftsSlice';
import {type AppThunk} from '../../store/types';
import {describeUnsentWrites} from '../../store/writeQueue/writeDescriptions';
import {buildSignOutConfirmation} from './confirmations';

/** Returns the user's words for everything that exists only on this phone. */
function listLosses(): AppThunk<string[]> {
    return (_dispatch, getState) => {
        const state = getState();
        const draftCount = selectDrafts(state).filter(draft => !selectDraftJob(state, draft.cook_id)).length;
        const hasTypedText = Object.values(textDraftsSlice.selectSlice(state)).some(text => text.trim() !== '');
        return [
            ...describeUnsentWrites(state),
            ...(draftCount > 0 ? [`${formatCount(draftCount, 'draft')} you haven't posted`] : []),
            ...(hasTypedText ? ["Text you typed but haven't sent"] : []),
        ];
    };
}

export function SignOutButton(): ReactElement {
    const dispatch = useAppDispatch();
    const {dialogs, signOut} = useDependencies();
    const [isSigningOut, setIsSigningOut] = useState(false);

    async function confirmSignOut(): Promise<void> {
        if (await dialogs.requestConfirmation(buildSignOutConfirmation(dispatch(listLosses())))) {
            setIsSigningOut(true);
            await dispatch(clearPushToken());
            signOut();
        }
    }

    return <Button label="Sign out" variant="secondary" isLoading={isSigningOut} onPress={confirmSignOut} />;
}
