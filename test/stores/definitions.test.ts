import * as fc from 'fast-check';

import { currentContext } from '@/stores/context';
import { deleteDataset, renameDataset, saveDataset, useDatasets } from '@/stores/datasets';
import { confirmIfUsed, deleteWithCare } from '@/stores/dependents';
import { deleteFunction, saveFunction, useFunctions } from '@/stores/functions';
import { useHistory } from '@/stores/history';
import { saveMatrix } from '@/stores/matrices';
import { addQuizSession, useQuizSessions } from '@/stores/quiz-sessions';
import { updateSettings } from '@/stores/settings';
import { deleteVariable, saveVariable, useVariables } from '@/stores/variables';

import { launchStores, restartStores } from '../support/memory-storage';
import { userFunction, variable } from '../support/records';
import { enter, idle, namesOf, openQuestion, preview, stored, toasts } from '../support/stores';

const ISO_DATE = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
const ID = expect.any(String);
const thirds = (count) => Array(count).fill(1 / 3);

describe('committing a line', () => {
  it('writes each collection at once, as a plain array of records', async () => {
    const storage = await launchStores();
    await enter('a = 3; f(x) = a*x; f(2) km to m');
    await idle();
    expect(stored(storage, 'variables')).toEqual([
      { id: ID, name: 'a', valueText: '3', valueKind: 'number', updatedAt: ISO_DATE },
    ]);
    expect(stored(storage, 'functions')).toEqual([
      {
        id: ID,
        name: 'f',
        params: ['x'],
        body: 'a*x',
        isRecursive: false,
        source: 'user',
        updatedAt: ISO_DATE,
      },
    ]);
    expect(stored(storage, 'history')).toEqual([
      {
        id: ID,
        input: 'a = 3; f(x) = a*x; f(2) km to m',
        resultText: '6000 m',
        kind: 'expr',
        pinned: false,
        createdAt: ISO_DATE,
        angleUnit: 'rad',
      },
    ]);
  });

  it('keeps the id of a name that is defined again', async () => {
    await launchStores({ 'calc.v1.variables': [variable('a')] });
    await enter('a = [a, 2]');
    expect(useVariables.getState().records).toEqual([
      expect.objectContaining({ id: 'variable-a', valueKind: 'list' }),
    ]);
  });

  it("stores nothing at all when one definition can't fit", async () => {
    await launchStores();
    await enter('7');
    expect(await enter('f(x) = x; big = seq(k + 1/3, k, 1, 100000) / 7e9; 8')).toMatch(/Too large.*delete/);
    expect(currentContext().definitions.size).toBe(0);
    expect(useHistory.getState().records).toHaveLength(1);
    expect(await preview('ans')).toBe('7');
  });
});

describe('a restart', () => {
  it('writes nothing on a fresh install', async () => {
    const storage = await launchStores();
    await restartStores(storage);
    expect(storage.items.size).toBe(0);
  });

  it('brings back every collection, and ans', async () => {
    const storage = await launchStores();
    await enter('__proto__ = 2; twice(x) = 2x; 0.5');
    saveDataset({ name: 'run', values: [1, 2], pairedY: [10, 20] });
    saveMatrix({ name: 'A', rows: 1, cols: 2, cells: [100, 200] });
    addQuizSession({ ops: ['+'], difficulty: 1, total: 5, correct: 4, durationMs: 1234.5 });
    await restartStores(storage);
    expect(await preview('twice(__proto__) + run.y[2] + A[1, 2] + ans')).toBe('224.5');
    expect(useQuizSessions.getState().records).toEqual([expect.objectContaining({ correct: 4 })]);
    expect(toasts()).toEqual([]);
  });

  it('brings back any value bit for bit', async () => {
    const imaginary = fc.double({ noNaN: true }).filter((im) => im !== 0);
    const complex = fc.record(
      { re: fc.double().map((re) => re + 0), im: imaginary },
      { noNullPrototype: true },
    );
    const scalar = fc.oneof(fc.double(), complex);
    const matrix = fc
      .array(scalar, { minLength: 6, maxLength: 6 })
      .map((cells) => ({ rows: 2, cols: 3, cells }));
    const property = fc.asyncProperty(fc.oneof(scalar, fc.array(scalar), matrix), async (value) => {
      const storage = await launchStores();
      saveVariable({ name: 'v', value });
      await restartStores(storage);
      expect(currentContext().definitions.get('v')).toEqual({ kind: 'variable', name: 'v', value });
    });
    await fc.assert(property, { seed: 3, numRuns: 200 });
  });

  it('never brings back an older ans in place of one too long to store', async () => {
    const storage = await launchStores();
    await enter('[1, 2]');
    await enter('seq(k, k, 1, 6000)');
    expect(await preview('ans[6000]')).toBe('6000');
    await restartStores(storage);
    expect(currentContext().ans).toBeUndefined();
  });
});

describe('names', () => {
  it('are checked against the rule, the reserved words and every other kind of record', async () => {
    await launchStores({ 'calc.v1.functions': [userFunction('f', 'x')] });
    expect(saveVariable({ name: 'sin', value: 1 })).toBe("'sin' is reserved");
    expect(saveVariable({ name: '2a', value: 1 })).toMatch(/letter/);
    expect(saveDataset({ name: 'f', values: [1] })).toBe("'f' is already the name of a function");
    expect([...currentContext().definitions.keys()]).toEqual(['f']);
  });

  it('can be changed, but not to one in use', async () => {
    await launchStores();
    saveDataset({ name: 'lab1', values: [1] });
    saveDataset({ name: 'lab2', values: [2] });
    expect(renameDataset('lab1', 'lab2')).toBe("'lab2' is already the name of a dataset");
    deleteDataset('lab2');
    expect(renameDataset('lab1', 'lab2')).toBeUndefined();
    expect(useDatasets.getState().records).toEqual([expect.objectContaining({ name: 'lab2', values: [1] })]);
  });

  it('stay usable when a later release reserves them', async () => {
    await launchStores({ 'calc.v1.variables': [variable('gamma', '1.4')] });
    expect(saveVariable({ name: 'gamma', value: 1.3 })).toBeUndefined();
    expect(await preview('gamma')).toBe('1.3');
  });
});

describe('a dataset', () => {
  it.each([
    [{ values: [1, NaN] }, /finite/],
    [{ values: [] }, /no values/],
    [{ values: [1, 2], pairedY: [1] }, /one y/],
    [{ values: thirds(100_000) }, /datasets can take 1.8 MB/],
  ])("is refused when it wouldn't read back (%#)", async (fields, message) => {
    await launchStores();
    expect(saveDataset({ name: 'd', ...fields })).toMatch(message);
    expect(useDatasets.getState().records).toEqual([]);
  });

  it('is refused when the other collections leave it no room', async () => {
    await launchStores();
    expect(saveVariable({ name: 'v', value: thirds(85_000) })).toBeUndefined();
    expect(saveDataset({ name: 'd', values: thirds(85_000) })).toMatch(/3 MB in all/);
  });
});

describe('functions', () => {
  const recursive = () => namesOf(useFunctions.getState().records.filter((record) => record.isRecursive));

  it('are marked recursive for as long as they lie on a cycle of calls', async () => {
    await launchStores();
    await enter('even(n) = if(n == 0, 1, odd(n-1)); caller(n) = even(n)');
    expect(recursive()).toEqual([]);
    saveFunction({ name: 'odd', params: ['n'], body: 'if(n == 0, 0, even(n-1))', source: 'user' });
    expect(recursive()).toEqual(['even', 'odd']);
    deleteFunction('odd');
    expect(recursive()).toEqual([]);
  });

  it('that need a name are listed before it goes, indirect ones too', async () => {
    await launchStores();
    await enter('a = 1; b = 2; f(x) = a*x; g(x) = f(x); h(a) = a; s(n) = sum(a, a, 1, n)');
    expect(await confirmIfUsed('b', 'delete')).toBe(true);
    const answer = confirmIfUsed('a', 'delete');
    expect(openQuestion().message).toContain('used by f and g,');
    openQuestion().answer(false);
    expect(await answer).toBe(false);
  });
});

describe('undoing a delete', () => {
  const VARIABLES = ['a', 'b', 'c'].map((name) => variable(name));

  it('brings back each record of a double tap, with its place and date', async () => {
    const storage = await launchStores({ 'calc.v1.variables': VARIABLES });
    await deleteWithCare('b', deleteVariable);
    await deleteWithCare('c', deleteVariable);
    toasts()[0].action.run();
    toasts()[0].action.run();
    await idle();
    expect(stored(storage, 'variables')).toEqual(VARIABLES);
  });

  it('leaves alone a newer holder of the name', async () => {
    await launchStores({ 'calc.v1.variables': VARIABLES });
    await deleteWithCare('b', deleteVariable);
    await enter('b = 7');
    toasts()[0].action.run();
    expect(toasts()[0].message).toBe("'b' is already the name of a variable");
    expect(await preview('b')).toBe('7');
  });
});

it('builds the context again only for what changed', async () => {
  await launchStores({ 'calc.v1.variables': [variable('a')] });
  const first = currentContext();
  updateSettings({ digits: 5 });
  expect(currentContext()).toBe(first);
  await enter('6*7');
  expect(currentContext().ans).toBe(42);
  expect(currentContext().definitions).toBe(first.definitions);
  await enter('b = 2');
  expect(currentContext().definitions.get('a')).toBe(first.definitions.get('a'));
});
