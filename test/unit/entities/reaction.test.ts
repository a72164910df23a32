import fc from 'fast-check';
import {buildReactionToggle, summarizeChangedReaction, summarizeReaction} from '../../../src/entities/reaction';

test('a toggle shows the same count before and after the server has recounted', () => {
    fc.assert(
        fc.property(fc.nat(100), fc.boolean(), fc.boolean(), (otherUserCount, wasActive, isRecounted) => {
            const change = buildReactionToggle(
                'cook-1',
                'fire',
                summarizeReaction(otherUserCount + Number(wasActive), wasActive),
            );
            const serverCount = otherUserCount + Number(isRecounted ? !wasActive : wasActive);

            expect(summarizeChangedReaction(serverCount, change)).toEqual({
                isActive: !wasActive,
                count: otherUserCount + Number(!wasActive),
            });
        }),
    );
});

test("summarizeReaction counts the user's own reaction when the cached count is 0", () => {
    expect(summarizeReaction(0, true).count).toBe(1);
});
