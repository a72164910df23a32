import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ErrorMessage} from '../../components/ErrorMessage';
import {IconLabel} from '../../components/IconLabel';
import {useBlockTaps} from '../../components/TapGuard';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {type Group, isGroupFull} from '../../entities/group';
import {JOIN_REQUEST_REFUSAL_MESSAGES, type JoinRequest} from '../../entities/groupJoinRequest';
import {formatTags} from '../../entities/tag';
import {formatCount} from '../../entities/text';
import {useOpenProfile} from '../../hooks/useOpenProfile';
import {useRequestToJoinGroupMutation} from '../../store/groups/groupsApi';
import {PendingRequestStatus} from './PendingRequestStatus';
import {useGroupRequest} from './useGroupRequest';

interface Props {
    group: Group;
    /** Undefined when the user has not asked to join. */
    requestStatus: JoinRequest['status'] | undefined;
}

/** A search result for a group that the user is not in. */
export function FoundGroupCard({group, requestStatus}: Props): ReactElement {
    const openProfile = useOpenProfile();
    const blockTaps = useBlockTaps();
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const {isPending, sendRequest} = useGroupRequest(setErrorMessage);
    const [sendJoinRequest] = useRequestToJoinGroupMutation();

    function requestToJoin(): void {
        blockTaps();
        setErrorMessage(null);
        sendRequest(() => sendJoinRequest({group_id: group.id}), {
            getRefusalMessage: ({status}) =>
                status === 'pending' || status === 'already_member' ? undefined : JOIN_REQUEST_REFUSAL_MESSAGES[status],
        });
    }

    function renderAction(): ReactElement {
        if (requestStatus === 'pending') {
            return <PendingRequestStatus groupId={group.id} />;
        }
        if (requestStatus !== undefined || isGroupFull(group)) {
            const message = JOIN_REQUEST_REFUSAL_MESSAGES[requestStatus ?? 'group_full'];
            return <IconLabel icon="lock" color="mutedText" text={message} />;
        }
        return (
            <>
                {errorMessage !== null && <ErrorMessage text={errorMessage} />}
                <Button label="Ask to join" variant="secondary" isLoading={isPending} onPress={requestToJoin} />
            </>
        );
    }

    return (
        <Card>
            <View style={styles.row}>
                <Avatar person={{user_id: group.id, display_name: group.name, avatar_url: null}} size={48} />
                <View style={styles.labels}>
                    <Text variant="heading">{group.name}</Text>
                    <Touchable role="link" hitSlop={12} onPress={() => openProfile(group.owner_id)}>
                        <Text variant="caption" color="mutedText">
                            {formatCount(group.member_count, 'member')} · Run by{' '}
                            <Text variant="captionBold" color="primary">
                                {group.owner_name}
                            </Text>
                        </Text>
                    </Touchable>
                    <Text variant="caption" color="mutedText">
                        {formatTags(group.tags)}
                    </Text>
                </View>
            </View>
            {renderAction()}
        </Card>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 12},
    labels: {flex: 1, gap: 2},
});
