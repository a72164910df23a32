import {type Unit} from './challenge';
import {type Units} from './profile';

export interface Amount {
    quantity: number | null;
    unit: Unit | null;
}

const IMPERIAL_CONVERSIONS = {
    g: {factor: 0.035274, label: 'oz'},
    kg: {factor: 2.2046, label: 'lb'},
    ml: {factor: 0.033814, label: 'fl oz'},
};
const CUPS_PER_LITRE = 4.2268;

const SMALLEST_FRACTION = 1 / 8;
const FRACTIONS = [
    {value: 0, glyph: ''},
    {value: 1 / 8, glyph: '⅛'},
    {value: 1 / 4, glyph: '¼'},
    {value: 1 / 3, glyph: '⅓'},
    {value: 3 / 8, glyph: '⅜'},
    {value: 1 / 2, glyph: '½'},
    {value: 5 / 8, glyph: '⅝'},
    {value: 2 / 3, glyph: '⅔'},
    {value: 3 / 4, glyph: '¾'},
    {value: 7 / 8, glyph: '⅞'},
    {value: 1, glyph: ''},
];

function roundToPrecision(quantity: number, significantDigitCount: number): number {
    return Number(quantity.toPrecision(significantDigitCount));
}

/** Rounds to the nearest eighth or third. A `quantity` below ⅛ stays a decimal, so the result is never 0. */
export function roundToFraction(quantity: number): {value: number; text: string} {
    if (quantity < SMALLEST_FRACTION) {
        const value = roundToPrecision(quantity, 2);
        return {value, text: String(value)};
    }
    const remainder = quantity % 1;
    const fraction = FRACTIONS.reduce((nearest, candidate) =>
        Math.abs(candidate.value - remainder) <= Math.abs(nearest.value - remainder) ? candidate : nearest,
    );
    const value = Math.floor(quantity) + fraction.value;
    return {value, text: `${Math.floor(value) || ''}${fraction.glyph}`};
}

function formatMeasure(quantity: number, singularLabel: string, pluralLabel = singularLabel): string {
    const {value, text} = roundToFraction(quantity);
    return `${text} ${value > 1 ? pluralLabel : singularLabel}`;
}

/** Rounds to the nearest quarter of a cup, unless that is 0. */
function convertLitresToCups(litres: number): number {
    const cups = litres * CUPS_PER_LITRE;
    return Math.round(cups * 4) / 4 || cups;
}

/** `scale` is the chosen servings divided by the recipe's. An amount without a quantity gives an empty string. */
export function formatAmount({quantity, unit}: Amount, units: Units, scale = 1): string {
    if (quantity === null) {
        return '';
    }
    const scaledQuantity = quantity * scale;
    switch (unit) {
        case null:
        case 'piece':
            return roundToFraction(scaledQuantity).text;
        case 'tsp':
        case 'tbsp':
            return formatMeasure(scaledQuantity, unit);
        case 'cup':
            return formatMeasure(scaledQuantity, 'cup', 'cups');
        case 'pinch':
            return formatMeasure(scaledQuantity, 'pinch', 'pinches');
    }
    if (units === 'metric') {
        return `${scale === 1 ? quantity : roundToPrecision(scaledQuantity, 3)} ${unit}`;
    }
    if (unit === 'l') {
        return formatAmount({quantity: convertLitresToCups(scaledQuantity), unit: 'cup'}, units);
    }
    const {factor, label} = IMPERIAL_CONVERSIONS[unit];
    return `${roundToPrecision(scaledQuantity * factor, 2)} ${label}`;
}
