import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {type VisibleFeed} from '../../entities/feed';
import {useDependencies} from '../../hooks/useDependencies';
import {useOpenProfile} from '../../hooks/useOpenProfile';
import {type GroupEntry} from '../../store/groups/groupsSlice';
import {InviteCard} from './InviteCard';
import {MembersCard} from './MembersCard';
import {PendingNotice} from './PendingNotice';
import {useGroupActions} from './useGroupActions';
import {useGroupMenu} from './useGroupMenu';
import {useIsGroupOwner} from './useIsGroupOwner';

interface Props {
    entry: GroupEntry;
    /** Undefined until the group's submissions have loaded. */
    feed: VisibleFeed | undefined;
}

export function GroupHeader({entry, feed}: Props): ReactElement {
    const {group} = entry;
    const {router} = useDependencies();
    const openProfile = useOpenProfile();
    const isOwner = useIsGroupOwner(group);
    const actions = useGroupActions(group);
    const hasTags = group.tags.length > 0;
    useGroupMenu(group, actions);

    return (
        <View style={styles.header}>
            {actions.isPending && <PendingNotice />}
            <View style={styles.title}>
                <Text variant="title">{group.name}</Text>
                <ChipGroup>
                    {group.tags.map(tag => (
                        <Chip key={tag}>#{tag}</Chip>
                    ))}
                    {isOwner && (
                        <Button
                            label={hasTags ? 'Edit tags' : 'Add tags'}
                            variant="text"
                            onPress={() => router.push({name: 'Groups/Edit', groupId: group.id})}
                            style={styles.tagsButton}
                        />
                    )}
                </ChipGroup>
            </View>
            {isOwner ? (
                // A new key restarts the card's listener, which restores a code that a failed request has cleared.
                <InviteCard key={String(entry.invite_code === null)} entry={entry} />
            ) : (
                <ListCard>
                    <ListRow
                        title="You're a member"
                        onPress={() => openProfile(group.owner_id)}
                        subtitle={`To invite someone, ask ${group.owner_name} for the code`}
                    />
                    <Button label="Leave" variant="text" onPress={actions.leaveGroup} />
                </ListCard>
            )}
            <MembersCard entry={entry} feed={feed} />
            <Section title="Posts" />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {gap: 12},
    title: {gap: 4},
    // Cancels the button's padding, so that its label lines up with the name when it starts a row.
    tagsButton: {marginLeft: -8},
});
