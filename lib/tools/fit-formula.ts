import { formatValue, valueToText, type NumberFormat, type Success } from '@/engine';
import type { Range } from '@/lib/plot/layers';

import { measuredFrom, type FitForm, type FitRequest, type Model } from './fit';

export interface Curve {
  readonly model: Model;
  /** Highest power first, or [a, b]. */
  readonly coefficients: readonly number[];
  readonly origin?: number;
}

type Term = readonly [coefficient: number, factor: string];
type WriteNumber = (number: number) => string;

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶';

/** The curve with the coefficients that the line gave. */
export function statedCurve({ model, origin }: FitRequest, { value }: Success): Curve {
  return { model, coefficients: value as number[], origin };
}

export function isNearZero({ min, max }: Range): boolean {
  return Math.max(min, -max) <= max - min;
}

/** The curve in a form whose terms don't cancel: centred, unless it is of low degree with x near 0. */
export function preciseCurve(request: FitRequest, outcome: Success): Curve {
  const { model, origin, xRange } = request;
  const centre = outcome.details.centre as number;
  const coefficients = outcome.details.centred as number[];
  if (origin !== undefined || (isNearZero(xRange) && coefficients.length <= 3))
    return statedCurve(request, outcome);
  return { model, coefficients, origin: centre };
}

function termsOf({ model, coefficients }: Curve, bare: string, write: WriteNumber): Term[] {
  const x = bare.length === 1 ? bare : `(${bare})`;
  const [a, b] = coefficients;
  if (model === 'logarithmic')
    return [
      [a, ''],
      [b, `ln(${bare})`],
    ];
  if (model === 'exponential') return [[a, b === 0 ? '' : `exp(${sumOf([[b, x]], write)})`]];
  if (model === 'power') return [[a, `${x}^${write(b)}`]];
  return coefficients.map((coefficient, at) => {
    const power = coefficients.length - 1 - at;
    return [coefficient, ['', x][power] ?? `${x}^${power}`];
  });
}

function sumOf(terms: readonly Term[], write: WriteNumber): string {
  const parts = terms
    .filter(([coefficient]) => coefficient !== 0)
    .map(([coefficient, factor], at) => {
      const size = write(Math.abs(coefficient));
      const product = factor === '' ? size : size === '1' ? factor : `${size}*${factor}`;
      if (at === 0) return coefficient < 0 ? `-${product}` : product;
      return `${coefficient < 0 ? '-' : '+'} ${product}`;
    });
  return parts.join(' ') || '0';
}

/** An expression in x, with every bit of each coefficient. */
export function bodyOf(curve: Curve): string {
  return sumOf(termsOf(curve, measuredFrom('x', curve.origin, curve.model), valueToText), valueToText);
}

/** As a textbook prints it: "y = 2·x² − 3". A sign stays with its term where the line wraps. */
export function equationOf(curve: Curve, format: NumberFormat): string {
  const write: WriteNumber = (number) => formatValue(number, format);
  const measured = measuredFrom('x', curve.origin, curve.model);
  const [letter, meaning] = measured === 'x' ? ['x', ''] : ['u', `\nwhere u = ${measured}`];
  return `y = ${sumOf(termsOf(curve, letter, write), write)}${meaning}`
    .replace('*exp(', ' * exp(')
    .replace('exp(', 'e^(')
    .replace(/\^([2-6])(?=\s|$)/g, (_, power: string) => SUPERSCRIPTS[Number(power)])
    .replace(/ ([-+*]) /g, ' $1\u00a0')
    .replace(/\*/g, '·')
    .replace(/([^e])-/g, '$1−');
}

function powersOfX(degree: number): string[] {
  return Array.from(
    { length: degree + 1 },
    (_, power) => ['', 'x'][power] ?? `x${SUPERSCRIPTS[power]}`,
  ).reverse();
}

export function coefficientNames({ model, coefficients }: Curve): string[] {
  if (model === 'linear') return ['Slope', 'Intercept'];
  if (model !== 'polynomial') return ['a', 'b'];
  return powersOfX(coefficients.length - 1).map((power) => power || 'Constant');
}

/** The model in general: "y = a·x^b". */
export function shapeOf({ model, degree }: FitForm): string {
  const shapes = {
    linear: 'slope·x + intercept',
    polynomial: powersOfX(degree)
      .map((power, at) => `${'abcdfgh'[at]}${power && '·'}${power}`)
      .join(' + '),
    exponential: 'a·e^(b·x)',
    power: 'a·x^b',
    logarithmic: 'a + b·ln(x)',
  };
  return `y = ${shapes[model]}`;
}
