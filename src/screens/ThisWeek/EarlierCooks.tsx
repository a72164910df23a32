import {type ReactElement} from 'react';
import {useAppSelector} from '../../hooks/useStore';
import {selectCurrentChallenge} from '../../store/challenges/challengeSelectors';
import {selectActiveCooks} from '../../store/cooks/cooksSlice';
import {EarlierCookCard} from './EarlierCookCard';

/** The cooks in progress of past challenges. The current challenge's card shows its own. */
export function EarlierCooks(): ReactElement[] {
    const cooks = useAppSelector(selectActiveCooks);
    const currentChallenge = useAppSelector(selectCurrentChallenge);
    return cooks
        .filter(cook => cook.challenge_id !== currentChallenge?.id)
        .map(cook => <EarlierCookCard key={cook.id} cook={cook} />);
}
