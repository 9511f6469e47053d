import type { Value } from '../../core/value';
import type { BinarySymbol } from '../../syntax/tree';
import type { Operand } from '../machine/operand';

// On Hermes a call costs more than the arithmetic in it. So the closures of the commonest operations settle the
// plain case themselves: real numbers, a finite result, and no rounding noise in sight. Everything else goes to
// `meaning`, the operation's one definition, which would give the same in the plain case.
//
// They don't even ask for types, because arithmetic on a complex number's object gives NaN, which fails every
// test. `r - r < 1` is the cheapest test that r is finite. Where one side is a real constant, `c`, the closure
// holds the number itself.

type Meaning = (x: Value, y: Value) => Value;
type Closure = () => Value;

/** x + sign·y. The margin is positive and finite where no leading digit cancels and nothing overflows. */
function sum(a: Operand, sign: number, b: Operand, meaning: Meaning): Closure {
  const runA = a.run;
  const runB = b.run;
  return () => {
    const x = (runA ? runA() : a.v) as number;
    const y = (runB ? runB() : b.v) as number;
    const left = +x;
    const right = sign * y;
    const r = left + right;
    const margin = r * r + left * right;
    return margin > 0 && margin < 1e308 ? r : meaning(x, y);
  };
}

/** x + c. Small whole numbers, such as a recursion's `n - 1`, are exact even where they cancel. */
function shifted(a: Operand, c: number, meaning: (x: Value) => Value): Closure {
  const runA = a.run;
  const isWhole = (c | 0) === c;
  return () => {
    const x = (runA ? runA() : a.v) as number;
    const r = +x + c;
    const margin = r * r + x * c;
    return (margin > 0 && margin < 1e308) || (isWhole && (x | 0) === x) ? r : meaning(x);
  };
}

function product(a: Operand, b: Operand, meaning: Meaning): Closure {
  const runA = a.run;
  const runB = b.run;
  return () => {
    const x = (runA ? runA() : a.v) as number;
    const y = (runB ? runB() : b.v) as number;
    const r = x * y;
    return r - r < 1 ? r : meaning(x, y);
  };
}

export function scaled(a: Operand, c: number, meaning: (x: Value) => Value): Closure {
  const runA = a.run;
  return () => {
    const x = (runA ? runA() : a.v) as number;
    const r = c * x;
    return r - r < 1 ? r : meaning(x);
  };
}

function quotient(a: Operand, b: Operand, meaning: Meaning): Closure {
  const runA = a.run;
  const runB = b.run;
  return () => {
    const x = (runA ? runA() : a.v) as number;
    const y = (runB ? runB() : b.v) as number;
    const r = x / y;
    return r - r < 1 ? r : meaning(x, y);
  };
}

function constantOver(c: number, b: Operand, meaning: Meaning): Closure {
  const runB = b.run;
  return () => {
    const y = (runB ? runB() : b.v) as number;
    const r = c / y;
    return r - r < 1 ? r : meaning(c, y);
  };
}

function square(a: Operand, meaning: Meaning): Closure {
  const runA = a.run;
  return () => {
    const x = (runA ? runA() : a.v) as number;
    const r = x * x;
    return r < 1e308 ? r : meaning(x, 2);
  };
}

/** A comparison's answers for a left side that is plainly less, the same, and plainly greater. */
type Verdicts = readonly [less: number, same: number, greater: number];

const VERDICTS: Partial<Record<BinarySymbol, Verdicts>> = {
  '==': [0, 1, 0],
  '!=': [1, 0, 1],
  '<': [1, 0, 0],
  '<=': [1, 1, 0],
  '>': [0, 0, 1],
  '>=': [0, 1, 1],
};

function comparison(a: Operand, b: Operand, [less, same, greater]: Verdicts, meaning: Meaning): Closure {
  const runA = a.run;
  const runB = b.run;
  return () => {
    const x = (runA ? runA() : a.v) as number;
    const y = (runB ? runB() : b.v) as number;
    const gap = x - y;
    if (gap * gap > 1e-28 * x * x) return gap < 0 ? less : greater;
    return gap === 0 ? same : meaning(x, y);
  };
}

export function byMeaning(a: Operand, b: Operand, meaning: Meaning): Closure {
  const runA = a.run;
  const runB = b.run;
  return () => meaning(runA ? runA() : a.v, runB ? runB() : b.v);
}

/** A word by its `native` function, whose value stands where its size is between 1e-9 and 1e9. */
export function natively(a: Operand, native: (x: number) => number, meaning: (x: Value) => Value): Closure {
  const runA = a.run;
  return () => {
    const x = (runA ? runA() : a.v) as number;
    const r = native(x);
    const size = r * r;
    return size > 1e-18 && size < 1e18 ? r : meaning(x);
  };
}

function realConstant(operand: Operand): number | undefined {
  return operand.constant && typeof operand.v === 'number' ? operand.v : undefined;
}

function withLeftConstant(
  symbol: BinarySymbol,
  c: number,
  b: Operand,
  meaning: Meaning,
): Closure | undefined {
  if (symbol === '+') return shifted(b, c, (y) => meaning(c, y));
  if (symbol === '*') return scaled(b, c, (y) => meaning(c, y));
  return symbol === '/' ? constantOver(c, b, meaning) : undefined;
}

function withRightConstant(
  symbol: BinarySymbol,
  a: Operand,
  c: number,
  meaning: Meaning,
): Closure | undefined {
  if (symbol === '+' || symbol === '-') return shifted(a, symbol === '+' ? c : -c, (x) => meaning(x, c));
  if (symbol === '*') return scaled(a, c, (x) => meaning(x, c));
  return symbol === '^' && c === 2 ? square(a, meaning) : undefined;
}

function withoutConstant(symbol: BinarySymbol, a: Operand, b: Operand, meaning: Meaning): Closure {
  if (symbol === '+' || symbol === '-') return sum(a, symbol === '+' ? 1 : -1, b, meaning);
  if (symbol === '*') return product(a, b, meaning);
  if (symbol === '/') return quotient(a, b, meaning);
  const verdicts = VERDICTS[symbol];
  return verdicts ? comparison(a, b, verdicts, meaning) : byMeaning(a, b, meaning);
}

/** The closure for an operator between two operands that are each one number. */
export function binaryClosure(symbol: BinarySymbol, a: Operand, b: Operand, meaning: Meaning): Closure {
  const left = realConstant(a);
  const right = realConstant(b);
  return (
    (right !== undefined && withRightConstant(symbol, a, right, meaning)) ||
    (left !== undefined && withLeftConstant(symbol, left, b, meaning)) ||
    withoutConstant(symbol, a, b, meaning)
  );
}
