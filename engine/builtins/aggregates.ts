import { Refusal } from '../core/refusal';
import type { Environment } from '../core/settings';
import {
  complex,
  imaginaryPart,
  isScalar,
  realPart,
  type Answer,
  type List,
  type Scalar,
  type Value,
} from '../core/value';
import { checked, isFiniteScalar } from '../core/warnings';
import { runToEnd, type Work } from '../core/work';
import { createFiniteProduct } from '../numerics/series/finite';
import { totals } from '../numerics/statistics/total';
import { inStrides, listInStrides } from '../numerics/strides';
import { refuseOrder } from './arithmetic/comparison';
import { cellsOf } from './mapping';
import type { SlicedWord } from './word';

/** Boils a list that isn't empty down to one number. */
type Aggregate = (list: List, env: Environment) => Work<Scalar>;

function gather(name: string, args: readonly Value[]): List {
  const [first] = args;
  if (args.length === 1 && !isScalar(first)) {
    if (cellsOf(first).length === 0) throw new Refusal('domain', `An empty list has no ${name}`);
    return cellsOf(first);
  }
  if (args.every(isScalar)) return args.slice();
  throw new Refusal('usage', `${name} takes one list, or several numbers`);
}

/** A word that takes a list, the cells of a matrix, or loose numbers. */
export function aggregateWord(name: string, aggregate: Aggregate): SlicedWord {
  return {
    kind: 'sliced',
    name,
    arity: [1, Infinity],
    givesScalar: true,
    quick: (args, env) => runToEnd(aggregate(args as List, env)),
    *run(args, env): Work<Answer> {
      return { value: yield* aggregate(gather(name, args), env) };
    },
  };
}

function holdsComplex(list: List, start: number, end: number): boolean {
  for (let at = start; at < end; at++) if (typeof list[at] !== 'number') return true;
  return false;
}

/** Warns of overflow, unless the list held an infinite value already. */
function checkedAgainst(list: List, result: Scalar, env: Environment): Scalar {
  return isFiniteScalar(result) ? result : checked(result, env, list.find((z) => !isFiniteScalar(z)) ?? 0);
}

function total(figure: 'sum' | 'mean'): Aggregate {
  return function* (list, env) {
    let isReal = true;
    yield* inStrides(list.length, (start, end) => {
      isReal &&= !holdsComplex(list, start, end);
    });
    if (isReal) return checkedAgainst(list, (yield* totals(list as readonly number[]))[figure], env);
    const re = yield* totals(yield* listInStrides(list.length, (at) => realPart(list[at])));
    const im = yield* totals(yield* listInStrides(list.length, (at) => imaginaryPart(list[at])));
    return checkedAgainst(list, complex(re[figure], im[figure]), env);
  };
}

function* product(list: List, env: Environment): Work<Scalar> {
  const { add, finish } = createFiniteProduct(env);
  yield* inStrides(list.length, (start, end) => {
    for (let at = start; at < end; at++) add(list[at]);
  });
  return finish().value as Scalar;
}

/** The furthest in a direction, of `first` and a stretch of the list. A NaN anywhere makes it NaN. */
function furthest(direction: number, first: number, list: List, start: number, end: number): number {
  let best = first;
  for (let at = start; at < end; at++) {
    const x = list[at];
    if (typeof x !== 'number') refuseOrder();
    if (x * direction > best * direction || x !== x) best = x;
  }
  return best;
}

function extremeWord(name: string, direction: number): SlicedWord {
  const worst = -direction * Infinity;
  function* extreme(list: List): Work<number> {
    let best = worst;
    yield* inStrides(list.length, (start, end) => {
      best = furthest(direction, best, list, start, end);
    });
    return best;
  }
  return {
    ...aggregateWord(name, extreme),
    // `max(list, 0)` works cell by cell, so that a function written with it maps like any other.
    maps: true,
    quick: (args) => furthest(direction, worst, args as List, 0, args.length),
  };
}

export const AGGREGATE_WORDS: readonly SlicedWord[] = [
  aggregateWord('sum', total('sum')),
  aggregateWord('mean', total('mean')),
  aggregateWord('prod', product),
  extremeWord('min', -1),
  extremeWord('max', 1),
];
