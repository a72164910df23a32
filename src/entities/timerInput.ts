import {z} from 'zod';
import {MAX_TIMER_SECONDS} from './challenge';
import {buildLineSchema, normalizeLine} from './text';
import {TIMER_LIMIT_MESSAGES} from './timerText';

export const MAX_TIMER_LABEL_LENGTH = 30;

export const timerLabelSchema = buildLineSchema({
    minLength: 0,
    maxLength: MAX_TIMER_LABEL_LENGTH,
    message: `Keep the name to ${MAX_TIMER_LABEL_LENGTH} characters.`,
});

/** An empty field is 0. NFKC converts full-width digits, and some keypads have only a decimal comma. */
const durationFieldSchema = z
    .string()
    .overwrite(text => normalizeLine(text).normalize('NFKC').replace(',', '.'))
    .regex(/^(\d+\.?\d*|\.\d+)?$/, 'Use numbers only.')
    .transform(Number);

/** Parses the three typed fields to whole seconds. A field may overflow into the next unit, as in 90 minutes. */
export const timerDurationSchema = z
    .object({hours: durationFieldSchema, minutes: durationFieldSchema, seconds: durationFieldSchema})
    .transform(({hours, minutes, seconds}) => Math.round((hours * 60 + minutes) * 60 + seconds))
    .pipe(
        z
            .number(TIMER_LIMIT_MESSAGES.duration)
            .min(1, 'Choose how long the timer runs.')
            .max(MAX_TIMER_SECONDS, TIMER_LIMIT_MESSAGES.duration),
    );

export type DurationInput = z.input<typeof timerDurationSchema>;
