/** A line with its exact answer, as a number or a line of closed forms; with no answer it must be refused. */
export type Problem = readonly [line: string, answer?: number | string];

export interface Draw {
  /** The scale of x, and that of f: each from 1e-30 to 1e30. */
  readonly s: number;
  readonly c: number;
  /** Two shapes, each from 0.05 to 0.95. */
  readonly p: number;
  readonly q: number;
}

type Families = Record<string, (draw: Draw) => Problem>;
const { PI, sqrt, exp, log, sin, cos, atan, floor } = Math;

export const EQUATIONS: Families = {
  'a power, from a poor guess': ({ s, c, p, q }) => [
    `solve(${c}*(x/${s})^${1 + 6 * p} = ${c}, x, ${s * 10 ** (8 * q - 4)}, 0, inf)`,
    s,
  ],
  'a line, from 1': ({ s, c }) => [`solve(${c}*x = ${c * s}, x, 1)`, s],
  'a decay, from 0': ({ s, c, p }) => [`solve(${c}*exp(-x/${s}) = ${c * p}, x, 0)`, -s * log(p)],
  'an inverse square, from 1': ({ s, c }) => [`abs(solve(${c * s * s}/x^2 = ${c}, x, 1))`, s],
  'a logarithm, from outside its domain': ({ s, p, q }) => [
    `solve(ln(x/${s} - 1) = ${-15 * p}, x, ${s * q})`,
    s * (1 + exp(-15 * p)),
  ],
  'a steep exponential': ({ s, c, p, q }) => [
    `solve(${c}*exp(x/${s}) = ${c * exp(40 * p)}, x, ${500 * q * s})`,
    40 * p * s,
  ],
  'a repeated root': ({ s, c, p, q }) => [`solve(${c}*(x/${s} - 1)^${2 + floor(4 * p)}, x, ${4 * q * s})`, s],
  'an expanded double root': ({ s, p, q }) => [
    `solve((x/${s})^2 - ${2 * p}*x/${s} + ${p}^2, x, ${3 * q * s})`,
    p * s,
  ],
  'a root beyond a pole': ({ s, c, p, q }) => [
    `solve(${c}/(x/${s} - 1) = ${c / p}, x, ${q * s})`,
    s * (1 + p),
  ],
  'a tangent, in a bracket across its pole': ({ s, p, q }) => [
    `solve(tan(x/${s}) = ${5 * p}, x, ${(1.4 + q) * s}, ${1.4 * s}, ${4.6 * s})`,
    s * (PI + atan(5 * p)),
  ],
  'a flat sigmoid': ({ s, p, q }) => [
    `solve(tanh(x/${s} - 50) = ${p}, x, ${200 * q * s})`,
    s * (50 + Math.atanh(p)),
  ],
  'a loan, from a rate of 0': ({ c, p, q }) => {
    const [rate, months] = [p / 20, floor(400 * q)];
    return [
      `solve(${c}*r/(1 - (1 + r)^-${months}) = ${(c * rate) / (1 - (1 + rate) ** -months)}, r, 0)`,
      rate,
    ];
  },
  'an asymptote': ({ s, c, q }) => [`solve(${c}*x/(x + ${s}) = ${c}, x, ${q * s})`],
  'a near miss': ({ s, c, p, q }) => [`solve(${c}*((x/${s} - 1)^2 + ${10 ** (-14 * p)}), x, ${3 * q * s})`],
  'a jump': ({ s, c, p, q }) => [`solve(${c}*(x/${s} - 1 + if(x < ${s}, -${p}, ${p})), x, ${3 * q * s})`],
  'a pole': ({ s, c, q }) => [`solve(${c}/(x - ${s}), x, ${3 * q * s})`],
};

export const INTEGRALS: Families = {
  'a bell': ({ s, c, p, q }) => [
    `integrate(${c}*normpdf(x, ${60 * (p - 0.4) * s}, ${q * s + s / 2}), x, -inf, inf)`,
    c,
  ],
  'a gamma density': ({ s, c, p }) => [
    `integrate(${c}*(x/${s})^${6 * p - 1}*exp(-x/${s}), x, 0, inf)`,
    `${c * s}*gamma(${6 * p})`,
  ],
  'two singular ends': ({ s, c, p, q }) => [
    `integrate(${c}*(x/${s})^${2 * p - 0.9}*(1 - x/${s})^${2 * q - 0.9}, x, 0, ${s})`,
    `${c * s}*gamma(${2 * p + 0.1})*gamma(${2 * q + 0.1})/gamma(${2 * (p + q) + 0.2})`,
  ],
  'a singularity inside': ({ s, c, p, q }) => [
    `integrate(${c}*abs(x/${s} - ${p})^-${q / 1.5}, x, 0, ${s})`,
    (c * s * (p ** (1 - q / 1.5) + (1 - p) ** (1 - q / 1.5))) / (1 - q / 1.5),
  ],
  'a power tail': ({ s, c, p }) => [
    `integrate(${c}*(x/${s})^-${1 + 3 * p}, x, ${s}, inf)`,
    (c * s) / (3 * p),
  ],
  'a kink': ({ s, c, p }) => [
    `integrate(${c}*exp(abs(x/${s} - ${p})), x, 0, ${s})`,
    c * s * (exp(p) + exp(1 - p) - 2),
  ],
  'a jump': ({ s, c, p, q }) => [
    `integrate(${c}*(sin(x/${s}) + if(x < ${p * s}, 0, ${10 ** (-6 * q)})), x, 0, ${s})`,
    c * s * (1 - cos(1) + (1 - p) * 10 ** (-6 * q)),
  ],
  'a staircase': ({ s, c, p }) => [
    `integrate(${c}*ceil(x/${s}), x, 0, ${12 * p * s})`,
    c * s * (floor(12 * p) + 1) * (12 * p - floor(12 * p) / 2),
  ],
  'a train of pulses': ({ s, c, p, q }) => [
    `integrate(${c}*(mod(x/${s}, 1) < ${p}), x, 0, ${Math.ceil(8 * q) * s})`,
    c * s * p * Math.ceil(8 * q),
  ],
  'two narrow peaks': ({ s, c, p, q }) => [
    `integrate(${c}*(normpdf(x, ${p * s}, ${s / 1000}) + normpdf(x, ${q * s}, ${s / 500})), x, 0, ${s})`,
    2 * c,
  ],
  'a rectified sine': ({ s, c, p }) => [
    `integrate(${c}*abs(sin(x/${s})), x, 0, ${20 * p * s})`,
    c * s * (2 * floor((20 * p) / PI) + 1 - cos((20 * p) % PI)),
  ],
  'a resonance': ({ s, c, p, q }) => {
    const width = 10 ** (-6 * q);
    return [
      `integrate(${c}/((x/${s} - ${p})^2 + ${width}^2), x, 0, ${s})`,
      (c * s * (atan(p / width) + atan((1 - p) / width))) / width,
    ];
  },
  'a hump in a vast range': ({ s, c, p }) => [
    `integrate(${c}*(x/${s})^2*exp(-(x/${s})^2), x, ${-10 * s}, ${s * 10 ** (1 + 7 * p)})`,
    (c * s * sqrt(PI)) / 2,
  ],
  'a damped wave': ({ s, c, p }) => [
    `integrate(${c}*exp(-x/${s})*cos(${8 * p}*x/${s}), x, 0, inf)`,
    (c * s) / (1 + 64 * p * p),
  ],
  'a pole at an end': ({ s, c, p }) => [`integrate(${c}*(x/${s})^-${0.95 + p}, x, 0, ${s})`],
  'a pole inside': ({ s, c, p, q }) => [`integrate(${c}/(x/${s} - ${p})^${1 + floor(3 * q)}, x, 0, ${s})`],
  'a heavy tail': ({ s, c, p }) => [`integrate(${c}/(1 + x/${s})^${p + 0.05}, x, 0, inf)`],
  'a wave that never fades': ({ s, c, p }) => [`integrate(${c}*sin(x/${s} + ${6 * p}), x, 0, inf)`],
};

export const SERIES: Families = {
  'a geometric series': ({ c, p }) => [`sum(${c}*(${2 * p - 1.001})^k, k, 0, inf)`, c / (2.001 - 2 * p)],
  'a telescoping series': ({ c, p }) => [
    `sum(${c}/((k + ${20 * p})*(k + ${20 * p} + 1)), k, 0, inf)`,
    c / (20 * p),
  ],
  'an alternating series': ({ c, p }) => [
    `sum(${c}*(-1)^k*(1/(k + ${p}) + 1/(k + 1 - ${p})), k, 0, inf)`,
    (c * PI) / sin(PI * p),
  ],
  'a Fourier series': ({ c, p }) => [`sum(${c}*sin(${3 * p}*k)/k, k, 1, inf)`, (c * (PI - 3 * p)) / 2],
  'a late hump': ({ c, p }) => [`sum(${c}*k*poisspdf(k, ${2000 * p}), k, 0, inf)`, c * 2000 * p],
  "Euler's sine product": ({ p }) => [
    `prod(1 - ${(2 + p) ** 2}/k^2, k, 1, inf)`,
    sin(PI * p) / (PI * (2 + p)),
  ],
  'a slowly divergent series': ({ c, p, q }) => [`sum(${c}/(k + ${9 * q})^${p + 0.05}, k, 1, inf)`],
};

export const DERIVATIVES: Families = {
  'a wave': ({ s, c, p, q }) => [`diff(${c}*sin(x/${s} + ${q / 2}), x, ${p * s})`, (c * cos(p + q / 2)) / s],
  'a wave, at 0': ({ s, c, p }) => [`diff(${c}*sin(x/${s} + ${p}), x, 0)`, (c * cos(p)) / s],
  'cancellation at 0': ({ s, c, p }) => [
    `diff(${c}*(exp(x/${s}) - 1 + ${p}*x/${s}), x, 0)`,
    (c * (1 + p)) / s,
  ],
  'a power': ({ s, c, p }) => [`diff(${c}*x^-${4 * p}, x, ${s})`, -4 * p * c * s ** (-4 * p - 1)],
  'a narrow bell': ({ s, c, p }) => [
    `diff(${c}*exp(-(x/${s} - 100)^2), x, ${(100 + p) * s})`,
    (-2 * p * c * exp(-p * p)) / s,
  ],
  'beside a kink': ({ s, c, p }) => [`diff(${c}*abs(x - ${s}), x, ${p * s})`, -c],
  'beside a kink, at 0': ({ s, c }) => [`diff(${c}*abs(x - ${s}), x, 0)`, -c],
  'a ramp': ({ s, c, p }) => [`diff(${c}*min(max(x/${s}, 0), 1), x, ${p * s})`, c / s],
  'a kink': ({ s, c, p }) => [`diff(${c}*max(x/${s}, (x/${s})^${1 + p}), x, ${s})`],
  'a jump': ({ s, c, p }) => [`diff(${c}*(x/${s} + if(x < ${s}, 0, ${p})), x, ${s})`],
};
