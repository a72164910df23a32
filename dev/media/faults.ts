import {z} from 'zod';

/** GET returns the media fake's faults as JSON, and PUT replaces them. This module also loads in a browser. */
export const MEDIA_FAULTS_PATH = '/_faults';

export const mediaFaultsSchema = z.object({
    /** Answers every object request with status 503. */
    isFailing: z.boolean().default(false),
    /** Delays every object request. */
    delayMs: z.int().nonnegative().default(0),
});

export type MediaFaults = z.infer<typeof mediaFaultsSchema>;
