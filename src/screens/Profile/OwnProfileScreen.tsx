import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {ThisWeekButton} from '../../components/ThisWeekButton';
import {formatTechniqueNames} from '../../entities/technique';
import {formatCount} from '../../entities/text';
import {useDependencies} from '../../hooks/useDependencies';
import {useHistorySync} from '../../hooks/useHistorySync';
import {useProfile} from '../../hooks/useProfile';
import {useAppSelector} from '../../hooks/useStore';
import {useTopBar} from '../../hooks/useTopBar';
import {selectUnfinishedDraftCount} from '../../store/drafts/draftsSlice';
import {selectCookCount, selectIsHistoryComplete, selectPractisedTechniques} from '../../store/history/historySlice';
import {FollowedTags} from './FollowedTags';
import {OwnStatsCard} from './OwnStatsCard';
import {ProfileHeader} from './ProfileHeader';
import {SubmissionGrid} from './SubmissionGrid';

export function OwnProfileScreen(): ReactElement {
    const {router} = useDependencies();
    const [profile] = useProfile();
    const draftCount = useAppSelector(selectUnfinishedDraftCount);
    const hasCooked = Boolean(useAppSelector(selectCookCount));
    const techniques = useAppSelector(selectPractisedTechniques);
    const isHistoryComplete = useAppSelector(selectIsHistoryComplete);
    useTopBar({button: {icon: 'settings', label: 'Settings', onPress: () => router.push({name: 'Settings/Home'})}});
    const historyQuery = useHistorySync('cook_count');

    function openHistory(): void {
        router.push({name: 'Profile/History'});
    }

    const emptyState = (
        <EmptyState
            icon="camera"
            title="Your dishes go here"
            message="Every photo that you post or save joins this grid.">
            {hasCooked ? (
                <Button label="Post a past cook" variant="secondary" onPress={openHistory} />
            ) : (
                <ThisWeekButton />
            )}
        </EmptyState>
    );

    return (
        <SubmissionGrid authorId={profile.id} emptyState={emptyState} onRefresh={historyQuery.refetch}>
            <ProfileHeader profile={profile} />
            <FollowedTags tags={profile.followed_tags}>
                <Chip icon="pen" onPress={() => router.push({name: 'Profile/FollowedTags'})}>
                    {profile.followed_tags.length === 0 ? 'Follow some tags' : 'Edit tags'}
                </Chip>
            </FollowedTags>
            <OwnStatsCard />
            <ListCard>
                <ListRow
                    title="Techniques practised"
                    subtitle={techniques.length > 0 ? formatTechniqueNames(techniques, isHistoryComplete) : undefined}
                    leading={<IconTile icon="graduation-cap" />}
                    onPress={() => router.push({name: 'Profile/Techniques'})}
                />
                <ListRow
                    title="Cooking history"
                    subtitle={draftCount > 0 ? `${formatCount(draftCount, 'draft')} to finish` : undefined}
                    leading={<IconTile icon="clock-rotate-left" />}
                    onPress={openHistory}
                />
                <ListRow
                    title="Find people by tag"
                    leading={<IconTile icon="magnifying-glass" />}
                    onPress={() => router.push({name: 'Profile/PeopleSearch'})}
                />
            </ListCard>
        </SubmissionGrid>
    );
}
