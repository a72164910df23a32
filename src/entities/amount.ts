import {type Unit} from './challenge';
import {convertMeasure, isApproximate, type Measure, roundMeasure} from './measure';
import {type Units} from './profile';

interface Amount {
    quantity: number | null;
    unit: Unit | null;
    is_indivisible?: boolean;
}

interface DisplayedMeasure extends Measure {
    isApproximate: boolean;
}

const FRACTION_UNITS: Measure['unit'][] = ['tsp', 'tbsp', 'cup', 'piece', 'pinch'];
const PLURAL_UNIT_LABELS: Partial<Record<Measure['unit'], string>> = {cup: 'cups', pinch: 'pinches'};

/** Lets an editor write ⅓ as 0.33, and ⅔ as 0.66 or 0.67. */
const FRACTION_TOLERANCE = 0.007;
const FRACTIONS = [
    {value: 1 / 8, glyph: '⅛'},
    {value: 1 / 4, glyph: '¼'},
    {value: 1 / 3, glyph: '⅓'},
    {value: 3 / 8, glyph: '⅜'},
    {value: 1 / 2, glyph: '½'},
    {value: 5 / 8, glyph: '⅝'},
    {value: 2 / 3, glyph: '⅔'},
    {value: 3 / 4, glyph: '¾'},
    {value: 7 / 8, glyph: '⅞'},
];

/** A `quantity` that has no glyph stays a decimal. */
function formatFraction(quantity: number): string {
    const fraction = FRACTIONS.find(({value}) => Math.abs(value - (quantity % 1)) < FRACTION_TOLERANCE);
    return fraction === undefined ? String(quantity) : `${Math.floor(quantity) || ''}${fraction.glyph}`;
}

function formatMeasure({quantity, unit}: Measure): string {
    const quantityText = FRACTION_UNITS.includes(unit) ? formatFraction(quantity) : String(quantity);
    const unitLabel = quantity > 1 ? (PLURAL_UNIT_LABELS[unit] ?? unit) : unit;
    return unit === 'piece' ? quantityText : `${quantityText} ${unitLabel}`;
}

/** `scale` is the chosen servings divided by the challenge's. Returns null for an `amount` without a quantity. */
export function getDisplayedMeasure(amount: Amount, units: Units, scale: number): DisplayedMeasure | null {
    const {quantity, is_indivisible = false} = amount;
    const unit = amount.unit ?? 'piece';
    if (quantity === null) {
        return null;
    }
    if (scale === 1) {
        return {...convertMeasure(quantity, unit, units), isApproximate: false};
    }
    const measure = roundMeasure(quantity * scale, unit, units, is_indivisible);
    return {...measure, isApproximate: isApproximate(measure)};
}

/** Returns "1½ cups" or "about 2 tbsp", and an empty string for an `amount` without a quantity. */
export function formatAmount(amount: Amount, units: Units, scale = 1): string {
    const measure = getDisplayedMeasure(amount, units, scale);
    if (measure === null) {
        return '';
    }
    return measure.isApproximate ? `about ${formatMeasure(measure)}` : formatMeasure(measure);
}
