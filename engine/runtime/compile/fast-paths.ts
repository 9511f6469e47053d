import type { Value } from '../../core/value';
import type { BinarySymbol } from '../../syntax/tree';
import type { Operand } from './operand';

// On Hermes a call costs more than the arithmetic in it. So the closures of the commonest operators settle the
// plain case themselves: two real numbers, a finite result, and no rounding noise in sight. Everything else goes
// to `meaning`, the operator's one definition, which would give the same in the plain case.
// They don't even ask for types: arithmetic on a complex number's object gives NaN, which fails each test.

type Meaning = (x: Value, y: Value) => Value;
type Shape = (a: Operand, b: Operand, meaning: Meaning) => () => Value;

/** For `+` the sign is 1 and for `-` it is -1. The margin is positive where no leading digit cancels. */
function sumShape(sign: number): Shape {
  return (a, b, meaning) => {
    const runA = a.run;
    const runB = b.run;
    return () => {
      const x = (runA ? runA() : a.v) as number;
      const y = (runB ? runB() : b.v) as number;
      const term = sign * y;
      const sum = x + term;
      const margin = sum * sum + x * term;
      if ((margin > 0 && margin < 1e308) || ((x | 0) === x && (y | 0) === y)) return sum;
      return meaning(x, y);
    };
  };
}

const productShape: Shape = (a, b, meaning) => {
  const runA = a.run;
  const runB = b.run;
  return () => {
    const x = (runA ? runA() : a.v) as number;
    const y = (runB ? runB() : b.v) as number;
    const product = x * y;
    if (product - product === 0) return product;
    return meaning(x, y);
  };
};

const quotientShape: Shape = (a, b, meaning) => {
  const runA = a.run;
  const runB = b.run;
  return () => {
    const x = (runA ? runA() : a.v) as number;
    const y = (runB ? runB() : b.v) as number;
    const quotient = x / y;
    if (quotient - quotient === 0) return quotient;
    return meaning(x, y);
  };
};

const squareShape: Shape = (a, _two, meaning) => {
  const runA = a.run;
  return () => {
    const x = (runA ? runA() : a.v) as number;
    const square = x * x;
    if (square < 1e308) return square;
    return meaning(x, 2);
  };
};

/** Takes the comparison's answers for a left side that is plainly less, the same, and plainly greater. */
function comparisonShape(less: number, same: number, greater: number): Shape {
  return (a, b, meaning) => {
    const runA = a.run;
    const runB = b.run;
    return () => {
      const x = (runA ? runA() : a.v) as number;
      const y = (runB ? runB() : b.v) as number;
      const gap = x - y;
      if (gap * gap > 1e-28 * x * x) return gap < 0 ? less : greater;
      if (gap === 0) return same;
      return meaning(x, y);
    };
  };
}

const plainShape: Shape = (a, b, meaning) => {
  const runA = a.run;
  const runB = b.run;
  return () => meaning(runA ? runA() : a.v, runB ? runB() : b.v);
};

const SHAPES: Partial<Record<BinarySymbol, Shape>> = {
  '+': sumShape(1),
  '-': sumShape(-1),
  '*': productShape,
  '/': quotientShape,
  '==': comparisonShape(0, 1, 0),
  '!=': comparisonShape(1, 0, 1),
  '<': comparisonShape(1, 0, 0),
  '<=': comparisonShape(1, 1, 0),
  '>': comparisonShape(0, 0, 1),
  '>=': comparisonShape(0, 1, 1),
};

/** The closure for an operator between two operands that are each one number. */
export function binaryClosure(symbol: BinarySymbol, a: Operand, b: Operand, meaning: Meaning): () => Value {
  const shape = symbol === '^' && b.constant && b.v === 2 ? squareShape : (SHAPES[symbol] ?? plainShape);
  return shape(a, b, meaning);
}
