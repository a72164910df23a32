/** The seeded people. Each key is both a user id and a Google account id. */
export const TEST_LOGINS = {
    maya: {name: 'Maya Ahmed', description: 'Owns Sunday Supper Club; has yet to cook this week'},
    jo: {name: 'Jo Okafor', description: 'In three groups; has cooked this week'},
    priya: {name: 'Priya Raman', description: 'Has the longest streak'},
    tom: {name: 'Tom Keller', description: 'Measures in cups and ounces'},
    elena: {name: 'Elena Rossi', description: 'Owns Bread Heads'},
    kenji: {name: 'Kenji Mori', description: 'Owns a group that no search finds'},
    alexandra: {name: 'Alexandra Montgomery-Whitfield', description: 'Has the longest name allowed'},
    sam: {name: 'Sam Rivera', description: 'In no group; has never cooked'},
};

export type LoginId = keyof typeof TEST_LOGINS;

export const LOGIN_IDS = Object.keys(TEST_LOGINS) as LoginId[];

/** The Auth emulator accepts unsigned claims as a Google ID token. */
export function buildGoogleIdToken(googleId: string, name?: string): string {
    return JSON.stringify({sub: googleId, name});
}
