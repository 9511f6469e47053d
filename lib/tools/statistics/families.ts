import type { Range } from '@/lib/plot/layers';

/** The start of a family's words: `normpdf`, `normcdf`, `norminv`. */
export type FamilyStem = 'norm' | 't' | 'chi2' | 'bino' | 'poiss' | 'f';

export const DEFAULT_PARAMETERS = {
  mean: '0',
  sd: '1',
  df: '10',
  df1: '3',
  df2: '12',
  trials: '10',
  chance: '0.5',
  rate: '4',
};

export type ParameterField = keyof typeof DEFAULT_PARAMETERS;

export const PARAMETER_LABELS: Readonly<Record<ParameterField, string>> = {
  mean: 'Mean',
  sd: 'Standard deviation',
  df: 'Degrees of freedom',
  df1: 'Numerator df',
  df2: 'Denominator df',
  trials: 'Trials n',
  chance: 'Success chance p',
  rate: 'Mean count',
};

interface Family {
  readonly name: string;
  readonly fields: readonly ParameterField[];
  readonly discrete?: boolean;
  /** Where nearly all of the probability lies. */
  readonly bulk: (first: number, second: number) => Range;
}

export interface Distribution {
  readonly family: FamilyStem;
  readonly parameters: readonly number[];
}

/** A shaded part of a distribution, its ends included. A missing end is open. */
export interface Shade {
  readonly from?: number;
  readonly to?: number;
}

function around(centre: number, reach: number, least: number = -Infinity, most: number = Infinity): Range {
  return { min: Math.max(centre - reach, least), max: Math.min(centre + reach, most) };
}

export const FAMILIES: Readonly<Record<FamilyStem, Family>> = {
  norm: { name: 'Normal', fields: ['mean', 'sd'], bulk: (mean, sd) => around(mean, 4 * sd) },
  t: { name: 't', fields: ['df'], bulk: (df) => around(0, df < 5 ? 6 : 4.5) },
  chi2: { name: 'Chi-square', fields: ['df'], bulk: (df) => around(df, 4.5 * Math.sqrt(2 * df), 0) },
  f: {
    name: 'F',
    fields: ['df1', 'df2'],
    bulk: (df1, df2) => around(1, Math.min(5 * Math.sqrt(2 / df1 + 2 / df2), 5), 0),
  },
  bino: {
    name: 'Binomial',
    fields: ['trials', 'chance'],
    discrete: true,
    bulk: (n, p) => around(n * p, 4 * Math.sqrt(n * p * Math.abs(1 - p)) + 2, 0, n),
  },
  poiss: {
    name: 'Poisson',
    fields: ['rate'],
    discrete: true,
    bulk: (mean) => around(mean, 4 * Math.sqrt(mean) + 2, 0),
  },
};

export function wordCall(
  family: FamilyStem,
  word: 'pdf' | 'cdf' | 'inv',
  args: readonly (number | string)[],
): string {
  return `${family}${word}(${args.join(', ')})`;
}
