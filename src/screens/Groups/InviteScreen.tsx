import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {QueryFallback} from '../../components/QueryFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {buildInvitationLink, formatInvitation} from '../../entities/inviteCode';
import {useDependencies} from '../../hooks/useDependencies';
import {type GroupEntry} from '../../store/groups/groupsSlice';
import {CARD_RADIUS} from '../../styles/metrics';
import {CopyableInviteCode} from './CopyableInviteCode';
import {GroupLoader} from './GroupLoader';
import {QrCode} from './QrCode';
import {useGroupActions} from './useGroupActions';
import {useInviteQuery} from './useInviteQuery';

interface Props {
    groupId: string;
}

export function InviteScreen({groupId}: Props): ReactElement {
    return (
        <GroupLoader groupId={groupId} isOwnerOnly>
            {entry => <InviteDetails entry={entry} />}
        </GroupLoader>
    );
}

interface InviteDetailsProps {
    entry: GroupEntry;
}

function InviteDetails({entry}: InviteDetailsProps): ReactElement {
    const {group, invite_code: inviteCode} = entry;
    const {config, sharing} = useDependencies();
    const {invitationUrl} = config;
    const {isPending, regenerateInviteCode} = useGroupActions(group);
    const query = useInviteQuery(entry);

    function shareInvitation(): void {
        if (inviteCode !== null) {
            sharing.shareText(formatInvitation({groupName: group.name, inviteCode, invitationUrl}));
        }
    }

    const footer = (
        <Button
            label="Share the invitation"
            icon="arrow-up-from-bracket"
            isDisabled={inviteCode === null || isPending}
            onPress={shareInvitation}
        />
    );

    return (
        <ScrollScreen footer={footer}>
            <View style={styles.heading}>
                <Text variant="title" maxFontSizeMultiplier={1.3} style={styles.centeredText}>
                    {group.name}
                </Text>
                <Text color="mutedText" style={styles.centeredText}>
                    Anyone with this code can join.
                </Text>
            </View>
            {inviteCode === null ? (
                <QueryFallback
                    query={query}
                    subject="the code"
                    skeleton={<Skeleton height={360} radius={CARD_RADIUS} />}
                />
            ) : (
                <Card>
                    <QrCode
                        text={buildInvitationLink(invitationUrl, inviteCode)}
                        accessibilityLabel="QR code of the invitation"
                    />
                    <Text variant="caption" color="mutedText" style={styles.centeredText}>
                        Point a phone's camera here, or type the code
                    </Text>
                    <CopyableInviteCode key={inviteCode} inviteCode={inviteCode} />
                </Card>
            )}
            <Button label="Regenerate" variant="secondary" isLoading={isPending} onPress={regenerateInviteCode} />
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    heading: {gap: 4},
    centeredText: {textAlign: 'center'},
});
