import { Refusal } from '../../core/refusal';
import { realPart, type Answer, type Details, type Scalar } from '../../core/value';
import type { SeriesAccumulator } from '../../core/work';
import { modulus } from '../complex/arithmetic';
import { exponential, logarithm } from '../complex/exponential';
import { watchSum, type Verdict } from './convergence';
import { differences } from './extrapolation';
import type { Peek } from './outlook';

const MOST_CANCELLATION = 1e7;
/** No series needs this many terms only to drop to 0 by overflowing, unless the overflow cut it short. */
const MOST_TERMS_BEFORE_OVERFLOW = 20;
const SMALLEST_LOGARITHM = Math.log(Number.MIN_VALUE);

function notConverged(hint: string, partial: Scalar, terms: number): Refusal {
  return new Refusal('method', 'Not converged', { hint, details: { partial, terms } });
}

function objection({ ending, terms }: Verdict, overflowed: boolean): string | undefined {
  if (ending === 'unsettled') return 'The series diverges, or settles too slowly to tell. Try a finite end.';
  if (ending === 'not finite')
    return `Term number ${terms + 1} has no finite value. Check the start, or try a finite end.`;
  // `1/ln(k!)` diverges, but reads 0 from k = 171 on.
  const cutShort = ending === 'ran out' && overflowed && terms > MOST_TERMS_BEFORE_OVERFLOW;
  return cutShort ? `Term number ${terms + 1} overflows. Try a form with smaller numbers.` : undefined;
}

function detailsOf(verdict: Verdict, partial: Scalar, overflowed: boolean): Details {
  const { ending, terms } = verdict;
  const hint = objection(verdict, overflowed);
  if (hint) throw notConverged(hint, partial, terms);
  return ending === 'extrapolated' ? { terms, partial, extrapolated: 1 } : { terms };
}

/**
 * Terms that start near their largest and cancel to rounding make 0, as in the series of sin(π). Those of
 * `(-30)^k/k!` swell to 1e12 first, and their rounding buries a true sum of 9e-14.
 */
function afterCancellation({ total, terms, firstSize, largestSize }: Verdict): Scalar {
  const size = modulus(total);
  if (largestSize <= MOST_CANCELLATION * size) return total;
  if (size <= 4e-15 * largestSize && largestSize <= 100 * firstSize) return 0;
  throw notConverged(
    'The terms cancel until only rounding is left. Try a form with smaller terms.',
    total,
    terms,
  );
}

export function createInfiniteSum(from: number, peek: Peek): SeriesAccumulator {
  const sum = watchSum(from, 0, peek);
  return {
    add: sum.add,
    finish(overflowed = false): Answer {
      const verdict = sum.verdict();
      const details = detailsOf(verdict, verdict.partial, overflowed);
      return { value: afterCancellation(verdict), details };
    },
  };
}

/** Whether logarithms fall without end: those of `1 - 1/k` lose ln 2 over every block. */
function sinksToZero({ ending, blocks }: Verdict): boolean {
  const totals = blocks.slice(-3).map(({ re }) => re);
  const [before, last] = differences(totals);
  if (ending !== 'unsettled' || !(last < 0)) return false;
  // A fall that doubles with the blocks may yet end, as that of `1 - 1/(k^2 + 1e14)` does.
  const ratio = last / before;
  return totals[2] < SMALLEST_LOGARITHM ? ratio > 1 : last / Math.abs(1 - ratio) < SMALLEST_LOGARITHM;
}

/** A product converges when the sum of its factors' logarithms does. */
export function createInfiniteProduct(from: number, peek: Peek): SeriesAccumulator {
  const { add, verdict } = watchSum(from, 1, (index) => logarithm(peek(index)));
  let allReal = true;
  let metZero = false;
  const productOf = (logs: Scalar): Scalar => (allReal ? realPart(exponential(logs)) : exponential(logs));
  return {
    add(factor: Scalar): boolean {
      if (typeof factor !== 'number') allReal = false;
      else if (factor > 0.9999 && factor < 1.0001) {
        // Nearly every factor is this close to 1, where the logarithm's series is exact and far cheaper.
        const u = factor - 1;
        return add(u * (1 - u * (1 / 2 - u * (1 / 3 - u / 4))));
      }
      metZero = factor === 0;
      return metZero || add(logarithm(factor));
    },
    finish(overflowed = false): Answer {
      const logs = verdict();
      if (metZero) return { value: 0, details: { terms: logs.terms + 1 } };
      if (sinksToZero(logs))
        return {
          value: 0,
          details: { terms: logs.terms, partial: productOf(logs.partial), extrapolated: 1 },
        };
      const details = detailsOf(logs, productOf(logs.partial), overflowed);
      return { value: productOf(logs.total), details };
    },
  };
}
