import { nearestWhole } from '../../core/noise';
import { Refusal } from '../../core/refusal';
import { permutations } from './counting';
import { SQRT_TWO_PI, STIRLING_FROM, stirlingSeries } from './stirling';

const OVERFLOWS_FROM = 172;
const UNDERFLOWS_BELOW = -200;

const knownFactorials = new Array<number>(OVERFLOWS_FROM).fill(0);

/** n! for a whole n ≥ 0, rounded once. */
export function wholeFactorial(n: number): number {
  if (n + 1 >= OVERFLOWS_FROM) return Infinity;
  return (knownFactorials[n] ||= permutations(n, n));
}

/** sin(πx), reduced before π comes in, so that it keeps its digits beside a whole x. */
export function sinPi(x: number): number {
  const whole = Math.round(x);
  const sine = Math.sin(Math.PI * (x - whole));
  return whole % 2 === 0 ? sine : -sine;
}

/** Γ(x)·scale. The power comes in two halves, because x^x overflows long before Γ(x) does. */
function stirlingGamma(x: number, scale: number): number {
  const halfPower = x ** ((x - 0.5) / 2);
  return scale * SQRT_TWO_PI * Math.exp(stirlingSeries(x)) * (halfPower * Math.exp(-x)) * halfPower;
}

function gammaByRecurrence(x: number): number {
  const steps = Math.ceil(STIRLING_FROM - x);
  let product = 1;
  for (let k = 1; k < steps; k++) product *= x + k;
  const shifted = x + steps;
  // The shift drops the last bits of x; the slope of ln Γ puts them back.
  const dropped = x - (shifted - steps);
  return stirlingGamma(shifted, 1 + dropped * Math.log(shifted)) / product / x;
}

function gammaByReflection(x: number): number {
  if (x < UNDERFLOWS_BELOW) return 0;
  // Γ(−171.9) is a double although Γ(171.9) is not.
  const shrink = 2 ** -300;
  return (Math.PI * shrink) / (-x * sinPi(x) * stirlingGamma(-x, shrink));
}

export function refuseGammaPole(x: number): void {
  if (x <= 0 && nearestWhole(x) !== undefined) {
    throw new Refusal('domain', 'The gamma function is not defined at 0 or a negative whole number');
  }
}

/** Stirling's series for large x, the recurrence Γ(x + 1) = x·Γ(x) near 0, and reflection far below it. */
export function gamma(x: number): number {
  refuseGammaPole(x);
  if (x >= OVERFLOWS_FROM) return Infinity;
  const whole = nearestWhole(x);
  if (whole !== undefined) return wholeFactorial(whole - 1);
  if (x >= STIRLING_FROM) return stirlingGamma(x, 1);
  return x <= -STIRLING_FROM ? gammaByReflection(x) : gammaByRecurrence(x);
}
