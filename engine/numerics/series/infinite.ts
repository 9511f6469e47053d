import { Refusal } from '../../core/refusal';
import { complex, imaginaryPart, realPart, type Answer, type Scalar } from '../../core/value';
import type { SeriesAccumulator } from '../../core/work';
import { modulus } from '../complex/arithmetic';
import { logarithm } from '../complex/exponential';
import { watchSum, type Verdict } from './convergence';

const MOST_CANCELLATION = 1e7;

function notConverged(hint: string, partial: Scalar, terms: number): Refusal {
  return new Refusal('method', 'Not converged', { hint, details: { partial, terms } });
}

function answerFor({ ending, terms }: Verdict, value: Scalar): Answer {
  if (ending === 'converged') return { value, details: { terms } };
  if (ending === 'extrapolated') return { value, details: { terms, extrapolated: 1 } };
  const hint =
    ending === 'not finite'
      ? `Term number ${terms + 1} has no finite value. Check the start, or try a finite end.`
      : 'The series diverges, or settles too slowly to tell. Try a finite end.';
  throw notConverged(hint, value, terms);
}

/** `sum((-30)^k/k!, k, 0, inf)` is 9e-14, far below the rounding of its terms near 1e12. */
function isLostInRounding({ ending, total, largestTerm }: Verdict): boolean {
  const settled = ending === 'converged' || ending === 'extrapolated';
  return settled && largestTerm > MOST_CANCELLATION * modulus(total);
}

export function createInfiniteSum(): SeriesAccumulator {
  const sum = watchSum(0);
  return {
    add: sum.add,
    finish(): Answer {
      const verdict = sum.verdict();
      if (!isLostInRounding(verdict)) return answerFor(verdict, verdict.total);
      const hint = 'The terms cancel until only rounding is left. Try a form with smaller terms.';
      throw notConverged(hint, verdict.total, verdict.terms);
    },
  };
}

/** A product converges when the sum of its factors' logarithms does. */
export function createInfiniteProduct(): SeriesAccumulator {
  const { add, verdict } = watchSum(1);
  let allReal = true;
  let metZero = false;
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
    finish(): Answer {
      const logs = verdict();
      if (metZero) return { value: 0, details: { terms: logs.terms + 1 } };
      const size = Math.exp(realPart(logs.total));
      const angle = imaginaryPart(logs.total);
      return answerFor(logs, complex(size * Math.cos(angle), allReal ? 0 : size * Math.sin(angle)));
    },
  };
}
