import {type ReactElement, useState} from 'react';
import {ChallengeLoader} from '../../components/challenges/ChallengeLoader';
import {useAppSelector} from '../../hooks/useStore';
import {selectCookById, selectCookEnding} from '../../store/cooks/cooksSlice';
import {NewPostForm} from '../Submit/NewPostForm';
import {CookSteps} from './CookSteps';
import {EndedCook} from './EndedCook';
import {FinishHeader} from './FinishHeader';

interface Props {
    cookId: string;
}

export function CookModeScreen({cookId}: Props): ReactElement {
    const cook = useAppSelector(state => selectCookById(state, cookId));
    const ending = useAppSelector(state => selectCookEnding(state, cookId));
    // An old timer notification can name a cook that has ended.
    const [wasCompletedEarlier] = useState(cook?.status === 'completed');

    if (cook === undefined || ending !== null || wasCompletedEarlier) {
        return <EndedCook cook={cook} ending={ending ?? 'ended'} />;
    }
    return (
        <ChallengeLoader challengeId={cook.challenge_id}>
            {challenge =>
                cook.status === 'completed' ? (
                    <NewPostForm cookId={cook.id} challenge={challenge} header={<FinishHeader />} />
                ) : (
                    <CookSteps cook={cook} challenge={challenge} />
                )
            }
        </ChallengeLoader>
    );
}
