// The 15-point Kronrod rule and the 7-point Gauss rule inside it, on −1…1, from an end to the centre.
const HALF_NODES = [
  0.9914553711208126, 0.9491079123427585, 0.8648644233597691, 0.7415311855993945, 0.5860872354676911,
  0.4058451513773972, 0.20778495500789848, 0,
];
const HALF_KRONROD = [
  0.022935322010529224, 0.06309209262997856, 0.10479001032225019, 0.14065325971552592, 0.1690047266392679,
  0.19035057806478542, 0.20443294007529889, 0.20948214108472782,
];
const HALF_GAUSS = [
  0, 0.1294849661688697, 0, 0.27970539148927664, 0, 0.3818300505051189, 0, 0.4179591836734694,
];

function mirrored(half: readonly number[]): number[] {
  return [...half, ...half.slice(0, -1).reverse()];
}

export const CENTRE = 7;
export const LAST = 14;
export const NODES = mirrored(HALF_NODES).map((node, at) => (at < CENTRE ? -node : node));
const KRONROD = mirrored(HALF_KRONROD);
const GAUSS = mirrored(HALF_GAUSS);
/** Lagrange's weights for the value at −1 of the polynomial through the nodes. */
const AT_START = NODES.map((node) =>
  NODES.reduce((weight, other) => (other === node ? weight : (weight * (-1 - other)) / (node - other)), 1),
);

export interface Quadrature {
  readonly value: number;
  readonly error: number;
  /** The integral of |f|, which tolerances are measured against. */
  readonly mass: number;
  /** How far the two rules are apart. */
  readonly disagreement: number;
  /** The same as a share of how much f varies: tiny where f is smooth. */
  readonly roughness: number;
  /** What the nodes predict for f at the two edges. */
  readonly atStart: number;
  readonly atEnd: number;
}

/** G7–K15 over the heights at `NODES`, with QUADPACK's error estimate. */
export function gaussKronrod(heights: readonly number[], width: number): Quadrature {
  let kronrod = 0;
  let gauss = 0;
  let mass = 0;
  let atStart = 0;
  let atEnd = 0;
  for (let at = 0; at <= LAST; at++) {
    const y = heights[at];
    kronrod += KRONROD[at] * y;
    gauss += GAUSS[at] * y;
    mass += KRONROD[at] * (y < 0 ? -y : y);
    atStart += AT_START[at] * y;
    atEnd += AT_START[LAST - at] * y;
  }
  let spread = 0;
  for (let at = 0; at <= LAST; at++) {
    const deviation = heights[at] - kronrod / 2;
    spread += KRONROD[at] * (deviation < 0 ? -deviation : deviation);
  }
  const half = width / 2;
  const apart = Math.abs(kronrod - gauss);
  const roughness = spread && apart / spread;
  const error = spread * Math.min(1, 200 * roughness) ** 1.5;
  return {
    value: kronrod * half,
    error: error * half,
    mass: mass * half,
    disagreement: apart * half,
    roughness,
    atStart,
    atEnd,
  };
}
