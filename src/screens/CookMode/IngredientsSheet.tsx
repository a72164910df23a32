import {type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {IngredientChecklist} from '../../components/challenges/IngredientChecklist';
import {Sheet} from '../../components/Sheet';
import {UnitsToggle} from '../../components/UnitsToggle';
import {type Challenge} from '../../entities/challenge';
import {getIngredientLines} from '../../entities/ingredientLine';
import {useProfile} from '../../hooks/useProfile';

interface Props {
    challenge: Challenge;
    servings: number;
    onClose: () => void;
}

export function IngredientsSheet({challenge, servings, onClose}: Props): ReactElement {
    const [profile, updateProfile] = useProfile();
    const lines = getIngredientLines(challenge, {servings, units: profile.units});
    return (
        <Sheet title={`Ingredients for ${servings}`} onClose={onClose}>
            <UnitsToggle units={profile.units} onChange={units => updateProfile({units})} />
            <ScrollView>
                <IngredientChecklist challengeId={challenge.id} lines={lines} />
            </ScrollView>
        </Sheet>
    );
}
