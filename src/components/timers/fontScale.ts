/** Timers stay in view while a screen scrolls. Larger text than this would leave no room for the screen's content. */
export const MAX_TIMER_FONT_SCALE = 1.25;
