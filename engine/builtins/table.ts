import { BASIC_WORDS } from './basics';
import { CALCULUS_WORDS } from './calculus';
import { COMPLEX_WORDS } from './complex';
import { DISTRIBUTION_WORDS } from './distributions';
import { FIT_WORDS } from './fits';
import { TEST_WORDS } from './hypothesis-tests';
import { LIST_WORDS } from './lists';
import { MATRIX_WORDS } from './matrices';
import { SPECIAL_WORDS } from './special';
import { TRIG_WORDS } from './trig';
import { WHOLE_NUMBER_WORDS } from './whole-numbers';
import type { Word } from './word';

export const WORDS: ReadonlyMap<string, Word> = new Map(
  [
    ...BASIC_WORDS,
    ...TRIG_WORDS,
    ...SPECIAL_WORDS,
    ...WHOLE_NUMBER_WORDS,
    ...COMPLEX_WORDS,
    ...LIST_WORDS,
    ...CALCULUS_WORDS,
    ...DISTRIBUTION_WORDS,
    ...TEST_WORDS,
    ...MATRIX_WORDS,
    ...FIT_WORDS,
  ].map((word) => [word.name, word]),
);
