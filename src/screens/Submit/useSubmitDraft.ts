import {useState} from 'react';
import {Keyboard} from 'react-native';
import {type Visibility} from '../../entities/audience';
import {type Draft, type DraftErrors, isFirstShare, parseDraft} from '../../entities/draft';
import {MAX_TAG_COUNT} from '../../entities/tag';
import {commitTagInput} from '../../entities/tagInput';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {saveDraft} from '../../store/drafts/draftThunks';
import {selectReader} from '../../store/user/userSlice';

interface SubmitControl {
    /** Empty until the first attempt. */
    errors: DraftErrors;
    isSubmitted: boolean;
    /** Queues the draft with `visibility` and leaves the screen, unless that leaves a field invalid. */
    submitDraft: (visibility: Visibility | null) => Promise<void>;
}

export function useSubmitDraft(draft: Draft): SubmitControl {
    const dispatch = useAppDispatch();
    const {dialogs, router} = useDependencies();
    const closeScreen = useCloseScreen();
    const groupIds = useAppSelector(selectReader)?.group_ids ?? [];
    const [lastAttempt, setLastAttempt] = useState<'private' | 'shared' | null>(null);

    function confirmTagLoss(text: string, errorMessage: string): Promise<boolean> {
        return dialogs.requestConfirmation({
            title: 'Leave out a tag?',
            message: `“${text}” wasn't added. ${errorMessage}.`,
            confirmLabel: 'Leave it out',
            cancelLabel: 'Edit tags',
        });
    }

    async function submitDraft(visibility: Visibility | null): Promise<void> {
        setLastAttempt(visibility === 'private' ? 'private' : 'shared');
        const {content} = parseDraft({...draft, visibility}, groupIds);
        const {input, errorMessage} = commitTagInput(draft.tag_input, MAX_TAG_COUNT);
        if (content === null || (errorMessage !== null && !(await confirmTagLoss(input.text, errorMessage)))) {
            return;
        }
        Keyboard.dismiss();
        dispatch(saveDraft(draft, content));
        if (isFirstShare({...draft, visibility})) {
            router.openTab('Feed');
        } else if (draft.base === null) {
            router.openTab('ThisWeek');
        } else {
            closeScreen();
        }
    }

    const checkedDraft: Draft = lastAttempt === 'private' ? {...draft, visibility: 'private'} : draft;
    const isSubmitted = lastAttempt !== null;
    return {errors: isSubmitted ? parseDraft(checkedDraft, groupIds).errors : {}, isSubmitted, submitDraft};
}
