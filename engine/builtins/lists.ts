import type { Word } from './word';

export const LIST_WORDS: readonly Word[] = [];
