import {type ReactElement} from 'react';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StreakCard} from '../../components/streak/StreakCard';
import {useAppDispatch} from '../../hooks/useStore';
import {refreshChallenges} from '../../store/challenges/challengeThunks';
import {CurrentChallenge} from './CurrentChallenge';
import {EarlierCooks} from './EarlierCooks';

export function ThisWeekScreen(): ReactElement {
    const dispatch = useAppDispatch();
    return (
        <ScrollScreen onRefresh={() => dispatch(refreshChallenges())}>
            <EarlierCooks />
            <CurrentChallenge />
            <StreakCard />
        </ScrollScreen>
    );
}
