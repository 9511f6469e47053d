import type { Estimate } from '../doubt';

const TOTALS_USED = 12;
const RATIOS_CHECKED = 4;
const SLOWEST_RATIO = 0.98;
const STEADY_RATIO = 1e-10;

export function differences(values: readonly number[]): number[] {
  return values.slice(1).map((value, at) => value - values[at]);
}

/**
 * Whether the last few sizes shrink at a rate that is becoming steady. Without this check the epsilon
 * algorithm gives a divergent series a value: 1 + 2 + 4 + … comes to −1.
 */
export function isSettling(sizes: readonly number[], blur: number = 0): boolean {
  if (sizes.length <= RATIOS_CHECKED) return false;
  const last = sizes.slice(-RATIOS_CHECKED - 1);
  const ratios = last.slice(1).map((size, at) => size / last[at]);
  if (!ratios.every((ratio) => ratio > 0 && ratio < SLOWEST_RATIO)) return false;
  const changes = differences(ratios).map(Math.abs);
  return changes.every((change, at) => at === 0 || change < changes[at - 1] || change < STEADY_RATIO + blur);
}

function lastThree(column: readonly number[]): Estimate {
  const [a, b, value] = column.slice(-3);
  return { value, error: Math.max(a, b, value) - Math.min(a, b, value) };
}

/** The steadiest even column of one of Wynn's tables, which differ only in their numerators. */
function bestOfTable(totals: readonly number[], numerator: (order: number, at: number) => number): Estimate {
  let before = totals.map(() => 0);
  let column = totals.slice();
  let best = lastThree(column);
  for (let order = 1; column.length > 3; order++) {
    const next = differences(column).map((step, at) => before[at + 1] + numerator(order, at) / step);
    before = column;
    column = next;
    if (order % 2 === 1) continue;
    const estimate = lastThree(column);
    if (estimate.error < best.error) best = estimate;
  }
  return best;
}

/** Each even column removes one more geometric part of the remainder. */
export function wynnEpsilon(totals: readonly number[]): Estimate {
  return bestOfTable(totals, () => 1);
}

/** For totals at n, 2n, 4n… terms whose remainder is a ratio of polynomials, as that of `1/(k + 1000)^2` nearly is. */
export function wynnRho(totals: readonly number[]): Estimate {
  return bestOfTable(totals, (order, at) => 2 ** (at + order) - 2 ** at);
}

/** The limit of totals that approach one regularly. `blur` is their steps' relative rounding. */
export function extrapolate(
  totals: readonly number[],
  blur: number = 0,
  method: typeof wynnEpsilon = wynnEpsilon,
): Estimate | undefined {
  const recent = totals.slice(-TOTALS_USED);
  return isSettling(differences(recent), blur) ? method(recent) : undefined;
}
