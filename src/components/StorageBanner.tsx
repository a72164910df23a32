import {type ReactElement} from 'react';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {type RootState} from '../store/rootReducer';
import {selectStorageStatus, storageStatusChanged} from '../store/storageStatusSlice';
import {Notice} from './Notice';

/** The slices that hold the user's own work. The others are loaded again from the server, with no notice. */
const LOSS_MESSAGES: Record<string, string> = {
    writeQueue: "Changes that hadn't been sent may be missing.",
    drafts: 'Your drafts were lost.',
    textDrafts: "Text you hadn't sent was lost.",
    timers: 'Any timers need starting again.',
} satisfies Partial<Record<keyof RootState, string>>;

export function StorageBanner(): ReactElement | null {
    const dispatch = useAppDispatch();
    const {damagedSliceNames, hasUnsavedChanges} = useAppSelector(selectStorageStatus);
    const lossMessages = damagedSliceNames.flatMap(sliceName => LOSS_MESSAGES[sliceName] ?? []);

    if (lossMessages.length > 0) {
        return (
            <Notice
                title="Some saved data couldn't be read"
                message={lossMessages.join(' ')}
                actions={[{label: 'OK', onPress: () => dispatch(storageStatusChanged({damagedSliceNames: []}))}]}
            />
        );
    }
    if (hasUnsavedChanges) {
        return <Notice title="This phone can't save right now" message="Keep cooking, and leave the app open." />;
    }
    return null;
}
