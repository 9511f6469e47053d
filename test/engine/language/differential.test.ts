import * as fc from 'fast-check';

import { valueToText, type AngleUnit, type Value } from '@/engine';
import { outcomeOf } from '@/test/support/engine';
import {
  call,
  choice,
  formulas,
  literal,
  name,
  operation,
  REFUSED,
  type Formula,
  type Run,
} from '@/test/support/programs';

const SETTINGS = { seed: 20_271, numRuns: 1000 };

const plainCall = (x: Formula, n: Formula) => call('f', x, n);
const deeper = (callee: string) => (x: Formula) => call(callee, x, operation('A - 1', name('n')));
const stopping = (body: Formula) => choice(operation('A == 0', name('n')), name('x'), body);

/** `f` calls nothing, while `g` and `h` call all three, two levels deep. */
function programs(withLoops: boolean) {
  const recursive = formulas([plainCall, deeper('g'), deeper('h')], withLoops).map(stopping);
  return fc.record({
    bodies: fc.record({ f: formulas([], withLoops), g: recursive, h: recursive }),
    line: formulas(
      [plainCall, (x) => call('g', x, operation('2')), (x) => call('h', x, name('n'))],
      withLoops,
    ),
    angleUnit: fc.constantFrom<AngleUnit>('rad', 'deg'),
  });
}

function essence(value: Value, warnings: Iterable<string>) {
  // The language has one zero.
  return [valueToText(value).replace(/-0(?![.\d])/g, '0'), [...warnings].sort()];
}

async function expectAgreement(setUp: string, line: string, run: Run, expected: Promise<Value>) {
  const plain = await expected.then((value) => essence(value, run.warnings), String);
  const definitions = Object.entries(run.bodies).map(([callee, body]) => `${callee}(x, n) = ${body.text}`);
  const lines = [setUp, ...definitions, line];
  const outcome = await outcomeOf(lines, { angleUnit: run.angleUnit, timeoutMs: 60_000 });
  expect([lines, outcome.ok ? essence(outcome.value!, outcome.warnings) : REFUSED]).toEqual([lines, plain]);
}

test('a program gives what its operations give one at a time', async () => {
  await fc.assert(
    fc.asyncProperty(programs(true), literal, async ({ line, ...program }, x) => {
      const run = { ...program, names: {}, warnings: new Set<string>() };
      const names = { x: await x.workOut(run), n: 2 };
      await expectAgreement(`x = ${x.text}; n = 2`, line.text, run, line.workOut({ ...run, names }));
    }),
    SETTINGS,
  );
}, 120_000);

test('a program gives for lists what it gives for each of their values', async () => {
  await fc.assert(
    fc.asyncProperty(programs(false), literal, literal, async ({ line, ...program }, first, second) => {
      const run = { ...program, names: {}, warnings: new Set<string>() };
      const cell = async (x: Formula, n: number) =>
        line.workOut({ ...run, names: { x: await x.workOut(run), n } });
      const cells = Promise.all([cell(first, 1), cell(second, 2)]) as Promise<Value>;
      const setUp = `x = [${first.text}, ${second.text}]; n = [1, 2]`;
      await expectAgreement(setUp, `if([1, 1], ${line.text}, 0)`, run, cells);
    }),
    SETTINGS,
  );
}, 120_000);
