import type { Word } from './word';

export const CALCULUS_WORDS: readonly Word[] = [];
