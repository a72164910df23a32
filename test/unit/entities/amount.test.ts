import fc from 'fast-check';
import {formatAmount, getDisplayedMeasure} from '../../../src/entities/amount';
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
    [0.02, 'l', '0.02 l', '0.68 fl oz'],
    [0.33, 'cup', '⅓ cup', '⅓ cup'],
    [0.67, 'cup', '⅔ cup', '⅔ cup'],
    [1.5, 'cup', '1½ cups', '1½ cups'],
    [0.125, 'tsp', '⅛ tsp', '⅛ tsp'],
    [0.1, 'tsp', '0.1 tsp', '0.1 tsp'],
    [1.2, 'tbsp', '1.2 tbsp', '1.2 tbsp'],
    [12, 'tsp', '12 tsp', '12 tsp'],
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
    [0.25, 'tsp', 1 / 4, '1 pinch'],
    [0.25, 'tsp', 1 / 2, '⅛ tsp'],
    [0.5, 'tsp', 3 / 4, 'about ½ tsp'],
    [1, 'tsp', 3, '1 tbsp'],
    [2, 'tsp', 2, '4 tsp'],
    [2, 'tsp', 6, '4 tbsp'],
    [1, 'tbsp', 1 / 3, '1 tsp'],
    [1, 'tbsp', 1 / 2, '1½ tsp'],
    [5, 'tbsp', 3 / 8, '2 tbsp'],
    [4, 'tbsp', 2, '½ cup'],
    [4, 'tbsp', 16 / 3, '1⅓ cups'],
    [1, 'cup', 1 / 3, '⅓ cup'],
    [1, 'cup', 3 / 8, '6 tbsp'],
    [1, 'cup', 1 / 8, '2 tbsp'],
    [1, 'pinch', 1 / 4, '1 pinch'],
    [1, 'pinch', 5 / 2, '3 pinches'],
    [500, 'g', 1 / 3, '170 g'],
    [800, 'g', 6, '4.8 kg'],
    [498, 'g', 2, '1 kg'],
    [1.2, 'kg', 1 / 2, '600 g'],
    [1.25, 'l', 1 / 4, '310 ml'],
    [400, 'ml', 3, '1.2 l'],
    [1, 'piece', 1 / 12, 'about ¼'],
    [1, 'piece', 3 / 4, '¾'],
    [1, 'piece', 3 / 2, '1½'],
    [3, 'piece', 3 / 4, 'about 2½'],
])('formatAmount of %d %s scaled by %d returns "%s" in metric', (quantity, unit, scale, expected) => {
    expect(formatAmount({quantity, unit}, 'metric', scale)).toBe(expected);
});

test.each([
    [500, 'g', 3 / 2, '26 oz'],
    [450, 'g', 2, '2 lb'],
    [1, 'kg', 1 / 4, '8.8 oz'],
    [300, 'ml', 3 / 2, '15 fl oz'],
    [250, 'ml', 2, '2 cups'],
    [1, 'l', 1 / 4, '8.5 fl oz'],
])('formatAmount of %d %s scaled by %d returns "%s" in imperial', (quantity, unit, scale, expected) => {
    expect(formatAmount({quantity, unit}, 'imperial', scale)).toBe(expected);
});

test.each([
    [5, 3 / 4, '4'],
    [1, 1 / 4, 'about 1'],
    [2, 5 / 4, 'about 3'],
])('formatAmount of %d indivisible pieces scaled by %d returns "%s"', (quantity, scale, expected) => {
    expect(formatAmount({quantity, unit: 'piece', is_indivisible: true}, 'metric', scale)).toBe(expected);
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

describe.each(['metric', 'imperial'])('a scaled amount in %s', units => {
    /** Grams, millilitres or pieces in one of each unit. */
    const BASE_QUANTITIES = {
        g: 1,
        kg: 1000,
        oz: 28.3495,
        lb: 453.592,
        piece: 1,
        ml: 1,
        l: 1000,
        'fl oz': 29.5735,
        tsp: 236.588 / 48,
        tbsp: 236.588 / 16,
        cup: 236.588,
    };

    /** Calls `assertResult` for scaled amounts in `unitNames` whose exact quantity is at least `minQuantity`. */
    function assertScaledAmounts(unitNames, minQuantity, assertResult) {
        const quantities = fc.oneof(
            quantityArbitrary,
            fc.integer({min: 1, max: 64}).map(eighths => eighths / 8),
        );
        const property = fc.property(
            quantities,
            fc.constantFrom(...unitNames),
            scaleArbitrary,
            (quantity, unit, scale) => {
                fc.pre(scale !== 1 && quantity * scale >= minQuantity);
                const measure = getDisplayedMeasure({quantity, unit}, units, scale);
                const ratio =
                    (measure.quantity * BASE_QUANTITIES[measure.unit]) / (quantity * scale * BASE_QUANTITIES[unit]);
                assertResult({text: formatAmount({quantity, unit}, units, scale), relativeError: Math.abs(ratio - 1)});
            },
        );
        fc.assert(property, {numRuns: 1000});
    }

    test('of mass or volume is within 7% of the exact amount', () => {
        assertScaledAmounts(['g', 'kg', 'ml', 'l'], 0, ({relativeError}) => expect(relativeError).toBeLessThan(0.07));
    });

    test('of at least ¼ spoon, cup or piece is within a third of the exact amount', () => {
        assertScaledAmounts(['tsp', 'tbsp', 'cup', 'piece'], 1 / 4, ({relativeError}) =>
            expect(relativeError).toBeLessThan(0.334),
        );
    });

    test('is within 10% of the exact amount unless it says "about"', () => {
        assertScaledAmounts(['tsp', 'tbsp', 'cup', 'piece'], 1 / 8, ({text, relativeError}) =>
            expect(text.startsWith('about ')).toBe(relativeError > 0.100001),
        );
    });

    test('of spoons or cups is one that a set of measures has', () => {
        assertScaledAmounts(['tsp', 'tbsp', 'cup'], 0, ({text}) =>
            expect(text).toMatch(/^(about )?(1 pinch|(⅛|[1-5]?[¼½¾]?) tsp|[1-7]½? tbsp|\d*[¼⅓½⅔¾]? cups?)$/),
        );
    });
});
