import type { Value } from '../../core/value';
import type { Operand } from '../machine/operand';

// On Hermes a call costs more than the arithmetic in it. So the closures of the commonest operations settle the
// plain case themselves: real numbers, a finite result, and no rounding noise in sight. Everything else goes to
// `meaning`, the operation's one definition, which would give the same in the plain case.
//
// They don't even ask for types, because arithmetic on a complex number's object gives NaN, which fails every
// test. `r - r < 1` is the cheapest test that r is finite. Where one side is a real constant, `c`, the closure
// holds the number itself.

export type Meaning = (x: Value, y: Value) => Value;
type UnaryMeaning = (x: Value) => Value;

/** One operation on `operand`, which the closure around it can do itself and so save a call. */
interface Inner {
  readonly operand: Operand;
  readonly meaning: UnaryMeaning;
}

interface Multiple extends Inner {
  readonly factor: number;
}

export interface Closure {
  (): Value;
  multiple?: Multiple;
  square?: Inner;
}

function asMultiple(operand: Operand): Multiple {
  return (operand.run as Closure | undefined)?.multiple ?? { factor: 1, operand, meaning: (x) => x };
}

/** a ± b. The margin is positive and finite where no leading digit cancels and nothing overflows. */
export function sum(a: Operand, sign: number, b: Operand, meaning: Meaning): Closure {
  const { operand, factor, meaning: multiply } = asMultiple(b);
  // This subtracts the opposite, because `+` would join a complex number's object as text.
  const opposite = -sign * factor;
  const runA = a.run;
  const runB = operand.run;
  return () => {
    const x = (runA ? runA() : a.v) as number;
    const y = (runB ? runB() : operand.v) as number;
    const taken = opposite * y;
    const r = x - taken;
    const margin = r * r - x * taken;
    return margin > 0 && margin < 1e308 ? r : meaning(x, multiply(y));
  };
}

/** a + c. Small whole numbers, such as a recursion's `n - 1`, are exact even where they cancel. */
export function shifted(a: Operand, c: number, meaning: UnaryMeaning): Closure {
  const { operand, factor, meaning: multiply } = asMultiple(a);
  const { run } = operand;
  const isWhole = (c | 0) === c;
  return () => {
    const x = (run ? run() : operand.v) as number;
    const left = factor * x;
    const r = left + c;
    const margin = r * r + left * c;
    return (margin > 0 && margin < 1e308) || (isWhole && (left | 0) === left) ? r : meaning(multiply(x));
  };
}

export function product(a: Operand, b: Operand, meaning: Meaning): Closure {
  const runA = a.run;
  const runB = b.run;
  return () => {
    const x = (runA ? runA() : a.v) as number;
    const y = (runB ? runB() : b.v) as number;
    const r = x * y;
    return r - r < 1 ? r : meaning(x, y);
  };
}

export function scaled(operand: Operand, factor: number, meaning: UnaryMeaning): Closure {
  const { run } = operand;
  const closure: Closure = () => {
    const x = (run ? run() : operand.v) as number;
    const r = factor * x;
    return r - r < 1 ? r : meaning(x);
  };
  closure.multiple = { operand, factor, meaning };
  return closure;
}

export function quotient(a: Operand, b: Operand, meaning: Meaning): Closure {
  const runA = a.run;
  const runB = b.run;
  return () => {
    const x = (runA ? runA() : a.v) as number;
    const y = (runB ? runB() : b.v) as number;
    const r = x / y;
    return r - r < 1 ? r : meaning(x, y);
  };
}

export function overConstant(a: Operand, c: number, meaning: UnaryMeaning): Closure {
  const { operand, factor, meaning: multiply } = asMultiple(a);
  const { run } = operand;
  return () => {
    const x = (run ? run() : operand.v) as number;
    const r = (factor * x) / c;
    return r - r < 1 ? r : meaning(multiply(x));
  };
}

function overSquare(c: number, { operand, meaning: toSquare }: Inner, meaning: UnaryMeaning): Closure {
  const { run } = operand;
  return () => {
    const x = (run ? run() : operand.v) as number;
    const divisor = x * x;
    const r = c / divisor;
    return (r + divisor) * 0 < 1 ? r : meaning(toSquare(x));
  };
}

export function constantOver(c: number, b: Operand, meaning: UnaryMeaning): Closure {
  const run: Closure | undefined = b.run;
  if (run?.square) return overSquare(c, run.square, meaning);
  return () => {
    const y = (run ? run() : b.v) as number;
    const r = c / y;
    return r - r < 1 ? r : meaning(y);
  };
}

export function square(operand: Operand, meaning: UnaryMeaning): Closure {
  const { run } = operand;
  const closure: Closure = () => {
    const x = (run ? run() : operand.v) as number;
    const r = x * x;
    return r < 1e308 ? r : meaning(x);
  };
  closure.square = { operand, meaning };
  return closure;
}

/** A comparison's answers for a left side that is plainly less, the same, and plainly greater. */
export type Verdicts = readonly [less: number, same: number, greater: number];

export function comparison(
  a: Operand,
  b: Operand,
  [less, same, greater]: Verdicts,
  meaning: Meaning,
): Closure {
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
export function natively(a: Operand, native: (x: number) => number, meaning: UnaryMeaning): Closure {
  const runA = a.run;
  return () => {
    const x = (runA ? runA() : a.v) as number;
    const r = native(x);
    const size = r * r;
    return size > 1e-18 && size < 1e18 ? r : meaning(x);
  };
}
