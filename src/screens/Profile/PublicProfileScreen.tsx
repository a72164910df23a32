import {type ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {QueryFallback} from '../../components/QueryFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useAppSelector} from '../../hooks/useStore';
import {selectBlockedUsers} from '../../store/moderation/moderationSlice';
import {useGetProfileQuery} from '../../store/people/peopleApi';
import {BlockedProfile} from './BlockedProfile';
import {ProfileSkeleton} from './ProfileSkeleton';
import {PublicProfile} from './PublicProfile';
import {useProfileMenu} from './useProfileMenu';

interface Props {
    userId: string;
}

export function PublicProfileScreen({userId}: Props): ReactElement {
    const blockedUser = useAppSelector(selectBlockedUsers).find(({user_id}) => user_id === userId);
    const query = useGetProfileQuery(userId, {refetchOnMountOrArgChange: true});
    const profile = query.data;
    useProfileMenu(blockedUser === undefined && profile ? profile : null);

    if (blockedUser !== undefined) {
        return <BlockedProfile person={blockedUser} />;
    }
    if (profile) {
        return <PublicProfile profile={profile} onRefresh={query.refetch} />;
    }
    return (
        <ScrollScreen>
            <QueryFallback query={query} subject="this profile" skeleton={<ProfileSkeleton />}>
                <EmptyState
                    icon="user-slash"
                    title="This person isn't here"
                    message="Their account has been deleted or suspended."
                />
            </QueryFallback>
        </ScrollScreen>
    );
}
