import {type Group} from '../../entities/group';
import {type Submission} from '../../entities/submission';
import {type MenuAction} from '../../hooks/useActionMenu';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useProfile} from '../../hooks/useProfile';
import {useAppSelector} from '../../hooks/useStore';
import {useRemoveGroupSubmissionMutation} from '../../store/groups/groupsApi';
import {selectGroups} from '../../store/groups/groupsSlice';
import {buildSubmissionRemovalConfirmation} from './confirmations';
import {useGroupRequest} from './useGroupRequest';

/** Returns an action for each group of `submission` that the user owns. It takes the submission out of that group. */
export function useGroupRemovalActions(submission: Submission | undefined): MenuAction[] {
    const [profile] = useProfile();
    const groups = useAppSelector(selectGroups);
    const closeScreen = useCloseScreen();
    const {sendRequest} = useGroupRequest();
    const [sendRemoval] = useRemoveGroupSubmissionMutation();

    async function removeSubmission(group: Group, loadedSubmission: Submission): Promise<void> {
        const result = await sendRequest(() => sendRemoval({group_id: group.id, submission_id: loadedSubmission.id}), {
            confirmation: buildSubmissionRemovalConfirmation(group, loadedSubmission),
        });
        if (result !== undefined) {
            closeScreen();
        }
    }

    if (submission === undefined) {
        return [];
    }
    return groups
        .filter(({id, owner_id}) => owner_id === profile.id && submission.audience_ids.includes(id))
        .map(group => ({
            label: `Take out of ${group.name}`,
            isDestructive: true,
            onPress: () => removeSubmission(group, submission),
        }));
}
