import type { Environment } from '../core/settings';

/** A relative error above this reaches the digits that are shown by default. */
const VISIBLE_ERROR = 1e-9;

export interface Estimate {
  readonly value: number;
  readonly error: number;
}

/** Says so where an error reaches digits that would be shown as if they were right. */
export function warnOfDoubt(
  what: string,
  { value, error }: Estimate,
  env: Environment,
  allowed: number = 0,
): void {
  if (value === 0 || !(error > Math.max(allowed, VISIBLE_ERROR) * Math.abs(value))) return;
  const digits = Math.max(Math.floor(Math.log10(Math.abs(value) / error)), 1);
  env.warn(`${what} is certain to only about ${digits} ${digits === 1 ? 'digit' : 'digits'}`);
}
