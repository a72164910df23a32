import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useBlockTaps} from '../../components/TapGuard';
import {
    JOIN_ANSWER_REFUSAL_MESSAGES,
    type JoinAnswerResult,
    type PendingJoinRequest,
} from '../../entities/groupJoinRequest';
import {useOpenProfile} from '../../hooks/useOpenProfile';
import {useUnmountEffect} from '../../hooks/useUnmountEffect';
import {useAnswerJoinRequestMutation} from '../../store/groups/groupsApi';
import {buildDeclineConfirmation} from './confirmations';
import {useGroupRequest} from './useGroupRequest';

interface Props {
    request: PendingJoinRequest;
}

function getRefusalMessage({status}: JoinAnswerResult, isApproved: boolean): string | undefined {
    if (status === 'approved') {
        return isApproved ? undefined : "They've already joined. You can remove them from the list of members";
    }
    return status === 'declined' ? undefined : JOIN_ANSWER_REFUSAL_MESSAGES[status];
}

export function JoinRequestCard({request}: Props): ReactElement {
    const {group_id, user_id, display_name} = request;
    const openProfile = useOpenProfile();
    const {isPending, sendRequest} = useGroupRequest();
    const [sendAnswer, {originalArgs: lastAnswer}] = useAnswerJoinRequestMutation();
    // The next request's buttons move under the finger.
    useUnmountEffect(useBlockTaps());

    function answerRequest(isApproved: boolean): void {
        sendRequest(() => sendAnswer({group_id, user_id, is_approved: isApproved}), {
            confirmation: isApproved ? undefined : buildDeclineConfirmation(request),
            getRefusalMessage: result => getRefusalMessage(result, isApproved),
        });
    }

    return (
        <Card hasPadding={false}>
            <ListRow
                title={display_name}
                subtitle="See their profile"
                leading={<Avatar person={request} size={40} />}
                onPress={() => openProfile(user_id)}
            />
            <View style={styles.actions}>
                <ButtonRow>
                    <Button
                        label="Decline"
                        accessibilityLabel={`Decline ${display_name}`}
                        variant="secondary"
                        isLoading={isPending && lastAnswer?.is_approved === false}
                        onPress={() => answerRequest(false)}
                    />
                    <Button
                        label="Approve"
                        accessibilityLabel={`Approve ${display_name}`}
                        isLoading={isPending && lastAnswer?.is_approved}
                        onPress={() => answerRequest(true)}
                    />
                </ButtonRow>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    actions: {paddingHorizontal: 16, paddingBottom: 16},
});
