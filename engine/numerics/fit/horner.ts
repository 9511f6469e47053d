import { nearlyEqual } from '../../core/noise';
import { complex, hasComplex, imaginaryPart, realPart, type List, type Scalar } from '../../core/value';
import { modulus } from '../complex/arithmetic';
import { productError, sumError } from '../real/error-free';

// Coefficients are highest power first. Beside Horner's rule runs a second one over what rounding dropped,
// so the value is as if worked in twice the precision (Graillat, Langlois and Louvet).

/** Near overflow the dropped part can't be formed, and the plain value stands. */
function restored(value: number, dropped: number): number {
  return dropped - dropped === 0 ? value + dropped : value;
}

function realHorner(coefficients: readonly number[], x: number): number {
  let value = coefficients[0];
  let dropped = 0;
  for (let at = 1, end = coefficients.length; at < end; at++) {
    const product = value * x;
    dropped = dropped * x + productError(value, x) + sumError(product, coefficients[at]);
    value = product + coefficients[at];
  }
  return restored(value, dropped);
}

/** What rounding drops from a·b + c·d + e. */
function stepError(a: number, b: number, c: number, d: number, e: number): number {
  return productError(a, b) + productError(c, d) + sumError(a * b, c * d) + sumError(a * b + c * d, e);
}

export function complexHorner(coefficients: List, z: Scalar): Scalar {
  const x = realPart(z);
  const y = imaginaryPart(z);
  let re = realPart(coefficients[0]);
  let im = imaginaryPart(coefficients[0]);
  let droppedRe = 0;
  let droppedIm = 0;
  for (let at = 1; at < coefficients.length; at++) {
    const addRe = realPart(coefficients[at]);
    const addIm = imaginaryPart(coefficients[at]);
    const nextDroppedRe = droppedRe * x - droppedIm * y + stepError(re, x, -im, y, addRe);
    droppedIm = droppedRe * y + droppedIm * x + stepError(re, y, im, x, addIm);
    droppedRe = nextDroppedRe;
    const nextRe = re * x - im * y + addRe;
    im = re * y + im * x + addIm;
    re = nextRe;
  }
  return complex(restored(re, droppedRe), restored(im, droppedIm));
}

/** The sum of the terms' sizes, given the coefficients' sizes: the scale of the value's rounding error. */
export function termSize(sizes: readonly number[], radius: number): number {
  let total = 0;
  for (let at = 0, end = sizes.length; at < end; at++) total = total * radius + sizes[at];
  return total;
}

function unlessNoise(part: number, size: number): number {
  const left = part < 0 ? -part : part;
  return left <= Number.EPSILON * size && nearlyEqual(size, size + left) ? 0 : part;
}

/** The polynomial as a function. Terms that cancel but for rounding give 0, as they do in a line. */
export function polynomialOf(coefficients: List): (z: Scalar) => Scalar {
  const sizes = coefficients.map(modulus);
  const isReal = !hasComplex(coefficients);
  return (z) => {
    const size = termSize(sizes, modulus(z));
    if (isReal && typeof z === 'number') return unlessNoise(realHorner(coefficients as number[], z), size);
    const value = complexHorner(coefficients, z);
    return complex(unlessNoise(realPart(value), size), unlessNoise(imaginaryPart(value), size));
  };
}
