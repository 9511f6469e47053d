import { complex, imaginaryPart, realPart, type Scalar } from '../../core/value';

// Plain IEEE arithmetic, for numerical methods. The language's own rules are in builtins/arithmetic.

const { abs } = Math;

export function addScalars(a: Scalar, b: Scalar): Scalar {
  if (typeof a === 'number' && typeof b === 'number') return a + b;
  return complex(realPart(a) + realPart(b), imaginaryPart(a) + imaginaryPart(b));
}

export function subtractScalars(a: Scalar, b: Scalar): Scalar {
  if (typeof a === 'number' && typeof b === 'number') return a - b;
  return complex(realPart(a) - realPart(b), imaginaryPart(a) - imaginaryPart(b));
}

export function negateScalar(z: Scalar): Scalar {
  return typeof z === 'number' ? -z : complex(-z.re, -z.im);
}

export function conjugate(z: Scalar): Scalar {
  return typeof z === 'number' ? z : complex(z.re, -z.im);
}

export function multiplyScalars(a: Scalar, b: Scalar): Scalar {
  if (typeof a === 'number') {
    // A missing real part stays missing, so that ∞·i isn't NaN + ∞i.
    return typeof b === 'number' ? a * b : complex(b.re === 0 ? 0 : a * b.re, a * b.im);
  }
  if (typeof b === 'number') return multiplyScalars(b, a);
  return complex(a.re * b.re - a.im * b.im, a.re * b.im + a.im * b.re);
}

/** Smith's division: it never squares the divisor, so 1e-200 and 1e200 are safe. */
export function divideScalars(a: Scalar, b: Scalar): Scalar {
  if (typeof b === 'number')
    return typeof a === 'number' ? a / b : complex(a.re === 0 ? 0 : a.re / b, a.im / b);
  const re = realPart(a);
  const im = imaginaryPart(a);
  const wide = abs(b.re) >= abs(b.im);
  const larger = wide ? b.re : b.im;
  const ratio = (wide ? b.im : b.re) / larger;
  // The sums below can double their terms, which near 1e308 would overflow.
  const shrink = abs(larger) > 1e300 ? 0.5 : 1;
  const x = re * shrink;
  const y = im * shrink;
  const size = larger * shrink + (wide ? b.im : b.re) * shrink * ratio;
  return wide
    ? complex((x + y * ratio) / size, (y - x * ratio) / size)
    : complex((x * ratio + y) / size, (y * ratio - x) / size);
}

export function modulus(z: Scalar): number {
  return typeof z === 'number' ? abs(z) : Math.hypot(z.re, z.im);
}

/** The principal root, by Kahan's method: the smaller part comes from a division, so nothing cancels. */
export function squareRoot(z: Scalar): Scalar {
  if (typeof z === 'number') return z < 0 ? complex(0, Math.sqrt(-z)) : Math.sqrt(z);
  if (abs(z.im) === Infinity) return complex(Infinity, z.im);
  const larger = Math.sqrt(abs(z.re / 2) + Math.hypot(z.re / 2, z.im / 2));
  const smaller = z.re === 0 ? larger : abs(z.im) / (2 * larger);
  const side = Math.sign(z.im);
  return z.re >= 0 ? complex(larger, side * smaller) : complex(smaller, side * larger);
}
