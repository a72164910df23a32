import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ActionRow} from '../../components/ActionRow';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {formatInviteCode} from '../../entities/inviteCode';
import {type GroupEntry} from '../../store/groups/groupsSlice';
import {InviteButton} from './InviteButton';
import {useInviteQuery} from './useInviteQuery';

interface Props {
    entry: GroupEntry;
}

export function InviteCard({entry}: Props): ReactElement {
    const {group, invite_code: inviteCode} = entry;
    useInviteQuery(entry);
    return (
        <Card style={styles.card}>
            <ActionRow action={<InviteButton groupId={group.id} />}>
                <Text variant="caption" color="mutedText">
                    {group.member_count === 1 ? 'Just you so far. Share the code!' : 'Invite code'}
                </Text>
                <Text aria-hidden={inviteCode === null} style={styles.code}>
                    {inviteCode === null ? '•••• ••••' : formatInviteCode(inviteCode)}
                </Text>
            </ActionRow>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {paddingVertical: 8, paddingRight: 8},
    code: {fontSize: 19, lineHeight: 26, fontWeight: '600', letterSpacing: 1.5},
});
