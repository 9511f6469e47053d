import type { Value } from '../../core/value';
import type { BinarySymbol } from '../../syntax/tree';
import type { Operand } from '../machine/operand';
import {
  byMeaning,
  comparison,
  constantOver,
  overConstant,
  product,
  quotient,
  scaled,
  shifted,
  square,
  sum,
  type Closure,
  type Meaning,
  type Verdicts,
} from './fast-paths';

const VERDICTS: Partial<Record<BinarySymbol, Verdicts>> = {
  '==': [0, 1, 0],
  '!=': [1, 0, 1],
  '<': [1, 0, 0],
  '<=': [1, 1, 0],
  '>': [0, 0, 1],
  '>=': [0, 1, 1],
};

function withLeftConstant(
  symbol: BinarySymbol,
  c: number,
  b: Operand,
  meaning: Meaning,
): Closure | undefined {
  const ofRight = (y: Value): Value => meaning(c, y);
  if (symbol === '+') return shifted(b, c, ofRight);
  if (symbol === '*') return scaled(b, c, ofRight);
  return symbol === '/' ? constantOver(c, b, ofRight) : undefined;
}

function withRightConstant(
  symbol: BinarySymbol,
  a: Operand,
  c: number,
  meaning: Meaning,
): Closure | undefined {
  const ofLeft = (x: Value): Value => meaning(x, c);
  if (symbol === '+' || symbol === '-') return shifted(a, symbol === '+' ? c : -c, ofLeft);
  if (symbol === '*') return scaled(a, c, ofLeft);
  if (symbol === '/') return overConstant(a, c, ofLeft);
  return symbol === '^' && c === 2 ? square(a, ofLeft) : undefined;
}

function realConstant(operand: Operand): number | undefined {
  return operand.constant && typeof operand.v === 'number' ? operand.v : undefined;
}

function withoutConstant(symbol: BinarySymbol, a: Operand, b: Operand, meaning: Meaning): Closure {
  if (symbol === '+' || symbol === '-') return sum(a, symbol === '+' ? 1 : -1, b, meaning);
  if (symbol === '*') return product(a, b, meaning);
  if (symbol === '/') return quotient(a, b, meaning);
  const verdicts = VERDICTS[symbol];
  return verdicts ? comparison(a, b, verdicts, meaning) : byMeaning(a, b, meaning);
}

/** Picks the fastest closure for an operator between two operands that are each one number. */
export function binaryClosure(symbol: BinarySymbol, a: Operand, b: Operand, meaning: Meaning): Closure {
  const left = realConstant(a);
  const right = realConstant(b);
  return (
    (right !== undefined && withRightConstant(symbol, a, right, meaning)) ||
    (left !== undefined && withLeftConstant(symbol, left, b, meaning)) ||
    withoutConstant(symbol, a, b, meaning)
  );
}
