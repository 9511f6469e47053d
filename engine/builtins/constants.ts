import { complex, type Scalar } from '../core/value';

export const CONSTANTS: ReadonlyMap<string, Scalar> = new Map([
  ['pi', Math.PI],
  ['e', Math.E],
  ['i', complex(0, 1)],
  ['inf', Infinity],
  ['Infinity', Infinity],
  ['NaN', NaN],
]);

/** What follows `const.`: CODATA 2022, in SI units. */
export const PHYSICAL_CONSTANTS: ReadonlyMap<string, number> = new Map([
  ['c', 299792458],
  ['G', 6.6743e-11],
  ['g', 9.80665],
  ['h', 6.62607015e-34],
  ['hbar', 1.0545718176461565e-34],
  ['e', 1.602176634e-19],
  ['k', 1.380649e-23],
  ['NA', 6.02214076e23],
  ['R', 8.31446261815324],
  ['F', 96485.33212331001],
  ['me', 9.1093837139e-31],
  ['mp', 1.67262192595e-27],
  ['mn', 1.67492750056e-27],
  ['u', 1.66053906892e-27],
  ['eps0', 8.8541878188e-12],
  ['mu0', 1.25663706127e-6],
  ['sigma', 5.6703744191844294e-8],
]);
