import {type ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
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
                    <ListRow
                        key={user.user_id}
                        title={user.display_name}
                        leading={<Avatar person={user} size={40} />}
                        trailing={
                            <Button
                                label="Unblock"
                                accessibilityLabel={`Unblock ${user.display_name}`}
                                variant="text"
                                onPress={() => unblockUser(user)}
                            />
                        }
                    />
                ))}
            </ListCard>
        </ScrollScreen>
    );
}
