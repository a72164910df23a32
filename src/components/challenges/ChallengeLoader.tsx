import {type ReactElement, useEffect} from 'react';
import {type Challenge} from '../../entities/challenge';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {challengeOpened, selectCachedChallenge} from '../../store/challenges/challengeCacheSlice';
import {useGetChallengeQuery} from '../../store/challenges/challengesApi';
import {selectIsChallengeStale} from '../../store/challenges/challengeSelectors';
import {ListSkeleton} from '../ListSkeleton';
import {QueryFallback} from '../QueryFallback';
import {ScrollScreen} from '../ScrollScreen';
import {Skeleton} from '../Skeleton';

interface Props {
    challengeId: string;
    children: (challenge: Challenge) => ReactElement;
}

/** Renders `children` with the cached challenge at once, and loads the challenge when it is missing or outdated. */
export function ChallengeLoader({challengeId, children}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const challenge = useAppSelector(state => selectCachedChallenge(state, challengeId));
    const isStale = useAppSelector(state => selectIsChallengeStale(state, challengeId));
    const {error, isFetching, refetch} = useGetChallengeQuery(challengeId, {
        skip: !isStale,
        refetchOnMountOrArgChange: true,
    });

    useEffect(() => {
        dispatch(challengeOpened(challengeId));
    }, [dispatch, challengeId]);

    if (challenge !== undefined) {
        return children(challenge);
    }
    const skeleton = (
        <>
            <Skeleton height={240} radius={20} />
            <Skeleton width="70%" height={28} />
            <Skeleton width="55%" height={16} />
            <ListSkeleton rowCount={5} />
        </>
    );
    return (
        <ScrollScreen>
            <QueryFallback query={{error, isFetching, refetch}} subject="this recipe" skeleton={skeleton} />
        </ScrollScreen>
    );
}
