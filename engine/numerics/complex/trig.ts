import type { AngleUnit } from '../../core/settings';
import { complex, imaginaryPart, realPart, type Scalar } from '../../core/value';
import { cosine, sine, tangent, toRadians } from '../real/angles';
import { negateScalar, squareRoot } from './arithmetic';
import { portion } from './exponential';

/** Past this imaginary part a tangent is ±i to the last bit, and sinh² would overflow. */
const SATURATED = 350;

/** i·z. With `overI` it turns each circular function into its hyperbolic twin. */
export function timesI(z: Scalar): Scalar {
  return complex(0 - imaginaryPart(z), realPart(z));
}

export function overI(z: Scalar): Scalar {
  return complex(imaginaryPart(z), -realPart(z));
}

function imaginaryRadians(z: Scalar, unit: AngleUnit): number {
  return unit === 'deg' ? toRadians(imaginaryPart(z)) : imaginaryPart(z);
}

export function complexSine(z: Scalar, unit: AngleUnit): Scalar {
  const x = realPart(z);
  const y = imaginaryRadians(z, unit);
  return complex(portion(Math.cosh(y), sine(x, unit)), portion(Math.sinh(y), cosine(x, unit)));
}

export function complexCosine(z: Scalar, unit: AngleUnit): Scalar {
  const x = realPart(z);
  const y = imaginaryRadians(z, unit);
  return complex(portion(Math.cosh(y), cosine(x, unit)), portion(-Math.sinh(y), sine(x, unit)));
}

/** Over cos²x + sinh²y, a sum in which nothing cancels near a pole. */
export function complexTangent(z: Scalar, unit: AngleUnit): Scalar {
  if (typeof z === 'number') return tangent(z, unit);
  const y = imaginaryRadians(z, unit);
  if (Math.abs(y) > SATURATED) return complex(0, Math.sign(y));
  const cos = cosine(z.re, unit);
  const size = Math.hypot(cos, Math.sinh(y));
  return complex((sine(z.re, unit) / size) * (cos / size), (Math.cosh(y) / size) * (Math.sinh(y) / size));
}

// The inverses are Kahan's ("Branch Cuts for Complex Elementary Functions"). With no signed zero, a point on
// a cut takes the side reached by going anticlockwise round the branch point.

function rootParts(re: number, im: number): readonly [re: number, im: number] {
  const root = squareRoot(complex(re, im));
  return [realPart(root), imaginaryPart(root)];
}

export function inverseSine(z: Scalar): Scalar {
  const [a, b] = rootParts(1 - realPart(z), -imaginaryPart(z));
  const [c, d] = rootParts(1 + realPart(z), imaginaryPart(z));
  return complex(Math.atan2(realPart(z), a * c - b * d), Math.asinh(a * d - b * c));
}

export function inverseCosine(z: Scalar): Scalar {
  const [a, b] = rootParts(1 - realPart(z), -imaginaryPart(z));
  const [c, d] = rootParts(1 + realPart(z), imaginaryPart(z));
  return complex(2 * Math.atan2(a, c), Math.asinh(b * c - a * d));
}

export function inverseHyperbolicCosine(z: Scalar): Scalar {
  const [a, b] = rootParts(realPart(z) - 1, imaginaryPart(z));
  const [c, d] = rootParts(realPart(z) + 1, imaginaryPart(z));
  return complex(Math.asinh(a * c + b * d), 2 * Math.atan2(b, c));
}

export function inverseHyperbolicTangent(z: Scalar): Scalar {
  const x = realPart(z);
  const y = imaginaryPart(z);
  if (x < 0) return negateScalar(inverseHyperbolicTangent(negateScalar(z)));
  const fromOne = Math.hypot(1 - x, y);
  const re =
    fromOne < 0.5
      ? (Math.log(Math.hypot(1 + x, y)) - Math.log(fromOne)) / 2
      : Math.log1p((4 * (x / fromOne)) / fromOne) / 4;
  return complex(re, y === 0 && x > 1 ? -Math.PI / 2 : Math.atan2(y, ((1 - x) * (1 + x) - y * y) / 2) / 2);
}
