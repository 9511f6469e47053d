import type { Word } from './word';

export const BASIC_WORDS: readonly Word[] = [];
