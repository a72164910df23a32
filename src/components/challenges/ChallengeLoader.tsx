import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {type Challenge} from '../../entities/challenge';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {challengeOpened, selectCachedChallenge} from '../../store/challenges/challengeCacheSlice';
import {selectIsChallengeStale} from '../../store/challenges/challengeSelectors';
import {loadChallenge} from '../../store/challenges/challengeThunks';
import {selectIsOnline} from '../../store/connection/connectionSlice';
import {ErrorState} from '../ErrorState';
import {ScrollScreen} from '../ScrollScreen';
import {ChallengeSkeleton} from './ChallengeSkeleton';

interface Props {
    challengeId: string;
    children: (challenge: Challenge) => ReactElement;
}

/** Renders `children` with the cached challenge at once, and loads the challenge when it is missing or outdated. */
export function ChallengeLoader({challengeId, children}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const challenge = useAppSelector(state => selectCachedChallenge(state, challengeId));
    const isStale = useAppSelector(state => selectIsChallengeStale(state, challengeId));
    const isOnline = useAppSelector(selectIsOnline);
    const [hasFailed, setHasFailed] = useState(false);

    const requestChallenge = useCallback(() => {
        setHasFailed(false);
        dispatch(loadChallenge(challengeId)).catch(() => setHasFailed(true));
    }, [dispatch, challengeId]);

    useEffect(() => {
        dispatch(challengeOpened(challengeId));
    }, [dispatch, challengeId]);

    useEffect(() => {
        if (isStale && isOnline) {
            requestChallenge();
        }
    }, [isStale, isOnline, requestChallenge]);

    if (challenge !== undefined) {
        return children(challenge);
    }
    if (hasFailed || !isOnline) {
        return (
            <ScrollScreen>
                <ErrorState subject="this recipe" onRetry={requestChallenge} />
            </ScrollScreen>
        );
    }
    return <ChallengeSkeleton />;
}
