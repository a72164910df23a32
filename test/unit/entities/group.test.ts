import {groupNameSchema} from '../../../src/entities/group';
import {getValidationMessage} from '../../../src/entities/text';

test.each([
    ['  Saturday \n Bakers ', 'Saturday Bakers'],
    ['李家菜', '李家菜'],
    ['a'.repeat(40), 'a'.repeat(40)],
])('groupNameSchema parses %j as %j', (text, expectedName) => {
    expect(groupNameSchema.parse(text)).toBe(expectedName);
});

test.each(['     ', ' ab ', 'a'.repeat(41)])('groupNameSchema names its limits for %j', text => {
    expect(getValidationMessage(groupNameSchema, text)).toBe("A group's name needs 3–40 characters");
});
