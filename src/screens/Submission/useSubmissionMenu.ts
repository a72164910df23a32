import {type Author} from '../../entities/profile';
import {type Submission} from '../../entities/submission';
import {type MenuAction, useActionMenu} from '../../hooks/useActionMenu';
import {useBlockUser} from '../../hooks/useBlockUser';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useDependencies} from '../../hooks/useDependencies';
import {useProfile} from '../../hooks/useProfile';
import {useAppDispatch} from '../../hooks/useStore';
import {useTopBar} from '../../hooks/useTopBar';
import {enqueueSubmissionDeletion} from '../../store/drafts/draftThunks';
import {useGroupRemovalActions} from '../Groups/useGroupRemovalActions';

/** Offers Edit and Delete to the author, and Report and Block to everyone else. A group's owner can also remove it. */
export function useSubmissionMenu(submission: Submission | undefined): void {
    const dispatch = useAppDispatch();
    const {dialogs, router} = useDependencies();
    const [profile] = useProfile();
    const closeScreen = useCloseScreen();
    const showMenu = useActionMenu();
    const {blockUser} = useBlockUser();
    const groupRemovalActions = useGroupRemovalActions(submission);

    async function confirmDeletion(ownSubmission: Submission): Promise<void> {
        const isConfirmed = await dialogs.requestConfirmation({
            title: 'Delete this post?',
            message: 'Its photos, reactions and comments go with it. The cook still counts towards your streak.',
            confirmLabel: 'Delete',
            cancelLabel: 'Keep',
            isDestructive: true,
        });
        if (isConfirmed) {
            closeScreen();
            dispatch(enqueueSubmissionDeletion(ownSubmission));
        }
    }

    async function blockAuthor(author: Author): Promise<void> {
        if (await blockUser(author)) {
            closeScreen();
        }
    }

    function listActions(loadedSubmission: Submission): MenuAction[] {
        const {id: submissionId, user_id, display_name} = loadedSubmission;
        if (user_id === profile.id) {
            return [
                {label: 'Edit post', onPress: () => router.push({name: 'Submit/Edit', submissionId})},
                {label: 'Delete post', isDestructive: true, onPress: () => confirmDeletion(loadedSubmission)},
            ];
        }
        return [
            ...groupRemovalActions,
            {
                label: 'Report post',
                onPress: () =>
                    router.push({name: 'Report/Form', target: {submission_id: submissionId}, author: loadedSubmission}),
            },
            {label: `Block ${display_name}`, isDestructive: true, onPress: () => blockAuthor(loadedSubmission)},
        ];
    }

    useTopBar({
        button: submission && {icon: 'more', label: 'Post options', onPress: () => showMenu(listActions(submission))},
    });
}
