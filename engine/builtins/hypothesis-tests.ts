import type { Word } from './word';

export const TEST_WORDS: readonly Word[] = [];
