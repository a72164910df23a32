import {type ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {formatClockHour} from '../../entities/timeText';
import {formatWeekDate, RELEASE_HOUR} from '../../entities/week';
import {useIs24HourClock} from '../../hooks/useIs24HourClock';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {refreshChallenges, selectCanLoadChallenges} from '../../store/challenges/challengesApi';
import {
    selectCurrentChallenge,
    selectIsChallengeDue,
    selectIsWeekEmpty,
    selectNextChallengeWeekDate,
} from '../../store/challenges/challengeSelectors';
import {selectHasChallengeList} from '../../store/challenges/challengesSlice';
import {ChallengeCard} from './ChallengeCard';
import {ChallengeCardSkeleton} from './ChallengeCardSkeleton';
import {DueChallengeNotice} from './DueChallengeNotice';
import {EmptyWeekNotice} from './EmptyWeekNotice';

/** The week's challenge, or the reason why there is none to show. */
export function CurrentChallenge(): ReactElement {
    const dispatch = useAppDispatch();
    const challenge = useAppSelector(selectCurrentChallenge);
    const hasList = useAppSelector(selectHasChallengeList);
    const isChallengeDue = useAppSelector(selectIsChallengeDue);
    const isWeekEmpty = useAppSelector(selectIsWeekEmpty);
    const nextWeekDate = useAppSelector(selectNextChallengeWeekDate);
    const canLoad = useAppSelector(selectCanLoadChallenges);
    const releaseTime = formatClockHour(RELEASE_HOUR, useIs24HourClock());

    function retryRefresh(): void {
        dispatch(refreshChallenges());
    }

    if (challenge !== undefined) {
        return (
            <>
                {isChallengeDue && !canLoad && <DueChallengeNotice onRetry={retryRefresh} />}
                {isWeekEmpty && <EmptyWeekNotice />}
                <ChallengeCard challenge={challenge} />
            </>
        );
    }
    if (!canLoad && (isChallengeDue || !hasList)) {
        return <ErrorState subject="this week's challenge" onRetry={retryRefresh} />;
    }
    if (!hasList) {
        return <ChallengeCardSkeleton />;
    }
    const dateText = nextWeekDate === undefined ? '' : ` on ${formatWeekDate(nextWeekDate)}`;
    return (
        <EmptyState
            icon="calendar-day"
            title="First challenge arrives Saturday morning"
            message={`Come back at ${releaseTime}${dateText} for a new recipe, and bring your appetite.`}
        />
    );
}
