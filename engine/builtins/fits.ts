import type { Word } from './word';

export const FIT_WORDS: readonly Word[] = [];
