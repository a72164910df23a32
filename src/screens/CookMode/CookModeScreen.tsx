import {type ReactElement, useEffect, useState} from 'react';
import {ChallengeLoader} from '../../components/challenges/ChallengeLoader';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {confirmStop} from '../../store/cooks/cookConfirmations';
import {selectCookById, selectCookEnding} from '../../store/cooks/cooksSlice';
import {resumeInactiveCook} from '../../store/cooks/cookThunks';
import {CookSteps} from './CookSteps';
import {EndedCook} from './EndedCook';
import {FinishedCook} from './FinishedCook';

interface Props {
    cookId: string;
}

export function CookModeScreen({cookId}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const closeScreen = useCloseScreen();
    const cook = useAppSelector(state => selectCookById(state, cookId));
    const ending = useAppSelector(state => selectCookEnding(state, cookId));
    // An old timer notification can name a cook that has ended.
    const [wasCompletedEarlier] = useState(cook?.status === 'completed');

    useEffect(() => dispatch(resumeInactiveCook(cookId)), [dispatch, cookId]);

    async function requestStop(): Promise<void> {
        if (await dispatch(confirmStop(cookId))) {
            closeScreen();
        }
    }

    if (cook === undefined || ending !== null || wasCompletedEarlier) {
        return <EndedCook cook={cook} ending={ending ?? 'ended'} />;
    }
    return (
        <ChallengeLoader challengeId={cook.challenge_id}>
            {challenge =>
                cook.status === 'completed' ? (
                    <FinishedCook cookId={cook.id} challenge={challenge} />
                ) : (
                    <CookSteps cook={cook} challenge={challenge} onStop={requestStop} />
                )
            }
        </ChallengeLoader>
    );
}
