import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ActionRow} from '../../components/ActionRow';
import {AvatarStack} from '../../components/AvatarStack';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useDependencies} from '../../hooks/useDependencies';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {getPendingJoinRequests} from '../../store/groups/groupsApi';

interface Props {
    groupId: string;
}

/** The text after the first requester's name, by the number of further requests. No more than these are read. */
const SUFFIXES = ['asks to join', 'and one other ask to join', 'and others ask to join'];

/** Tells the owner that requests are pending. */
export function JoinRequestNotice({groupId}: Props): ReactElement | null {
    const {router} = useDependencies();
    const {currentData: requests = []} = useLiveQuery(getPendingJoinRequests, {groupId, maxCount: SUFFIXES.length});
    const [firstRequest] = requests;

    if (firstRequest === undefined) {
        return null;
    }
    const actionLabel = (
        <Text variant="captionBold" color="primary">
            Review
        </Text>
    );
    return (
        <Touchable onPress={() => router.push({name: 'Groups/JoinRequests', groupId})}>
            <Card style={styles.card}>
                <ActionRow leading={<AvatarStack people={requests} />} action={actionLabel}>
                    <Text>
                        <Text variant="bodyBold">{firstRequest.display_name}</Text> {SUFFIXES[requests.length - 1]}
                    </Text>
                </ActionRow>
            </Card>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {paddingVertical: 8},
});
