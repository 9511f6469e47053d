import type { Word } from './word';

export const MATRIX_WORDS: readonly Word[] = [];
