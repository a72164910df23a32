export interface Sharing {
    /** Opens the system's share sheet. */
    shareText(text: string): Promise<void>;
}
