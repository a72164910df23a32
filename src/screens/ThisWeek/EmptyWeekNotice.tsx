import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Picture} from '../../components/Picture';
import {useDependencies} from '../../hooks/useDependencies';
import {useHistorySync} from '../../hooks/useHistorySync';
import {useAppSelector} from '../../hooks/useStore';
import {selectVisibleChallenges} from '../../store/challenges/challengeSelectors';
import {selectActiveCooks} from '../../store/cooks/cooksSlice';
import {selectCookedChallengeIds} from '../../store/history/historySlice';

/** Says that the week has no new challenge, and offers an uncooked one instead. */
export function EmptyWeekNotice(): ReactElement {
    const {router} = useDependencies();
    const challenges = useAppSelector(selectVisibleChallenges);
    const cookedIds = useAppSelector(selectCookedChallengeIds);
    const activeCooks = useAppSelector(selectActiveCooks);
    useHistorySync('cooked_challenges');
    const uncookedChallenges = challenges.filter(({id}) => !cookedIds.has(id));
    // The latest challenge and each cook in progress have their own cards on this screen.
    const displayedIds = [challenges[0]?.id, ...activeCooks.map(cook => cook.challenge_id)];
    const suggestion = uncookedChallenges.find(({id}) => !displayedIds.includes(id)) ?? uncookedChallenges[0];

    return (
        <ListCard>
            <ListRow
                title="No new challenge this week"
                subtitle={
                    suggestion ? 'Any dish counts for your streak' : "You've cooked them all. Repeat a favourite."
                }
                leading={<IconTile icon="calendar-day" />}
            />
            {suggestion && (
                <ListRow
                    title={suggestion.title}
                    subtitle="You haven't cooked this one yet"
                    leading={<Picture url={suggestion.hero_image_url} style={styles.picture} />}
                    onPress={() => router.push({name: 'Recipe/Detail', challengeId: suggestion.id})}
                />
            )}
        </ListCard>
    );
}

const styles = StyleSheet.create({
    picture: {width: 40, height: 40, borderRadius: 12},
});
