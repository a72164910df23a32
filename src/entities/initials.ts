/** Returns the first letters of the first and last words of `name`, or the first two letters of a single word. */
export function getInitials(name: string): string {
    // Spreading splits by code point, which keeps an emoji's surrogate pair whole.
    const [firstWord = [], ...otherWords] = name.split(' ').map(word => [...word]);
    const lastWord = otherWords.at(-1);
    const letters = lastWord === undefined ? firstWord.slice(0, 2) : [firstWord[0], lastWord[0]];
    return letters.join('').toUpperCase();
}
