import type { WordEntry } from '@/constants/reserved-words';

interface WordSection<Entry> {
  readonly title: string;
  readonly data: readonly Entry[];
}

/** Lower is closer: the word itself, its start, part of it, then only what is said about it. */
function distance(entry: WordEntry, query: string): number {
  const word = entry.word.toLowerCase();
  if (word === query) return 0;
  if (word.startsWith(query)) return 1;
  return word.includes(query) ? 2 : 3;
}

function mentions(entry: WordEntry, term: string): boolean {
  if (entry.signature.toLowerCase().startsWith(term) || entry.word.toLowerCase().includes(term)) return true;
  // Prose matches only at the start of a word, or "tan" would find every "constant".
  const prose = ` ${entry.group} ${entry.description}`.toLowerCase();
  return [' ', '(', '-', '–'].some((boundary) => prose.includes(boundary + term));
}

/** The entries that mention every term of the query, closest first. An empty query keeps them all. */
export function searchWords<Entry extends WordEntry>(entries: readonly Entry[], query: string): Entry[] {
  const wanted = query.trim().toLowerCase();
  const terms = wanted.split(/\s+/);
  return entries
    .filter((entry) => terms.every((term) => mentions(entry, term)))
    .sort((a, b) => distance(a, wanted) - distance(b, wanted));
}

/** Sections for a `SectionList`, in the order that the groups first appear. */
export function groupWords<Entry extends WordEntry>(entries: readonly Entry[]): WordSection<Entry>[] {
  const titles = [...new Set(entries.map((entry) => entry.group))];
  return titles.map((title) => ({ title, data: entries.filter((entry) => entry.group === title) }));
}
