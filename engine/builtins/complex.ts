import type { Word } from './word';

export const COMPLEX_WORDS: readonly Word[] = [];
