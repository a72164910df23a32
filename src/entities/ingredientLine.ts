import {formatAmount, roundToFraction} from './amount';
import {type Challenge, type Ingredient, type Step} from './challenge';
import {type Units} from './profile';

/** An ingredient as it is displayed: scaled, converted and named in the right number. */
export interface IngredientLine {
    id: string;
    /** Empty for an ingredient without a quantity. */
    amount: string;
    name: string;
    note: string | null;
}

export interface AmountOptions {
    servings: number;
    units: Units;
}

function buildLine(challenge: Challenge, ingredient: Ingredient, {servings, units}: AmountOptions): IngredientLine {
    const {id, name, singular_name, quantity, note} = ingredient;
    const scale = servings / challenge.servings;
    const isSingular = singular_name !== null && quantity !== null && roundToFraction(quantity * scale).value <= 1;
    return {id, amount: formatAmount(ingredient, units, scale), name: isSingular ? singular_name : name, note};
}

export function getIngredientLines(challenge: Challenge, options: AmountOptions): IngredientLine[] {
    return challenge.ingredients.map(ingredient => buildLine(challenge, ingredient, options));
}

/** Returns the share of each ingredient that `step` uses. */
export function getStepIngredientLines(challenge: Challenge, step: Step, options: AmountOptions): IngredientLine[] {
    return step.step_ingredients.flatMap(({ingredient_id, quantity}) => {
        const ingredient = challenge.ingredients.find(({id}) => id === ingredient_id);
        if (ingredient === undefined) {
            return [];
        }
        return buildLine(challenge, {...ingredient, quantity: quantity ?? ingredient.quantity}, options);
    });
}

/** Returns "500 g flour". */
export function formatIngredientLine({amount, name}: IngredientLine): string {
    return `${amount} ${name}`.trim();
}

export function formatShoppingList(title: string, servings: number, lines: IngredientLine[]): string {
    return [`${title} (serves ${servings})`, '', ...lines.map(line => `• ${formatIngredientLine(line)}`)].join('\n');
}
