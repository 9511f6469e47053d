import type { Word } from './word';

export const DISTRIBUTION_WORDS: readonly Word[] = [];
