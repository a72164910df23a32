import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionRow} from '../../components/ActionRow';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListCard} from '../../components/ListCard';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {useBlockUser} from '../../hooks/useBlockUser';
import {useAppSelector} from '../../hooks/useStore';
import {selectBlockedUsers} from '../../store/moderation/moderationSlice';

export function BlockedUsersScreen(): ReactElement {
    const blockedUsers = useAppSelector(selectBlockedUsers);
    const {unblockUser} = useBlockUser();

    if (blockedUsers.length === 0) {
        return (
            <ScrollScreen>
                <EmptyState
                    icon="user-shield"
                    title="You haven't blocked anyone"
                    message="If you ever need to, open the menu on someone's post or profile. We won't tell them."
                />
            </ScrollScreen>
        );
    }
    return (
        <ScrollScreen>
            <Text color="mutedText">
                You don't see these people's posts, comments or notes, and they can't comment on or react to your posts.
            </Text>
            <ListCard>
                {blockedUsers.map(user => (
                    <View key={user.user_id} style={styles.row}>
                        <ActionRow
                            leading={<Avatar person={user} size={40} />}
                            action={
                                <Button
                                    label="Unblock"
                                    accessibilityLabel={`Unblock ${user.display_name}`}
                                    variant="text"
                                    onPress={() => unblockUser(user)}
                                    style={styles.button}
                                />
                            }>
                            <Text variant="bodyBold">{user.display_name}</Text>
                        </ActionRow>
                    </View>
                ))}
            </ListCard>
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    row: {paddingHorizontal: 16, paddingVertical: 8},
    // Cancels the button's padding, so that its label lines up with the name when it is below it.
    button: {marginHorizontal: -8},
});
