export interface GoogleSignIn {
    /** Resolves to a Google ID token, or to null when the user cancels. Rejects on any other failure. */
    requestIdToken(): Promise<string | null>;
}
