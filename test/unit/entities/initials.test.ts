import {getInitials} from '../../../src/entities/initials';

test.each([
    ['Maya', 'MA'],
    ['Tomás de la Cruz', 'TC'],
    ['李明', '李明'],
    ['🇮🇹 Pasta Club', 'PC'],
    ['👩‍🍳 Chefs', 'CH'],
    ['Mum & Dad (Leeds)', 'ML'],
    ['E\u0301mile Zola', 'E\u0301Z'],
    ['प्रिया शर्मा', 'प्रिश'],
    ['(👩‍🍳🇮🇹)', '👩‍🍳'],
    ['...', ''],
])('getInitials of %s is %s', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
});
