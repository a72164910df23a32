import {type ReactElement, useState} from 'react';
import {PresenceSheet} from '../../components/presence/PresenceSheet';
import {usePresence} from '../../components/presence/usePresence';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StreakCard} from '../../components/streak/StreakCard';
import {DraftList} from '../../components/submissions/DraftList';
import {useActivityButton} from '../../hooks/useActivityButton';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {refreshChallenges} from '../../store/challenges/challengesApi';
import {selectCurrentChallenge, selectHasNoChallenge} from '../../store/challenges/challengeSelectors';
import {selectIsOnline} from '../../store/connection/connectionSlice';
import {ChallengeFeedPreview} from './ChallengeFeedPreview';
import {CookingNowCard} from './CookingNowCard';
import {CookTimeList} from './CookTimeList';
import {CurrentChallenge} from './CurrentChallenge';
import {EarlierCooks} from './EarlierCooks';

export function ThisWeekScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const challenge = useAppSelector(selectCurrentChallenge);
    const hasNoChallenge = useAppSelector(selectHasNoChallenge);
    const isOnline = useAppSelector(selectIsOnline);
    const {currentData: presence, error} = usePresence(challenge?.id, null);
    const [isPresenceOpen, setIsPresenceOpen] = useState(false);

    useActivityButton();

    return (
        <>
            <ScrollScreen onRefresh={() => dispatch(refreshChallenges())}>
                <DraftList />
                <EarlierCooks />
                <CurrentChallenge />
                <CookTimeList />
                {challenge !== undefined && isOnline && error === undefined && (
                    <CookingNowCard summary={presence} onPress={() => setIsPresenceOpen(true)} />
                )}
                {/* It arrives late, so it sits below every control that it would otherwise move. */}
                {challenge !== undefined && <ChallengeFeedPreview challengeId={challenge.id} />}
                {!hasNoChallenge && <StreakCard />}
            </ScrollScreen>
            {isPresenceOpen && <PresenceSheet summary={presence} onClose={() => setIsPresenceOpen(false)} />}
        </>
    );
}
