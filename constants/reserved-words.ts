import entries from './reserved-words.json';

export interface WordEntry {
  readonly word: string;
  readonly group: string;
  /** How it is written. A function's is `word(parameters)`, with optional ones in square brackets. */
  readonly signature: string;
  readonly description: string;
}

interface ReservedWord extends WordEntry {
  /** A line that runs with no definitions and no earlier answer. */
  readonly example: string;
}

/** Every word of the language, group by group. */
export const WORD_REFERENCE: readonly ReservedWord[] = entries;
