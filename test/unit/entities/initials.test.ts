import {getInitials} from '../../../src/entities/initials';

test.each([
    ['Maya', 'MA'],
    ['Tomás de la Cruz', 'TC'],
    ['李明', '李明'],
    ['🍳 Jo', '🍳J'],
])('getInitials of %s is %s', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
});
