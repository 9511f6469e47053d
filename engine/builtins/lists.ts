import { Refusal } from '../core/refusal';
import type { Environment } from '../core/settings';
import { isList, type Answer, type List, type Value } from '../core/value';
import { checked, OVERFLOW } from '../core/warnings';
import type { Work } from '../core/work';
import { correlation } from '../numerics/statistics/correlation';
import { moments, type Moments } from '../numerics/statistics/moments';
import { sorted } from '../numerics/statistics/order';
import { quantiles } from '../numerics/statistics/quantiles';
import { inStrides, listInStrides } from '../numerics/strides';
import { AGGREGATE_WORDS, aggregateWord } from './aggregates';
import { dataArgument, listArgument } from './arguments';
import { refuseOrder } from './arithmetic/comparison';
import { checkSameLength, probabilityArgument, sampleArgument } from './parameters';
import type { Word } from './word';

const SMALLEST_FULL_DOUBLE = 2 ** -1022;

function* momentsOf(list: List): Work<Moments> {
  return yield* moments(yield* sampleArgument(list, 'The data'));
}

/** Data near 1e±200 has an sd that a double holds, and a variance that it doesn't. */
function checkedVariance({ variance, sd }: Moments, env: Environment): number {
  if (variance === Infinity) env.warn(OVERFLOW);
  if (sd > 0 && variance < SMALLEST_FULL_DOUBLE) env.warn('Underflow: the variance is too small to hold');
  return variance;
}

function* sort(args: readonly Value[]): Work<Answer> {
  const list = listArgument(args[0], 'The argument of sort');
  yield* inStrides(list.length, (start, end) => {
    for (let at = start; at < end; at++) {
      const x = list[at];
      if (typeof x !== 'number') refuseOrder();
      if (x !== x) throw new Refusal('domain', 'The list holds NaN, which has no place in an order');
    }
  });
  return { value: yield* sorted(list as readonly number[]) };
}

function* quantile([list, p]: readonly Value[]): Work<Answer> {
  const data = yield* dataArgument(list, 'The data');
  const wanted = isList(p) ? p : [p];
  const shares = yield* listInStrides(wanted.length, (at) => probabilityArgument(wanted[at], 'The share p'));
  const found = yield* quantiles(data, shares);
  return { value: isList(p) ? found : found[0] };
}

function* corr([first, second]: readonly Value[]): Work<Answer> {
  const xs = yield* sampleArgument(first, 'The first list');
  const ys = yield* sampleArgument(second, 'The second list');
  checkSameLength(xs, ys, 'The two lists');
  return { value: yield* correlation(xs, ys) };
}

function* summary(args: readonly Value[], env: Environment): Work<Answer> {
  const data = yield* sampleArgument(args[0], 'The data');
  const figures = yield* moments(data);
  const { count, mean, sd, min, max } = figures;
  const variance = checkedVariance(figures, env);
  const [q1, median, q3] = yield* quantiles(data, [0.25, 0.5, 0.75]);
  return { value: mean, details: { n: count, mean, median, sd, variance, min, max, q1, q3 } };
}

export const LIST_WORDS: readonly Word[] = [
  {
    kind: 'plain',
    name: 'len',
    arity: [1, 1],
    givesScalar: true,
    run: (args) => listArgument(args[0], 'The argument of len').length,
  },
  { kind: 'sliced', name: 'sort', arity: [1, 1], run: sort },
  ...AGGREGATE_WORDS,
  aggregateWord('median', function* (list) {
    return (yield* quantiles(yield* dataArgument(list, 'The data'), [0.5]))[0];
  }),
  aggregateWord('sd', function* (list, env) {
    return checked((yield* momentsOf(list)).sd, env, 0);
  }),
  aggregateWord('variance', function* (list, env) {
    return checkedVariance(yield* momentsOf(list), env);
  }),
  { kind: 'sliced', name: 'quantile', arity: [2, 2], run: quantile },
  { kind: 'sliced', name: 'corr', arity: [2, 2], givesScalar: true, run: corr },
  { kind: 'sliced', name: 'summary', arity: [1, 1], givesScalar: true, run: summary },
];
