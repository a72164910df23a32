import {type ReactElement} from 'react';
import {type IngredientLine} from '../../entities/ingredientLine';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {ingredientToggled, selectCheckedIngredientIds} from '../../store/challenges/challengeSettingsSlice';
import {ListCard} from '../ListCard';
import {IngredientRow} from './IngredientRow';

interface Props {
    challengeId: string;
    lines: IngredientLine[];
}

export function IngredientChecklist({challengeId, lines}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const checkedIds = useAppSelector(state => selectCheckedIngredientIds(state, challengeId));
    return (
        <ListCard>
            {lines.map(line => (
                <IngredientRow
                    key={line.id}
                    line={line}
                    isChecked={checkedIds.includes(line.id)}
                    onToggle={() => dispatch(ingredientToggled({challengeId, ingredientId: line.id}))}
                />
            ))}
        </ListCard>
    );
}
