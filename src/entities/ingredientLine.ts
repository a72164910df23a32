import {formatAmount, getDisplayedMeasure} from './amount';
import {type Challenge, type Ingredient, type Step} from './challenge';
import {type Units} from './profile';

/** An ingredient as it is displayed: scaled, converted and named in the right number. */
export interface IngredientLine extends Pick<Ingredient, 'id' | 'name' | 'note' | 'preparation'> {
    /** Empty for an ingredient without a quantity. */
    amount: string;
    /** The same amount in cups or spoons. Null in metric, without a `volume`, and when `amount` is in cups itself. */
    volume: string | null;
}

interface AmountOptions {
    servings: number;
    units: Units;
}

function getIngredientName(ingredient: Ingredient, units: Units, isSingular: boolean): string {
    const {name, singular_name, american_name, american_singular_name} = ingredient;
    if (units === 'imperial' && american_name !== null) {
        return isSingular ? (american_singular_name ?? american_name) : american_name;
    }
    return isSingular ? (singular_name ?? name) : name;
}

/** `shareQuantity` is the part of the ingredient's quantity to display, or null for all of it. */
function buildLine(
    challenge: Challenge,
    ingredient: Ingredient,
    shareQuantity: number | null,
    {servings, units}: AmountOptions,
): IngredientLine {
    const {id, note, preparation, quantity, volume} = ingredient;
    const scale = servings / challenge.servings;
    const shareRatio = shareQuantity === null || quantity === null ? 1 : shareQuantity / quantity;
    const amount = {...ingredient, quantity: shareQuantity ?? quantity};
    const measure = getDisplayedMeasure(amount, units, scale);
    const isVolumeShown = units === 'imperial' && volume !== null && measure?.unit !== 'cup';
    return {
        id,
        amount: formatAmount(amount, units, scale),
        volume: isVolumeShown ? formatAmount(volume, units, scale * shareRatio) : null,
        name: getIngredientName(ingredient, units, measure !== null && measure.quantity <= 1),
        note,
        preparation,
    };
}

export function getIngredientLines(challenge: Challenge, options: AmountOptions): IngredientLine[] {
    return challenge.ingredients.map(ingredient => buildLine(challenge, ingredient, null, options));
}

/** Returns the share of each ingredient that `step` uses. */
export function getStepIngredientLines(challenge: Challenge, step: Step, options: AmountOptions): IngredientLine[] {
    return step.step_ingredients.flatMap(({ingredient_id, quantity}) => {
        const ingredient = challenge.ingredients.find(({id}) => id === ingredient_id);
        return ingredient === undefined ? [] : buildLine(challenge, ingredient, quantity, options);
    });
}

/** Returns "500 g", or "18 oz (4 cups)" for a line that has a `volume`. */
export function formatLineAmount({amount, volume}: IngredientLine): string {
    return volume === null ? amount : `${amount} (${volume})`;
}

/** Returns "500 g flour", followed by those of `details` that are not null: "8 chicken thighs, bone in". */
export function formatIngredientLine(line: IngredientLine, details: (string | null)[] = []): string {
    const description = `${formatLineAmount(line)} ${line.name}`.trim();
    return [description, ...details.filter(detail => detail !== null)].join(', ');
}

export function formatShoppingList(title: string, servings: number, lines: IngredientLine[]): string {
    const items = lines.map(line => `• ${formatIngredientLine(line, [line.note])}`);
    return [`Shopping list: ${title} (serves ${servings})`, '', ...items].join('\n');
}
