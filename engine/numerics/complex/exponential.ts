import type { AngleUnit } from '../../core/settings';
import { complex, imaginaryPart, realPart, type Scalar } from '../../core/value';
import { cosine, sine } from '../real/angles';
import { divideScalars, multiplyScalars } from './arithmetic';

/** `size` × `share`, where a share of exactly 0 wins over a size that has overflowed. */
export function portion(size: number, share: number): number {
  return share === 0 ? 0 : size * share;
}

export function fromPolar(radius: number, angle: number, unit: AngleUnit): Scalar {
  return complex(portion(radius, cosine(angle, unit)), portion(radius, sine(angle, unit)));
}

/** The principal argument, in (−π, π]. */
export function argument(z: Scalar): number {
  return Math.atan2(imaginaryPart(z), realPart(z) + 0);
}

export function exponential(z: Scalar): Scalar {
  return fromPolar(Math.exp(realPart(z)), imaginaryPart(z), 'rad');
}

/** ln √(x² + y²), with no square to overflow, and no digits lost where the larger part is 1. */
function logModulus(x: number, y: number): number {
  const larger = Math.max(Math.abs(x), Math.abs(y));
  const smaller = Math.min(Math.abs(x), Math.abs(y));
  if (smaller === 0 || larger === Infinity) return Math.log(larger);
  const main = Math.log(larger);
  const correction = Math.log1p((smaller / larger) ** 2) / 2;
  // On the unit circle, as for 0.6 + 0.8i, the two cancel down to the rounding of the larger part.
  return larger < 1 && Math.abs(main + correction) < Number.EPSILON ? 0 : main + correction;
}

export function logarithm(z: Scalar): Scalar {
  return complex(logModulus(realPart(z), imaginaryPart(z)), argument(z));
}

/** By squaring, which keeps (1 + i)^8 exact. */
export function wholePower(z: Scalar, power: number): Scalar {
  let result: Scalar = 1;
  let square = power < 0 ? divideScalars(1, z) : z;
  for (let rest = power < 0 ? -power : power; rest > 0;) {
    const bit = rest & 1;
    if (bit) result = multiplyScalars(result, square);
    rest = (rest - bit) / 2;
    if (rest > 0) square = multiplyScalars(square, square);
  }
  return result;
}
