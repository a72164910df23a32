import {type Unit} from './challenge';
import {type Units} from './profile';

/** A quantity in the unit in which it is displayed. */
export interface Measure {
    quantity: number;
    unit: Unit | 'oz' | 'lb' | 'fl oz';
}

/** A measure that was rounded, and its quantity before the rounding, in the same unit. */
interface RoundedMeasure extends Measure {
    exactQuantity: number;
}

const OUNCES_PER_GRAM = 0.035274;
const POUNDS_PER_KILOGRAM = 2.2046;
const FLUID_OUNCES_PER_MILLILITRE = 0.033814;
const CUPS_PER_LITRE = 4.2268;
const TEASPOONS_PER_UNIT = {tsp: 1, tbsp: 3, cup: 48};

/** The quantities from which the next larger unit is used. */
const OUNCE_LIMIT = 32;
const FLUID_OUNCE_LIMIT = 16;
const TABLESPOON_LIMIT = 8;

const MIN_TEASPOONS = 1 / 8;
const MAX_TEASPOONS = 5;
const CUP_FRACTIONS = [0, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1];

/** Absorbs floating-point error when two quantities are compared. */
const EPSILON = 1e-9;
/** The relative rounding error above which a measure is approximate. */
const APPROXIMATION_THRESHOLD = 0.1;

function roundToMultiple(quantity: number, increment: number): number {
    return Math.round(quantity / increment) * increment;
}

function roundToSignificantFigures(exactQuantity: number, unit: Measure['unit']): RoundedMeasure {
    return {quantity: Number(exactQuantity.toPrecision(2)), unit, exactQuantity};
}

function getRelativeError({quantity, exactQuantity}: RoundedMeasure): number {
    return Math.abs(quantity - exactQuantity) / exactQuantity;
}

export function isApproximate(measure: RoundedMeasure): boolean {
    return measure.unit !== 'pinch' && getRelativeError(measure) > APPROXIMATION_THRESHOLD + EPSILON;
}

/** Of equally accurate `candidates`, returns the first. */
function findMostAccurate(candidates: RoundedMeasure[]): RoundedMeasure {
    return candidates.reduce((best, candidate) =>
        getRelativeError(candidate) < getRelativeError(best) - EPSILON ? candidate : best,
    );
}

function roundToCandidates(exactQuantity: number, unit: Unit, quantities: number[]): RoundedMeasure {
    return findMostAccurate(quantities.map(quantity => ({quantity, unit, exactQuantity})));
}

function roundCups(cups: number): RoundedMeasure {
    const quantities = CUP_FRACTIONS.map(fraction => Math.floor(cups) + fraction);
    return roundToCandidates(cups, 'cup', quantities);
}

function roundSpoonMeasure(quantity: number, unit: keyof typeof TEASPOONS_PER_UNIT): RoundedMeasure {
    const teaspoons = quantity * TEASPOONS_PER_UNIT[unit];
    if (teaspoons < MIN_TEASPOONS - EPSILON) {
        return {quantity: 1, unit: 'pinch', exactQuantity: 1};
    }
    const tablespoons = teaspoons / TEASPOONS_PER_UNIT.tbsp;
    const cupMeasure = roundCups(teaspoons / TEASPOONS_PER_UNIT.cup);
    const tablespoonMeasure = roundToCandidates(tablespoons, 'tbsp', [
        Math.max(1, roundToMultiple(tablespoons, 1 / 2)),
    ]);
    if (tablespoonMeasure.quantity >= TABLESPOON_LIMIT) {
        return cupMeasure;
    }
    const teaspoonMeasure = roundToCandidates(teaspoons, 'tsp', [
        Math.min(MAX_TEASPOONS, roundToMultiple(teaspoons, 1 / 4)),
        MIN_TEASPOONS,
    ]);
    // ¼ and ⅓ cup are candidates only for an amount that was written in cups.
    return findMostAccurate([...(unit === 'cup' ? [cupMeasure] : []), tablespoonMeasure, teaspoonMeasure]);
}

function roundMass(grams: number, units: Units): RoundedMeasure {
    if (units === 'metric') {
        const measure = roundToSignificantFigures(grams, 'g');
        return measure.quantity < 1000 ? measure : roundToSignificantFigures(grams / 1000, 'kg');
    }
    const measure = roundToSignificantFigures(grams * OUNCES_PER_GRAM, 'oz');
    const pounds = (grams / 1000) * POUNDS_PER_KILOGRAM;
    return measure.quantity < OUNCE_LIMIT ? measure : roundToSignificantFigures(pounds, 'lb');
}

function roundVolume(millilitres: number, units: Units): RoundedMeasure {
    if (units === 'metric') {
        const measure = roundToSignificantFigures(millilitres, 'ml');
        return measure.quantity < 1000 ? measure : roundToSignificantFigures(millilitres / 1000, 'l');
    }
    const measure = roundToSignificantFigures(millilitres * FLUID_OUNCES_PER_MILLILITRE, 'fl oz');
    return measure.quantity < FLUID_OUNCE_LIMIT ? measure : roundCups((millilitres / 1000) * CUPS_PER_LITRE);
}

/** The result is at least `increment`. */
function roundCount(exactQuantity: number, unit: Unit, increment: number): RoundedMeasure {
    return {quantity: Math.max(increment, roundToMultiple(exactQuantity, increment)), unit, exactQuantity};
}

/** Returns the measure nearest to a scaled `quantity` that kitchen tools can measure, in the unit that suits its size. */
export function roundMeasure(quantity: number, unit: Unit, units: Units, isIndivisible: boolean): RoundedMeasure {
    switch (unit) {
        case 'g':
            return roundMass(quantity, units);
        case 'kg':
            return roundMass(quantity * 1000, units);
        case 'ml':
            return roundVolume(quantity, units);
        case 'l':
            return roundVolume(quantity * 1000, units);
        case 'tsp':
        case 'tbsp':
        case 'cup':
            return roundSpoonMeasure(quantity, unit);
        case 'pinch':
            return roundCount(quantity, unit, 1);
        case 'piece': {
            const smallestFraction = quantity < 1 ? 1 / 4 : 1 / 2;
            return roundCount(quantity, unit, isIndivisible ? 1 : smallestFraction);
        }
    }
}

/** Returns an unscaled `quantity` as the editor wrote it, or its fixed imperial conversion. */
export function convertMeasure(quantity: number, unit: Unit, units: Units): Measure {
    if (units === 'metric') {
        return {quantity, unit};
    }
    switch (unit) {
        case 'g':
            return roundToSignificantFigures(quantity * OUNCES_PER_GRAM, 'oz');
        case 'kg':
            return roundToSignificantFigures(quantity * POUNDS_PER_KILOGRAM, 'lb');
        case 'ml':
            return roundToSignificantFigures(quantity * FLUID_OUNCES_PER_MILLILITRE, 'fl oz');
        case 'l': {
            const cups = roundToMultiple(quantity * CUPS_PER_LITRE, 1 / 4);
            return cups > 0 ? {quantity: cups, unit: 'cup'} : roundVolume(quantity * 1000, units);
        }
        default:
            return {quantity, unit};
    }
}
