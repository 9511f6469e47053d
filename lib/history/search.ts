import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';

import type { HistoryEntry, HistoryKind } from '../records';
import { eachRange, runInSlices } from '../slices';

export interface HistoryFilter {
  readonly query: string;
  readonly pinnedOnly: boolean;
  readonly kind?: HistoryKind;
}

export const NO_FILTER: HistoryFilter = { query: '', pinnedOnly: false };

/** The keypad's signs, as a keyboard types them. */
const TYPED_AS: Readonly<Record<string, string>> = {
  '×': '*',
  '·': '*',
  '÷': '/',
  '−': '-',
  '–': '-',
  π: 'pi',
  '√': 'sqrt',
  '∞': 'inf',
  '²': '^2',
};

function plain(text: string): string {
  return text.toLowerCase().replace(/[\s×·÷−–π√∞²]/g, (sign) => TYPED_AS[sign] ?? '');
}

const searchTexts = new WeakMap<HistoryEntry, string>();

function searchText(entry: HistoryEntry): string {
  let text = searchTexts.get(entry);
  if (text === undefined) {
    text = plain(`${entry.input}=${entry.resultText}`);
    searchTexts.set(entry, text);
  }
  return text;
}

/** Does the first search's work ahead of it, between frames. */
export function prepareSearch(entries: readonly HistoryEntry[]): void {
  void runInSlices(eachRange(entries.length, (from, to) => entries.slice(from, to).forEach(searchText)));
}

/** Matches inputs and results, whatever their case and spacing. */
export function filterHistory(
  entries: readonly HistoryEntry[],
  { query, pinnedOnly, kind }: HistoryFilter,
): HistoryEntry[] {
  const wanted = plain(query);
  return entries.filter(
    (entry) =>
      (!pinnedOnly || entry.pinned) &&
      (!kind || entry.kind === kind) &&
      (!wanted || searchText(entry).includes(wanted)),
  );
}

export interface DayHeading {
  readonly id: string;
  /** Local midnight, in milliseconds. */
  readonly day: number;
}

/** Entries, which are newest first, with a heading before each day's. */
export function withDayHeadings(entries: readonly HistoryEntry[]): (DayHeading | HistoryEntry)[] {
  const rows: (DayHeading | HistoryEntry)[] = [];
  let day = Infinity;
  entries.forEach((entry) => {
    const time = Date.parse(entry.createdAt);
    if (time < day) {
      day = startOfDay(time).getTime();
      rows.push({ id: `day ${day}`, day });
    }
    rows.push(entry);
  });
  return rows;
}

export function dayTitle(day: number, now: Date = new Date()): string {
  const daysAgo = differenceInCalendarDays(now, day);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return format(day, new Date(day).getFullYear() === now.getFullYear() ? 'EEEE d MMMM' : 'd MMMM yyyy');
}
