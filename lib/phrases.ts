import { format } from 'date-fns/format';

/** "a", "a and b", "a, b and c". */
export function joinWithAnd(items: readonly string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** "1 entry", "5,000 entries". */
export function countOf(count: number, one: string, many: string = `${one}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;
}

// date-fns reads its pattern afresh at each call, which is too slow for each line of a long report.
const dateTexts = new Map<string, string>();

/** "14 Mar 2025, 14:05", in local time. */
export function formatMoment(timestamp: string): string {
  const moment = new Date(timestamp);
  const day = moment.toDateString();
  if (!dateTexts.has(day)) dateTexts.set(day, format(moment, 'd MMM yyyy'));
  return `${dateTexts.get(day)}, ${moment.toTimeString().slice(0, 5)}`;
}
