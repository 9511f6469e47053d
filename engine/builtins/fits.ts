import { MAX_MATRIX_SIDE } from '../core/limits';
import { Refusal } from '../core/refusal';
import type { Environment } from '../core/settings';
import { isList, isMatrix, type Answer, type List, type Value } from '../core/value';
import { checked } from '../core/warnings';
import type { Work } from '../core/work';
import { polynomialOf } from '../numerics/fit/horner';
import { fitLogModel, type LogModel } from '../numerics/fit/log-fit';
import { fitPolynomial, type Fit } from '../numerics/fit/polynomial-fit';
import { polynomialRoots } from '../numerics/fit/roots';
import { requireFinite } from '../numerics/matrix/checks';
import { inStrides } from '../numerics/strides';
import { dataArgument, listArgument, wholeArgument } from './arguments';
import type { SlicedWord, Word } from './word';

const MAX_FIT_DEGREE = 10;
/** Enough for the characteristic polynomial of any matrix. */
const MAX_ROOTS = MAX_MATRIX_SIDE;
const MAX_COEFFICIENTS = 1000;
/** Past this, adding up the terms leaves under seven digits. */
const HEAVY_CANCELLATION = 1e9;

function* pointsArgument(args: readonly Value[]): Work<{ xs: readonly number[]; ys: readonly number[] }> {
  const xs = yield* dataArgument(args[0], 'The x data');
  const ys = yield* dataArgument(args[1], 'The y data');
  if (xs.length !== ys.length)
    throw new Refusal('usage', `Each x needs one y, but there are ${xs.length} x and ${ys.length} y values`);
  return { xs, ys };
}

/** `centre` and `centred` are for the Curve Fit screen. They aren't enumerable, so nothing else lists them. */
function answerOf(fit: Fit): Answer {
  const details = {
    r2: fit.r2,
    residuals: fit.residuals,
    ...(fit.standardErrors && { stderr: fit.standardErrors }),
  };
  Object.defineProperties(details, { centre: { value: fit.centre }, centred: { value: fit.centred } });
  return { value: fit.coefficients, details };
}

function* polyfit(args: readonly Value[], env: Environment): Work<Answer> {
  const degree = wholeArgument(args[2], 'The degree');
  if (degree < 0 || degree > MAX_FIT_DEGREE)
    throw new Refusal('domain', `The degree must be from 0 to ${MAX_FIT_DEGREE}`);
  const { xs, ys } = yield* pointsArgument(args);
  const fit = yield* fitPolynomial(xs, ys, degree);
  if (fit.cancellation > HEAVY_CANCELLATION)
    env.warn(
      `These coefficients lose digits when their terms are added; measure x from ${fit.centre} to keep them`,
    );
  return answerOf(fit);
}

function logFitWord(name: string, model: LogModel): SlicedWord {
  function* run(args: readonly Value[]): Work<Answer> {
    const { xs, ys } = yield* pointsArgument(args);
    return answerOf(yield* fitLogModel(model, xs, ys));
  }
  return { kind: 'sliced', name, arity: [2, 2], run };
}

function coefficientsArgument(value: Value): List {
  const coefficients = listArgument(value, 'The coefficients');
  if (coefficients.length === 0) throw new Refusal('domain', 'The list of coefficients is empty');
  if (coefficients.length > MAX_COEFFICIENTS)
    throw new Refusal('limit', `A polynomial has at most ${MAX_COEFFICIENTS} coefficients`);
  requireFinite(coefficients, 'The list of coefficients');
  return coefficients;
}

function* polyval(args: readonly Value[], env: Environment): Work<Answer> {
  const coefficients = coefficientsArgument(args[0]);
  const valueAt = polynomialOf(coefficients);
  const x = args[1];
  const cells = isList(x) ? x.slice() : isMatrix(x) ? x.cells.slice() : [x];
  const evaluate = (from: number, to: number): void => {
    for (let at = from; at < to; at++) cells[at] = checked(valueAt(cells[at]), env, cells[at]);
  };
  yield* inStrides(cells.length, evaluate, 12 * coefficients.length);
  return { value: isList(x) ? cells : isMatrix(x) ? { ...x, cells } : cells[0] };
}

function* polyroots(args: readonly Value[]): Work<Answer> {
  const given = coefficientsArgument(args[0]);
  const start = given.findIndex((coefficient) => coefficient !== 0);
  if (start < 0) throw new Refusal('domain', 'All the coefficients are 0, so every number is a root');
  if (given.length - start - 1 > MAX_ROOTS)
    throw new Refusal('limit', `Roots are found up to degree ${MAX_ROOTS}`);
  return { value: yield* polynomialRoots(given.slice(start)) };
}

export const FIT_WORDS: readonly Word[] = [
  { kind: 'sliced', name: 'polyfit', arity: [3, 3], run: polyfit },
  { kind: 'sliced', name: 'polyval', arity: [2, 2], run: polyval },
  { kind: 'sliced', name: 'polyroots', arity: [1, 1], run: polyroots },
  logFitWord('expfit', { title: 'An exponential fit', logX: false, logY: true }),
  logFitWord('powerfit', { title: 'A power fit', logX: true, logY: true }),
  logFitWord('logfit', { title: 'A logarithmic fit', logX: true, logY: false }),
];
