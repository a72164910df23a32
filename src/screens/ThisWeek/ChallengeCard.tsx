import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {type ChallengeSummary} from '../../entities/challenge';
import {formatCookProgress} from '../../entities/cook';
import {compareCompletedCooks} from '../../entities/history';
import {formatWeekDate} from '../../entities/week';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectCachedChallenge} from '../../store/challenges/challengeCacheSlice';
import {selectActiveCook, selectCompletedCooks} from '../../store/cooks/cooksSlice';
import {ChallengeCardLayout} from './ChallengeCardLayout';
import {CookedChallengeCard} from './CookedChallengeCard';

interface Props {
    challenge: ChallengeSummary;
}

/** The challenge as cooking, cooked or not started. A cook in progress takes precedence over a completed one. */
export function ChallengeCard({challenge}: Props): ReactElement {
    const {router} = useDependencies();
    const cachedChallenge = useAppSelector(state => selectCachedChallenge(state, challenge.id));
    const activeCook = useAppSelector(state => selectActiveCook(state, challenge.id));
    const [completedCook] = useAppSelector(selectCompletedCooks)
        .filter(cook => cook.challenge_id === challenge.id)
        .sort(compareCompletedCooks);

    function openChallenge(): void {
        router.push({name: 'Recipe/Detail', challengeId: challenge.id});
    }

    if (activeCook !== undefined) {
        const progressText = cachedChallenge ? formatCookProgress(activeCook, cachedChallenge) : 'Still cooking';
        return (
            <ChallengeCardLayout
                challenge={challenge}
                badge={{icon: 'fire-burner', text: progressText, color: 'primary'}}
                subtitle={challenge.summary}>
                <Button
                    label="Resume cooking"
                    onPress={() => router.push({name: 'CookMode/Steps', cookId: activeCook.id})}
                />
                <Button label="View recipe" variant="secondary" onPress={openChallenge} />
            </ChallengeCardLayout>
        );
    }
    if (completedCook !== undefined) {
        return <CookedChallengeCard challenge={challenge} cook={completedCook} onCookAgain={openChallenge} />;
    }
    return (
        <ChallengeCardLayout
            challenge={challenge}
            badge={{icon: 'calendar-day', text: `Week of ${formatWeekDate(challenge.week_date)}`, color: 'text'}}
            subtitle={challenge.summary}>
            <Button label="Start cooking" onPress={openChallenge} />
        </ChallengeCardLayout>
    );
}
