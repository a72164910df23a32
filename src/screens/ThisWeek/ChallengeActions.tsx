import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {IconLabel} from '../../components/IconLabel';
import {formatCookProgress} from '../../entities/cook';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectCachedChallenge} from '../../store/challenges/challengeCacheSlice';
import {selectActiveCook} from '../../store/cooks/cooksSlice';

interface Props {
    challengeId: string;
}

export function ChallengeActions({challengeId}: Props): ReactElement {
    const {router} = useDependencies();
    const cook = useAppSelector(state => selectActiveCook(state, challengeId));
    const challenge = useAppSelector(state => selectCachedChallenge(state, challengeId));

    function openRecipe(): void {
        router.push({name: 'Recipe/Detail', challengeId});
    }

    if (cook === undefined) {
        return <Button label="Start cooking" onPress={openRecipe} />;
    }
    return (
        <>
            {challenge && <IconLabel icon="fire-burner" color="primary" text={formatCookProgress(cook, challenge)} />}
            <Button label="Resume cooking" onPress={() => router.push({name: 'CookMode/Steps', cookId: cook.id})} />
            <Button label="View recipe" variant="secondary" onPress={openRecipe} />
        </>
    );
}
