import * as fc from 'fast-check';

import { inspectExpression, RESERVED_WORDS, valueToText, type Outcome } from '@/engine';
import { outcomeOf, successOf } from '@/test/support/engine';

const SEED = 20_270;

const PIECES = [
  ...'0127.,;()[]+-*/^!%°=<>√π²⁻#\n xkv',
  '1e308',
  '0x',
  ' to ',
  'km',
  '.p',
  'g(',
  '(x, x, 1, ',
];
const soup = fc
  .array(
    fc.oneof(
      { weight: 5, arbitrary: fc.constantFrom(...PIECES) },
      { weight: 1, arbitrary: fc.constantFrom(...RESERVED_WORDS) },
    ),
    {
      maxLength: 14,
    },
  )
  .map((pieces) => pieces.join(''));

const NUMBERS = [
  '0',
  '1',
  '2',
  '3',
  '0.1',
  '0.3',
  '2.5',
  '100.1',
  '1e-200',
  '1e200',
  '9007199254740991',
  'pi',
];
const number = fc.constantFrom(...NUMBERS);

/** Expressions that work on a list cell by cell. */
function formulas(leaf: fc.Arbitrary<string>) {
  return fc.letrec<{ formula: string }>((tie) => ({
    formula: fc.oneof(
      { maxDepth: 4, depthSize: 'large' },
      leaf,
      ...[[...'+-'], [...'*/'], [...'+-*/^', ' mod ']].map((operators) =>
        fc
          .tuple(tie('formula'), fc.constantFrom(...operators), tie('formula'))
          .map((parts) => parts.join('')),
      ),
      fc
        .tuple(tie('formula'), fc.constantFrom('<', '<=', '==', '!=', '>', '>='), tie('formula'))
        .map((parts) => `(${parts.join('')})`),
      fc
        .tuple(fc.constantFrom('', '-', 'sin', 'tan', 'exp', 'ln', 'sqrt', 'floor'), tie('formula'))
        .map(([word, inner]) => `${word}(${inner})`),
      leaf.map((base) => `${base}^2`),
    ),
  })).formula;
}

const anyCall = fc.letrec<{ call: string }>((tie) => ({
  call: fc.oneof(
    { maxDepth: 2, depthSize: 'large' },
    fc.constantFrom(...NUMBERS, '-1', 'i', 'inf', 'NaN', 'x', 'k', 'v', '[]', '[[1, 2], [3, 4]]'),
    fc
      .tuple(fc.constantFrom(...RESERVED_WORDS, 'g'), fc.array(tie('call'), { minLength: 1, maxLength: 4 }))
      .map(([word, args]) => `${word}(${args.join(', ')})`),
  ),
})).call;

function essence(outcome: Outcome) {
  if (!outcome.ok) return 'refused';
  // The language has one zero.
  return [valueToText(outcome.value === 0 ? 0 : outcome.value!), [...outcome.warnings].sort()];
}

test('any text gives a value or a refusal that is marked inside it', async () => {
  const text = fc.oneof(soup, anyCall, fc.string({ unit: 'binary' }));
  await fc.assert(
    fc.asyncProperty(text, async (line) => {
      const outcome = await outcomeOf(['x = 2; v = [1, 2, 4]; g(n) = g(n - 1); 7', line], { timeoutMs: 50 });
      if (outcome.ok) return void expect(outcome.text).not.toMatch(/undefined|object/);
      const { kind, message, span } = outcome.error;
      expect(message).not.toContain("couldn't evaluate");
      if (kind === 'timeout') return;
      expect(0 <= span!.start && span!.start <= span!.end && span!.end <= line.length).toBe(true);
    }),
    { seed: SEED, numRuns: 4000 },
  );
});

test('no expression overruns its time, however often it is repeated', async () => {
  const definitions = [
    { kind: 'dataset', name: 'v', values: Array.from({ length: 1e5 }, (_, n) => n % 997) },
  ] as const;
  await fc.assert(
    fc.asyncProperty(fc.oneof(anyCall, formulas(fc.constantFrom('v', 'x', 'k', '2'))), async (term) => {
      const start = Date.now();
      const outcome = await outcomeOf(`sum(sum(${term}, x, 1, 1e6), k, 1, 1e6)`, {
        definitions,
        timeoutMs: 5,
      });
      expect(outcome.ok).toBe(false);
      // Left to run, any of these would take hours; the margin is for a busy machine.
      expect(Date.now() - start).toBeLessThan(2000);
    }),
    { seed: SEED, numRuns: 200 },
  );
});

test('a formula means the same however it is run', async () => {
  const formula = formulas(fc.oneof(number, fc.constant('x')));
  await fc.assert(
    fc.asyncProperty(formula, fc.constantFrom(...NUMBERS, '-1', '-0.3', '(1 + 2i)'), async (body, x) => {
      const expected = essence(await outcomeOf([`x = ${x}`, body]));
      const ways = [
        `x = ${x}; y = ${body}`,
        `g(x) = ${body}; g(if(rand() < 2, ${x}, 0))`,
        `g(x, n) = if(n = 0, ${body}, g(x, n - 1)); g(${x}, 2)`,
        `x = [${x}]; if([1], ${body}, 0)[1]`,
      ];
      for (const way of ways) expect(essence(await outcomeOf(way))).toEqual(expected);
    }),
    { seed: SEED, numRuns: 1500 },
  );
});

test('a recursion keeps its own values across the calls that it makes', async () => {
  const formula = formulas(
    fc.constantFrom('2', 'x', 'n', '@(x + 1, n - 1)', '@(n, n - 1)', 'sum(j @(j, n - 1), j, 1, 2)'),
  );
  await fc.assert(
    fc.asyncProperty(formula, async (body) => {
      const calling = (name: string) => body.replaceAll('@', name);
      const unrolled = `g0(x, n) = x; g1(x, n) = ${calling('g0')}; g2(x, n) = ${calling('g1')}; g2(0.5, 2)`;
      const recursive = `g(x, n) = if(n = 0, x, ${calling('g')}); g(0.5, 2)`;
      expect(essence(await outcomeOf(recursive))).toEqual(essence(await outcomeOf(unrolled)));
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test('a printed result is a line that prints the same', async () => {
  const formula = formulas(fc.oneof(number, fc.constantFrom('i', '[1, -7.25]', '[[1, 2], [0.5, 4]]')));
  const format = fc.record({
    digits: fc.integer({ min: 4, max: 15 }),
    notation: fc.constantFrom('auto', 'sci', 'fixed'),
  });
  await fc.assert(
    fc.asyncProperty(formula, format, async (line, options) => {
      const outcome = await outcomeOf(line, options);
      if (!outcome.ok) return;
      const again = await successOf(outcome.text, options);
      // Rounding may leave a whole number, which auto then writes in full; from there on nothing changes.
      if (options.notation === 'sci') expect(again.text).toBe(outcome.text);
      expect((await successOf(again.text, options)).text).toBe(again.text);
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

test('a closed text has the same value inside a larger line', async () => {
  await fc.assert(
    fc.asyncProperty(
      formulas(number),
      fc.nat(6),
      fc.constantFrom('', ' # note'),
      async (formula, cut, comment) => {
        const text = formula.slice(0, formula.length - cut) + comment;
        const inspection = inspectExpression(text);
        if (!inspection.ok) return;
        const inside = await outcomeOf(`[${inspection.closedText}, 0][1]`);
        expect(essence(inside)).toEqual(essence(await outcomeOf(text)));
      },
    ),
    { seed: SEED, numRuns: 500 },
  );
});
