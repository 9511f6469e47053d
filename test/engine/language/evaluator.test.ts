import type { Definition } from '@/engine';
import { errorOf, outcomeOf, successOf, textOf, valueOf } from '@/test/support/engine';

const PATIENT = { timeoutMs: 30_000 };
const ENDLESS = 'sum(sum(cos(a b), a, 1, 1e6), b, 1, 1e6)';

describe('laziness', () => {
  test.each(['if(1, 5, 1/0)', 'if(rand() < 2, 5, gamma(0) + missing)', '5(1 or missing)', '5 + (0 and 1/0)'])(
    '%s never reaches what it skips',
    async (line) => expect(await successOf(line)).toMatchObject({ value: 5, warnings: [] }),
  );

  test('a list condition picks cell by cell', async () => {
    expect(await valueOf('v = [-1, 2, -3]; if(v < 0, -v, 10)')).toEqual([1, 10, 3]);
    expect(await valueOf('if([1, 1], 4, missing)')).toEqual([4, 4]);
    expect(await valueOf('v = [1, 5, 9]; v > 2 and v < 8')).toEqual([0, 1, 0]);
  });
});

describe('loops', () => {
  test.each([
    ['prod(n, n, 3, 5)', '60'],
    ['sum(2, n, 1, 4)', '8'],
    ['sum(1, 2, 3, 4)', '10'],
    ['sum(i^n, n, 0, 2)', 'i'],
    ['sum([n, 1], n, 1, 3)', '[6, 3]'],
    ['sum([[0, 1], [0, 0]]^n/n!, n, 0, 4)', '[[1, 1], [0, 1]]'],
    ['seq(n, n, -0.3, 0.1, 0.1)', '[-0.3, -0.2, -0.1, 0, 0.1]'],
    ['seq(n, n, 5, 0, -2)', '[5, 3, 1]'],
    ['seq(n, n, 2, 1)', '[]'],
    ['len(seq(t, t, 0, 2pi, pi/7))', '15'],
    ['seq(seq(r c, c, 1, 3), r, 1, 2)', '[[1, 2, 3], [2, 4, 6]]'],
    ['tabulate(sqrt(t)/t + gamma(3 - t), t, -1, 3, 2)', '[NaN, 2, NaN]'],
    ['tabulate(1/t, t, 0, 1)', '[NaN, 1]'],
    ['g(n, t) = if(n = 0, gamma(t), 1 + g(n - 1, t)); tabulate(t + g(3, t), t, 0, 2)', '[NaN, 5, 6]'],
  ])('%s is %s', async (line, text) => expect(await successOf(line)).toMatchObject({ text, warnings: [] }));

  test('details belong to the call that gives the result', async () => {
    expect((await successOf('w = (sum(n, n, 1, 4))')).details).toEqual({ terms: 4 });
    expect((await successOf('1 + sum(n, n, 1, 4)')).details).toEqual({});
    expect((await successOf('normcdf([0, 1])')).details).toEqual({});
    expect(await valueOf('normcdf([0, 0]).upper')).toEqual([0.5, 0.5]);
    expect((await errorOf('sum(n, n, 1, 4).toString')).hint).toContain('terms');
  });

  test('a warning muted in a sample is still given when the line meets it itself', async () => {
    const lines = ['g(n) = if(n = 0, 1/n, g(n - 1))', '[len(tabulate(g(t), t, 1, 2)), g(2)]'];
    expect((await successOf(lines)).warnings).toEqual(['Division by zero']);
  });

  test('overflow in a series is never silent', async () => {
    expect((await successOf('prod(n, n, 1, 300)')).warnings).toEqual([expect.stringContaining('Overflow')]);
    expect((await errorOf('sum(1/ln(n!), n, 2, inf)', PATIENT)).message).toBe('Not converged');
  });

  test.each([
    ['g(t) = cos(t); integrate(g(t), t, 0, 90)', 1],
    ['exp(i*45°)', 1],
    ['exp(sin(30°)) + integrate(t, t, 0, 1)', 0],
  ])('in degree mode, %s has %i warnings', async (line, count) => {
    expect((await successOf(line, { angleUnit: 'deg' })).warnings).toHaveLength(count);
  });
});

describe('recursion', () => {
  test.each([
    'depth(n - 1) + 1',
    'sum(depth(j), j, n - 1, n - 1) + 1',
    'seq(depth(j), j, n - 1, n - 1)[1] + 1',
    'max([0, depth(n - 1)]) + 1',
    `${'abs('.repeat(150)}depth(n - 1) + 1${')'.repeat(150)}`,
  ])('goes exactly 1,000 calls deep (body %#)', async (body) => {
    const definition = `depth(n) = if(n = 1, 1, ${body})`;
    expect(await valueOf([definition, 'depth(1000)'], PATIENT)).toBe(1000);
    expect((await errorOf([definition, 'depth(1001)'], PATIENT)).message).toBe('Recursion limit reached');
  });

  test('may be mutual, and may swap its parameters', async () => {
    const lines = [
      'ping(a, b, n) = if(n = 0, a, pong(b, a, n - 1) - a)',
      'pong(a, b, n) = 2 ping(a, b, n) + b',
    ];
    expect(await valueOf([...lines, 'ping(3, 7, 3)'])).toBe(56);
  });

  test('remembers pure calls', async () => {
    expect(await valueOf('f(n) = if(n < 2, n, f(n - 1) + f(n - 2)); f(78)')).toBe(8944394323791464);
    const paths = 'paths(a, b) = if(a b = 0, 1, paths(a - 1, b) + paths(a, b - 1))';
    expect(await valueOf([paths, 'paths(25, 25)'])).toBe(126410606437752);
  });

  test('remembers no call that reaches rand', async () => {
    const lines = ['roll() = rand()', 'g(n) = if(n = 0, roll(), g(n - 1))', 'seq(g(2), j, 1, 20)'];
    expect(new Set((await valueOf(lines)) as number[]).size).toBe(20);
  });

  test('works an argument out once', async () => {
    expect(await valueOf('gap(t) = t - t; gap(rand())')).toBe(0);
  });

  test('follows a chain of definitions of any length', async () => {
    const definitions = Array.from({ length: 20_000 }, (_, n): Definition => {
      return { kind: 'function', name: `g${n}`, params: ['t'], body: n ? `g${n - 1}(t) + 1` : 't' };
    });
    expect(await valueOf('g900(0)', { definitions })).toBe(900);
    expect((await errorOf('g19999(0)', { definitions, ...PATIENT })).message).toBe('Recursion limit reached');
  });
});

describe('limits', () => {
  test.each([
    ['(', ')'],
    ['-(', ')'],
    ['abs(', ')'],
    ['1^', ''],
    ['0i + 1*(', ')'],
  ])('%s nests 200 deep and no deeper', async (open, close) => {
    const nested = (depth: number) => `${open.repeat(depth)}1${close.repeat(depth)}`;
    expect(await valueOf(nested(200))).toBe(1);
    expect((await errorOf(nested(201))).message).toContain('200 deep');
  });

  test.each(['+', '*', ' or ', '<=', ';'])('a flat chain of %j may fill the line', async (operator) => {
    const count = Math.floor(49_900 / (operator.length + 1));
    const chain = Array(count).fill('t').join(operator);
    const line = operator === ';' ? `t = 1; ${chain}` : `sum(${chain}, t, 1, 1)`;
    expect(await valueOf(line, PATIENT)).toBe(operator === '+' ? count : 1);
  });

  test.each([
    ['50,000', ' '.repeat(50_000) + '1'],
    ['200', '1' + '%'.repeat(5000)],
    ['100,000', 'seq(n, n, 0, 1e5)'],
    ['1,000,000', 'sum(n, n, 0, 1e6)'],
    ['32×32', 'seq([n], n, 1, 33)'],
  ])('the limit of %s is named', async (limit, line) => {
    expect(await errorOf(line)).toMatchObject({ kind: 'limit', message: expect.stringContaining(limit) });
  });

  test('the longest list is worked on and written in full', async () => {
    const text = await textOf('v = seq(n, n, 1, 1e5); round(2v - sqrt(v^2))', PATIENT);
    expect(text).toBe(`[${Array.from({ length: 1e5 }, (_, n) => n + 1).join(', ')}]`);
  });
});

describe('slices', () => {
  afterEach(() => jest.restoreAllMocks());

  test('a long evaluation times out', async () => {
    expect(await errorOf(ENDLESS, { timeoutMs: 40 })).toMatchObject({
      kind: 'timeout',
      message: 'Evaluation timed out',
    });
  });

  test('timers run meanwhile, and can cancel it', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 20);
    expect((await errorOf(ENDLESS, { signal: controller.signal, ...PATIENT })).kind).toBe('cancelled');
  });

  test.each([
    'len(v + v)',
    'len(sin(v))',
    'len(round(v, 2))',
    'len(if(v, v, 0))',
    'len(v m to ft)',
    'g(t) = -t; len(g(v))',
    'v',
    'sum(n, n, 1, 1e6)',
    'g(n) = if(n = 0, rand(), g(n - 1) + g(n - 1)); g(14)',
  ])('%s can pause part-way', async (line) => {
    const definitions: Definition[] = [{ kind: 'dataset', name: 'v', values: Array(1e5).fill(1.5) }];
    // With a clock that jumps 10 ms at each look, only work that looks often can run out of 100 ms.
    let now = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (now += 10));
    expect(await outcomeOf(line, { definitions, timeoutMs: 100 })).toMatchObject({
      error: { kind: 'timeout' },
    });
  });

  test("what doesn't change in a loop is worked out once", async () => {
    const line = 'v = seq(n, n, 1, 1e5); sum(abs(v[n] - median(v)), n, 1, len(v))';
    expect(await valueOf(line, PATIENT)).toBe(2.5e9);
  });
});

test('remembers calls whose arguments are equal lists', async () => {
  const lucas = 'lucas(n) = if(n < 2, 2 - n, lucas(n - 1) + lucas(n - 2))';
  expect(await valueOf([lucas, 'lucas([45, 5, 20])'])).toEqual([2537720636, 11, 15127]);
});
