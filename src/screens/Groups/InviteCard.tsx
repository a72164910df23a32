import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {formatInvitation} from '../../entities/inviteCode';
import {useDependencies} from '../../hooks/useDependencies';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsOnline} from '../../store/connection/connectionSlice';
import {getGroupInvite} from '../../store/groups/groupsApi';
import {type GroupEntry} from '../../store/groups/groupsSlice';
import {CopyableInviteCode} from './CopyableInviteCode';
import {useGroupActions} from './useGroupActions';

interface Props {
    entry: GroupEntry;
}

export function InviteCard({entry: {group, invite_code: inviteCode}}: Props): ReactElement {
    const {config, sharing} = useDependencies();
    const isOnline = useAppSelector(selectIsOnline);
    const {isPending, regenerateInviteCode} = useGroupActions(group);
    const invite = useLiveQuery(getGroupInvite, group.id);

    function shareInvitation(): void {
        if (inviteCode !== null) {
            sharing.shareText(
                formatInvitation({groupName: group.name, inviteCode, invitationUrl: config.invitationUrl}),
            );
        }
    }

    function renderCode(): ReactElement {
        if (inviteCode !== null) {
            return <CopyableInviteCode key={inviteCode} inviteCode={inviteCode} />;
        }
        if (!isOnline) {
            return <Text style={styles.centeredText}>Go online to see the code</Text>;
        }
        if (invite.error !== undefined) {
            return <Button label="The code didn't load. Retry" variant="text" onPress={invite.refetch} />;
        }
        return <Skeleton height={62} />;
    }

    return (
        <Card>
            <View style={styles.caption}>
                <Icon name="lock" size={13} color="mutedText" />
                <Text variant="caption" color="mutedText" style={styles.centeredText}>
                    Invite code · only you can see this
                </Text>
            </View>
            {renderCode()}
            <ButtonRow>
                <Button
                    label="Share"
                    icon="arrow-up-from-bracket"
                    isDisabled={inviteCode === null || isPending}
                    onPress={shareInvitation}
                />
                <Button label="Regenerate" variant="secondary" isLoading={isPending} onPress={regenerateInviteCode} />
            </ButtonRow>
        </Card>
    );
}

const styles = StyleSheet.create({
    caption: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, marginBottom: -4},
    centeredText: {flexShrink: 1, textAlign: 'center'},
});
