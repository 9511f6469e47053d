import type { Word } from './word';

export const SPECIAL_WORDS: readonly Word[] = [];
