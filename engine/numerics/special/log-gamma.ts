import { gamma, refuseGammaPole, sinPi } from './gamma';
import { LOG_SQRT_TWO_PI, STIRLING_COEFFICIENTS, STIRLING_FROM, stirlingSeries } from './stirling';

const { abs, expm1, log, log1p, PI } = Math;

/** ln Γ(x + step) − ln Γ(x), differenced term by term, so that a tiny step keeps its digits. */
export function logGammaStep(x: number, step: number): number {
  let sum = 0;
  let from = x;
  for (; from < STIRLING_FROM; from++) sum -= log1p(step / from);
  const growth = log1p(step / from);
  for (let k = 0; k < STIRLING_COEFFICIENTS.length; k++) {
    const power = 2 * k + 1;
    sum += (STIRLING_COEFFICIENTS[k] * expm1(-power * growth)) / from ** power;
  }
  return sum + (from - 0.5) * growth + step * (log(from + step) - 1);
}

/** ln |Γ(x)|. */
export function logGamma(x: number): number {
  refuseGammaPole(x);
  if (x >= STIRLING_FROM) return (x - 0.5) * (log(x) - 1) - 0.5 + LOG_SQRT_TWO_PI + stirlingSeries(x);
  if (x <= -STIRLING_FROM) return log(PI / abs(x * sinPi(x))) - logGamma(-x);
  if (abs(x) < 1e-17) return -log(abs(x));
  // Γ is 1 at 1 and at 2, where its logarithm would be mostly rounding.
  if (abs(x - 1) < 0.25) return logGammaStep(1, x - 1);
  if (abs(x - 2) < 0.25) return logGammaStep(2, x - 2);
  return log(abs(gamma(x)));
}
