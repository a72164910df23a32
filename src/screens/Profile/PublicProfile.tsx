import {type ReactElement} from 'react';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {type Profile} from '../../entities/profile';
import {FollowedTags} from './FollowedTags';
import {ProfileHeader} from './ProfileHeader';
import {StreakStats} from './StreakStats';
import {SubmissionGrid} from './SubmissionGrid';

interface Props {
    profile: Profile;
    onRefresh: () => Promise<unknown>;
}

export function PublicProfile({profile, onRefresh}: Props): ReactElement {
    const emptyState = (
        <EmptyState
            icon="camera"
            title="No posts to see yet"
            message="What they share with everyone, or with a group you're both in, shows here."
        />
    );
    return (
        <SubmissionGrid authorId={profile.id} emptyState={emptyState} onRefresh={onRefresh}>
            <ProfileHeader profile={profile} />
            {profile.followed_tags.length > 0 && <FollowedTags tags={profile.followed_tags} />}
            <Card>
                <StreakStats streak={profile} />
            </Card>
        </SubmissionGrid>
    );
}
