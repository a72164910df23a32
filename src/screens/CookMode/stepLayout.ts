import {COMPACT_STEP_TIMER_HEIGHT, MIN_TOUCH_SIZE, STEP_TIMER_HEIGHT} from '../../styles/metrics';
import {TEXT_STYLES} from '../../styles/typography';

export const STEP_GAP = 12;
export const PICTURE_ASPECT_RATIO = 5 / 2;
export const THUMBNAIL_HEIGHT = 56;
export const NOTE_LINE_COUNT = 2;
export const NEXT_LINE_HEIGHT = MIN_TOUCH_SIZE;

const MIN_VISIBLE_LINE_COUNT = 3;

/** What a step shows besides its instructions, which are its words and amounts. */
export interface StepLayout {
    hasNote: boolean;
    picture: 'full' | 'thumbnail';
    hasNextLine: boolean;
    /** A `scrolling` timer follows the instructions. The others stay in view below them. */
    timer: 'full' | 'compact' | 'scrolling';
}

interface StepMeasurements {
    /** The space that the instructions share with every part of `StepLayout`. */
    availableHeight: number;
    contentWidth: number;
    instructionsHeight: number;
    fontScale: number;
    hasPicture: boolean;
    hasTimer: boolean;
}

const COMPACT_LAYOUT: StepLayout = {hasNote: false, picture: 'thumbnail', hasNextLine: false, timer: 'compact'};
const SCROLLING_LAYOUT: StepLayout = {...COMPACT_LAYOUT, timer: 'scrolling'};

/** Also the layout of a step that has not been measured yet. */
export const DEFAULT_LAYOUT: StepLayout = {hasNote: false, picture: 'full', hasNextLine: true, timer: 'full'};

/** Tallest first. */
const LAYOUTS: StepLayout[] = [
    {...DEFAULT_LAYOUT, hasNote: true},
    DEFAULT_LAYOUT,
    {...DEFAULT_LAYOUT, picture: 'thumbnail'},
    {...DEFAULT_LAYOUT, picture: 'thumbnail', hasNextLine: false},
    COMPACT_LAYOUT,
];

/** Counts a timer at its started height, so that starting it moves nothing else. */
function getRequiredHeight(layout: StepLayout, measurements: StepMeasurements): number {
    const {contentWidth, instructionsHeight, fontScale, hasPicture, hasTimer} = measurements;
    const noteHeight = fontScale * (TEXT_STYLES.caption.lineHeight + NOTE_LINE_COUNT * TEXT_STYLES.body.lineHeight);
    const pictureHeight = layout.picture === 'full' ? contentWidth / PICTURE_ASPECT_RATIO : THUMBNAIL_HEIGHT;
    const timerHeight = layout.timer === 'full' ? STEP_TIMER_HEIGHT : COMPACT_STEP_TIMER_HEIGHT;
    return (
        instructionsHeight +
        (layout.hasNote ? STEP_GAP + noteHeight : 0) +
        (hasPicture ? STEP_GAP + pictureHeight : 0) +
        (hasTimer ? STEP_GAP + timerHeight : 0) +
        (layout.hasNextLine ? NEXT_LINE_HEIGHT : 0)
    );
}

/**
 * Returns the tallest layout that needs no scrolling. When there is none, the timer stays in view only if
 * `MIN_VISIBLE_LINE_COUNT` lines of the step show above it. Equal layouts are the same object.
 */
export function chooseStepLayout(measurements: StepMeasurements): StepLayout {
    const {availableHeight, fontScale} = measurements;
    const fittingLayout = LAYOUTS.find(layout => getRequiredHeight(layout, measurements) <= availableHeight);
    if (fittingLayout !== undefined) {
        return fittingLayout;
    }
    const minTextHeight = MIN_VISIBLE_LINE_COUNT * TEXT_STYLES.step.lineHeight * fontScale;
    return minTextHeight + STEP_GAP + COMPACT_STEP_TIMER_HEIGHT <= availableHeight ? COMPACT_LAYOUT : SCROLLING_LAYOUT;
}
