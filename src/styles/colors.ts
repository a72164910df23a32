export const LIGHT_PALETTE = {
    background: '#FBF6EE',
    surface: '#FFFFFF',
    /** Lighter than `border` in both palettes. */
    selectedSurface: '#FFFFFF',
    text: '#2A1E17',
    mutedText: '#6F6055',
    border: '#EBE1D3',
    primary: '#C23B1B',
    onPrimary: '#FFFFFF',
    softPrimary: '#FCE9E2',
    accent: '#F2B134',
    onAccent: '#2A1E17',
    success: '#2F6B45',
    scrim: 'rgba(25, 20, 17, 0.45)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
    background: '#191411',
    surface: '#261F1A',
    selectedSurface: '#65564B',
    text: '#F7EFE5',
    mutedText: '#B8A99B',
    border: '#3B312A',
    primary: '#FF8A66',
    onPrimary: '#2A1E17',
    softPrimary: '#43261C',
    accent: '#F2B134',
    onAccent: '#2A1E17',
    success: '#86CC9F',
    scrim: 'rgba(0, 0, 0, 0.6)',
};

/** Each has a contrast ratio of at least 4.5 with `AVATAR_TEXT_COLOR`. */
export const AVATAR_COLORS = ['#2F6B45', '#3A6B8F', '#8A4A7D', '#99590F', '#A8402B', '#2B6E6E'];
export const AVATAR_TEXT_COLOR = '#FFFFFF';
