import type { Word } from './word';

export const TRIG_WORDS: readonly Word[] = [];
