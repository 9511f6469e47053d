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

/** "7 Jan 2027, 14:05", in local time. */
export function formatMoment(moment: Date | string): string {
  return format(moment, 'd MMM yyyy, HH:mm');
}
