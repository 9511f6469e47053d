import * as fc from 'fast-check';

import { missOf } from '../support/calculus';
import { DERIVATIVES, EQUATIONS, INTEGRALS, SERIES } from '../support/calculus-families';
import { errorOf } from '../support/engine';

const scale = fc.integer({ min: -3000, max: 3000 }).map((n) => 10 ** (n / 100));
const shape = fc.integer({ min: 50, max: 950 }).map((n) => n / 1000);
const draws = fc.record({ s: scale, c: scale, p: shape, q: shape });

describe.each([
  ['solve', EQUATIONS, 20],
  ['integrate', INTEGRALS, 20],
  ['sum and prod', SERIES, 3],
  ['diff', DERIVATIVES, 20],
])('%s, at scales from 1e-30 to 1e30', (_, families, numRuns) => {
  test.each(Object.entries(families))('%s', (_name, family) =>
    fc.assert(
      fc.asyncProperty(draws, async (draw) => {
        const [line, answer] = family(draw);
        if (answer !== undefined) expect((await missOf(line, answer)).miss).toBeLessThan(1e-9);
        else expect((await errorOf(line, { timeoutMs: 30_000 })).kind).toMatch(/method|domain/);
      }),
      { seed: 1729, numRuns },
    ),
  );
});
