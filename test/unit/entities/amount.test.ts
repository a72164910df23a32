import fc from 'fast-check';
import {formatAmount, roundToFraction} from '../../../src/entities/amount';
import {unitSchema} from '../../../src/entities/challenge';

const quantityArbitrary = fc.integer({min: 1, max: 5_000_000}).map(thousandths => thousandths / 1000);
const servingsArbitrary = fc.integer({min: 1, max: 24});
const scaleArbitrary = fc.tuple(servingsArbitrary, servingsArbitrary).map(([chosen, original]) => chosen / original);

function buildAmountArbitrary(units) {
    return fc.record({quantity: quantityArbitrary, unit: fc.constantFrom(...units)});
}

describe.each([
    [500, 'g', '500 g', '18 oz'],
    [125, 'g', '125 g', '4.4 oz'],
    [3000, 'g', '3000 g', '110 oz'],
    [1.125, 'kg', '1.125 kg', '2.5 lb'],
    [250, 'ml', '250 ml', '8.5 fl oz'],
    [1, 'l', '1 l', '4¼ cups'],
    [0.25, 'l', '0.25 l', '1 cup'],
    [0.02, 'l', '0.02 l', '0.085 cup'],
    [0.33, 'cup', '⅓ cup', '⅓ cup'],
    [1.02, 'cup', '1 cup', '1 cup'],
    [1.5, 'cup', '1½ cups', '1½ cups'],
    [0.125, 'tsp', '⅛ tsp', '⅛ tsp'],
    [0.1, 'tsp', '0.1 tsp', '0.1 tsp'],
    [1.97, 'tbsp', '2 tbsp', '2 tbsp'],
    [2, 'pinch', '2 pinches', '2 pinches'],
    [2, 'piece', '2', '2'],
    [null, null, '', ''],
])('formatAmount of %s %s', (quantity, unit, expectedMetric, expectedImperial) => {
    test(`returns "${expectedMetric}" in metric`, () => {
        expect(formatAmount({quantity, unit}, 'metric')).toBe(expectedMetric);
    });

    test(`returns "${expectedImperial}" in imperial`, () => {
        expect(formatAmount({quantity, unit}, 'imperial')).toBe(expectedImperial);
    });
});

test.each([
    [500, 'g', 1 / 3, '167 g'],
    [1.125, 'kg', 1.5, '1.69 kg'],
    [0.25, 'tsp', 0.25, '0.063 tsp'],
    [1, 'piece', 1.5, '1½'],
])('formatAmount of %d %s scaled by %d returns "%s"', (quantity, unit, scale, expected) => {
    expect(formatAmount({quantity, unit}, 'metric', scale)).toBe(expected);
});

test('formatAmount shows an unscaled metric amount as written', () => {
    fc.assert(
        fc.property(buildAmountArbitrary(['g', 'kg', 'ml', 'l']), amount => {
            expect(formatAmount(amount, 'metric')).toBe(`${amount.quantity} ${amount.unit}`);
        }),
    );
});

test('formatAmount gives cups, spoons, pieces and pinches the same text in both systems', () => {
    fc.assert(
        fc.property(buildAmountArbitrary(['cup', 'tsp', 'tbsp', 'piece', 'pinch']), scaleArbitrary, (amount, scale) => {
            expect(formatAmount(amount, 'imperial', scale)).toBe(formatAmount(amount, 'metric', scale));
        }),
    );
});

test.each(['metric', 'imperial'])('formatAmount in %s starts with a plain number other than 0', units => {
    fc.assert(
        fc.property(buildAmountArbitrary(unitSchema.options), scaleArbitrary, (amount, scale) => {
            expect(formatAmount(amount, units, scale)).toMatch(/^(?!0( |$))(\d+(\.\d{1,8})?|\d*[⅛¼⅓⅜½⅝⅔¾⅞])( |$)/);
        }),
    );
});

test('roundToFraction differs from the quantity by at most a sixteenth', () => {
    fc.assert(
        fc.property(quantityArbitrary, quantity => {
            expect(Math.abs(roundToFraction(quantity).value - quantity)).toBeLessThanOrEqual(1 / 16);
        }),
    );
});
