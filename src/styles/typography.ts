import {type TextStyle} from 'react-native';

export const HEADING_FONT = 'Fraunces-SemiBold';
const STEP_FONT = 'Fraunces-Medium';

export const TEXT_STYLES = {
    display: {fontFamily: HEADING_FONT, fontSize: 44, lineHeight: 52},
    title: {fontFamily: HEADING_FONT, fontSize: 27, lineHeight: 34},
    heading: {fontFamily: HEADING_FONT, fontSize: 20, lineHeight: 26},
    step: {fontFamily: STEP_FONT, fontSize: 23, lineHeight: 29},
    amount: {fontSize: 20, lineHeight: 24, fontWeight: '700'},
    ingredient: {fontSize: 18, lineHeight: 24},
    body: {fontSize: 16, lineHeight: 22},
    bodyBold: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
    caption: {fontSize: 14, lineHeight: 20},
    captionBold: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The layouts hold up to this multiple of the default text size. */
export const MAX_FONT_SCALE = 2;

/** Titles are large already. Above this, a long word in one is wider than a phone. */
export const MAX_TITLE_FONT_SCALE = 1.6;

/** The limit for timers and bars that never scroll away. Larger text would leave no room for the screen's content. */
export const MAX_FIXED_FONT_SCALE = 1.25;
