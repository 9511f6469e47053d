import { MAX_ALPHA, MIN_ALPHA } from '../core/limits';
import { nearlyEqual } from '../core/noise';
import { Refusal } from '../core/refusal';
import type { Environment } from '../core/settings';
import type { Answer, Details, Value } from '../core/value';
import type { Work } from '../core/work';
import { oneWayAnova } from '../numerics/statistics/anova';
import { goodnessOfFit, proportionTest } from '../numerics/statistics/count-tests';
import type { TestOptions, TestResult } from '../numerics/statistics/hypothesis';
import { oneSampleTest, pairedTest, twoSampleTest } from '../numerics/statistics/t-tests';
import { dataArgument, finiteArgument } from './arguments';
import { checkSameLength, countArgument, positiveArgument, refuseRange, sampleArgument } from './parameters';
import type { Arity, SlicedWord, Word } from './word';

const DEFAULT_ALPHA = 0.05;
/** The usual rule of thumb for tests that approximate counts by a smooth distribution. */
const ENOUGH_EXPECTED = 5;
const INTERVAL_FUEL = 500;

function optionsFrom(level: Value = DEFAULT_ALPHA, tail: Value = 0): TestOptions {
  const given = finiteArgument(level, 'The significance level');
  const alpha = Math.min(Math.max(given, MIN_ALPHA), MAX_ALPHA);
  if (!nearlyEqual(given, alpha)) {
    throw new Refusal('domain', `The significance level must be from ${MIN_ALPHA} to ${MAX_ALPHA}`, {
      hint: 'For 95% confidence, give 0.05.',
    });
  }
  if (tail === -1 || tail === 0 || tail === 1) return { alpha, tail };
  return refuseRange(tail, 'The tail', '-1 (less), 0 (two-sided) or 1 (greater)');
}

function detailsOf({ statistic, df, p, interval }: TestResult, alpha: number): Details {
  return { statistic, ...(df !== undefined && { df }), p, reject: p <= alpha ? 1 : 0, ...interval };
}

function answerWith(p: number, details: Details, env: Environment): Answer {
  if (p === 0) env.warn('The p-value is below 1e-308, too small to hold, so it shows as 0');
  return { value: p, details };
}

/** A word that gives a p-value. Its optional arguments are the significance level and the tail. */
function testWord(
  name: string,
  arity: Arity,
  test: (args: readonly Value[], options: TestOptions) => Work<TestResult>,
): SlicedWord {
  function* run(args: readonly Value[], env: Environment): Work<Answer> {
    const options = optionsFrom(...args.slice(arity[0]));
    const result = yield* test(args, options);
    yield INTERVAL_FUEL;
    const { leastExpected = Infinity } = result;
    if (leastExpected < ENOUGH_EXPECTED && !nearlyEqual(leastExpected, ENOUGH_EXPECTED)) {
      env.warn(`An expected count is below ${ENOUGH_EXPECTED}, so this p-value is only a rough guide`);
    }
    return answerWith(result.p, detailsOf(result, options.alpha), env);
  }
  return { kind: 'sliced', name, arity, givesScalar: true, run };
}

function* anova(args: readonly Value[], env: Environment): Work<Answer> {
  const groups: (readonly number[])[] = [];
  for (const group of args.slice()) groups.push(yield* dataArgument(group, `Group ${groups.length + 1}`));
  const details = yield* oneWayAnova(groups);
  return answerWith(details.p, details, env);
}

export const TEST_WORDS: readonly Word[] = [
  testWord('ttest', [2, 4], function* ([list, mean], options) {
    const data = yield* sampleArgument(list, 'The data');
    return yield* oneSampleTest(data, finiteArgument(mean, 'The hypothesised mean'), options);
  }),
  testWord('ttest2', [2, 4], function* ([a, b], options) {
    const first = yield* sampleArgument(a, 'The first sample');
    return yield* twoSampleTest(first, yield* sampleArgument(b, 'The second sample'), options);
  }),
  testWord('ttestpaired', [2, 4], function* ([a, b], options) {
    const first = yield* sampleArgument(a, 'The first sample');
    const second = yield* dataArgument(b, 'The second sample');
    checkSameLength(first, second, 'Paired samples');
    return yield* pairedTest(first, second, options);
  }),
  testWord('proptest', [3, 5], function* ([count, trials, p0], options) {
    const successes = countArgument(count, 'The number of successes');
    const n = countArgument(positiveArgument(trials, 'The number of trials'), 'The number of trials');
    if (successes > n) throw new Refusal('domain', "There can't be more successes than trials");
    const share = finiteArgument(p0, 'The hypothesised proportion');
    if (share <= 0 || share >= 1) refuseRange(share, 'The hypothesised proportion', 'above 0 and below 1');
    return proportionTest(successes, n, share, options);
  }),
  testWord('chi2gof', [2, 3], function* ([counts, weights]) {
    const observed = yield* sampleArgument(counts, 'The observed list');
    const expected = yield* dataArgument(weights, 'The expected list');
    checkSameLength(observed, expected, 'The observed and expected lists');
    return yield* goodnessOfFit(observed, expected);
  }),
  { kind: 'sliced', name: 'anova', arity: [2, Infinity], givesScalar: true, run: anova },
];
