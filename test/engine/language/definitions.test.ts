import {
  checkName,
  evaluate,
  inspectEquation,
  inspectExpression,
  RESERVED_WORDS,
  type Definition,
} from '@/engine';
import { errorOf, successOf, textOf, valueOf } from '@/test/support/engine';

const OPTIONS = { angleUnit: 'rad', digits: 10, notation: 'auto' } as const;

describe('definitions', () => {
  test('an outcome lists what committing it stores, and the context is left alone', async () => {
    const context = { definitions: new Map(), ans: 1 };
    expect(await evaluate('w = 1; w = w + 1; area(h) = w*(h # open', context, OPTIONS)).toMatchObject({
      text: 'area(h) = w*(h)',
      value: undefined,
      ans: undefined,
      definitions: [
        { kind: 'variable', name: 'w', value: 2 },
        { kind: 'function', name: 'area', params: ['h'], body: 'w*(h)' },
      ],
    });
    expect(context).toEqual({ definitions: new Map(), ans: 1 });
  });

  test('only expressions set ans, and a leading operator continues from it', async () => {
    expect(await valueOf(['6', 'w = 100', '/2', '^2', '+ 1'])).toBe(10);
    expect(await valueOf('4*5; ans + 1')).toBe(21);
    expect(await textOf(['0.2', 'to fraction'])).toBe('1/5');
    expect((await errorOf('*3')).message).toContain('no answer yet');
  });

  test("a body sees the latest definitions, and never its caller's names", async () => {
    expect(await valueOf(['inner() = u', 'outer(u) = inner() + u', 'u = 1', 'u = 100', 'outer(5)'])).toBe(
      105,
    );
    expect(await successOf(['u = 2', 'twice(t) = u t', 'sum(twice(u), u, 1, 2)'])).toMatchObject({
      value: 6,
      warnings: [expect.stringContaining('twice uses the stored u')],
    });
  });

  test('a body is read anew once its names are known', async () => {
    expect(await valueOf(['g(t) = u(t)^2', 'u = 2', 'g(3)'])).toBe(18);
    expect(await valueOf(['g(t) = u(t)^2', 'u(t) = 2t', 'g(3)'])).toBe(36);
    expect((await errorOf(['g(t) = u + t', 'u(t) = t', 'g(3)'])).message).toContain('In the definition of g');
  });

  test.each([
    ['g(t, t) = t', 'repeated'],
    ['g(and) = 1', "'and' is reserved"],
    ['g(t) = ans t', "can't use ans"],
    ['g(t) = ln(t, 2)', 'ln takes 1 argument'],
    ['θ = 1', 'only the letters A to Z'],
    [`${'n'.repeat(33)} = 1`, 'at most 32'],
    ['u = 1; u(t) = t', 'already a variable'],
    ['u(t) = t; u = 1', 'already a function'],
  ])('%j is refused', async (line, cause) => expect((await errorOf(line)).message).toContain(cause));

  test('no reserved word can be defined', async () => {
    for (const word of RESERVED_WORDS) {
      expect((await errorOf(`${word} = 1`)).message).toBe(`'${word}' is reserved`);
      expect(checkName(word)).toBe(`'${word}' is reserved`);
    }
  });

  test.each(['hasOwnProperty', '__proto__', 'km', 'hex', '_9'])('%s is an ordinary name', async (name) => {
    expect(checkName(name)).toBeUndefined();
    expect(await valueOf([`${name} = 4`, `2 ${name}`])).toBe(8);
  });

  test('a stored definition wins over a built-in', async () => {
    const definitions: Definition[] = [
      { kind: 'variable', name: 'rank', value: 3 },
      { kind: 'function', name: 'erf', params: ['t'], body: 't + 1' },
      { kind: 'function', name: 'diff', params: ['a', 'b'], body: 'a - b' },
    ];
    expect(await valueOf('erf(1)', { definitions })).toBe(2);
    expect(await valueOf('rank = rank + 1; diff(10, rank) + rank(2)', { definitions })).toBe(14);
  });

  test('saved data works by name', async () => {
    const definitions: Definition[] = [
      { kind: 'dataset', name: 'marks', values: [1, 2, 6] },
      { kind: 'dataset', name: 'trial', values: [1, 2], pairedY: [10, 30] },
      { kind: 'matrix', name: 'M', value: { rows: 2, cols: 2, cells: [1, 2, 3, 4] } },
    ];
    const line = '[mean(marks), sum(trial.x trial.y), M[2, 1]]';
    expect(await valueOf(line, { definitions })).toEqual([3, 70, 3]);
    expect((await errorOf('mean(trial)', { definitions })).hint).toContain('trial.x');
    expect((await errorOf('marks = 1', { definitions })).message).toContain('already a dataset');
  });

  test('definitions that a line never reaches are never read', async () => {
    const asked = new Set<string>();
    const used: Definition = { kind: 'function', name: 'g', params: ['t'], body: '2t' };
    const definitions = { get: (name: string) => (asked.add(name), name === 'g' ? used : undefined) };
    expect(await evaluate('g(4)', { definitions: definitions as never }, OPTIONS)).toMatchObject({
      value: 8,
    });
    expect([...asked]).toEqual(['g']);
  });
});

describe('inspecting a field', () => {
  test('gives its free names and a text that is safe inside a line', () => {
    expect(inspectExpression(' b g(t) + sum(a n, n, 1, sin([b, pi # note', ['t'])).toEqual({
      ok: true,
      names: ['b', 'g', 'a'],
      closedText: 'b g(t) + sum(a n, n, 1, sin([b, pi]))',
    });
    expect(inspectExpression('2 + 2 =')).toMatchObject({ closedText: '2 + 2' });
  });

  test.each(['', '1, 2', '1; 2', '1\n2', 'a = 1', '*2', '1) + (2'])('refuses %j', (text) => {
    expect(inspectExpression(text).ok).toBe(false);
  });

  test('an equation may have one =', () => {
    expect(inspectEquation('x^2 = a', ['x'])).toEqual({ ok: true, names: ['a'], closedText: 'x^2 = a' });
    expect(inspectEquation('x - 1').ok).toBe(true);
    expect(inspectEquation('x = 1 = 2').ok).toBe(false);
    expect(inspectEquation('x < 1').ok).toBe(false);
  });
});
