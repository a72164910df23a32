import {DateTime} from 'luxon';
import {weekDateSchema} from '../../src/entities/week';
import {buildTypedSchema} from './typedValues';

const DATE_FORMATS = ['yyyy M d', 'd M yyyy', 'M d yyyy', 'd MMMM yyyy', 'd MMM yyyy', 'MMMM d yyyy', 'MMM d yyyy'];
const WEEKDAY_PREFIXES = ['', 'EEEE ', 'EEE '];

/** Returns "2027-03-06" for "6 March 2027", "Sat, Mar 6th 2027" or "2027/3/6". Throws unless `text` has one reading. */
function parseDate(text: string): string {
    const spacedText = text
        .replace(/[T ]00:00(?::00)?Z?$/, '')
        .replace(/(?<=\d)(?:st|nd|rd|th)\b(?: of)?/i, '')
        .replace(/\bsept\b/i, 'Sep')
        .replace(/[\s,./\u2010-\u2015-]+/g, ' ')
        .trim();
    const dates = WEEKDAY_PREFIXES.flatMap(prefix =>
        DATE_FORMATS.map(format => DateTime.fromFormat(spacedText, prefix + format, {zone: 'utc', locale: 'en-US'})),
    );
    const [isoDate, otherIsoDate] = new Set(dates.flatMap(date => date.toISODate() ?? []));
    if (isoDate === undefined) {
        throw new Error('Expected a date such as 2027-03-06 or 6 March 2027');
    }
    if (otherIsoDate !== undefined) {
        throw new Error(`The date is ambiguous; write ${isoDate} or ${otherIsoDate}`);
    }
    return isoDate;
}

/** Returns "2027-03-05T18:00:00Z" for "2027-03-05 18:00 UTC". It adds no time zone to a time that lacks one. */
export function normalizeTime(text: string): string {
    return text
        .toUpperCase()
        .replace(/[T ](\d\d:\d\d)(:\d\d)? ?/, (_, minutes, seconds = ':00') => `T${minutes}${seconds}`)
        .replace(/(?:UTC|GMT)$/, 'Z');
}

export const typedWeekDateSchema = buildTypedSchema(parseDate, weekDateSchema);
