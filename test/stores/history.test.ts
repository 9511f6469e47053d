import { addHistoryEntry, deleteEntry, setEntryPinned, useHistory } from '@/stores/history';
import { useLine } from '@/stores/line';
import { reuseEntry } from '@/stores/reuse-entry';
import { updateSettings, useSettings } from '@/stores/settings';

import { launchStores, restartStores } from '../support/memory-storage';
import { manyEntries } from '../support/records';
import { enter, idle, preview, toastMessages, toasts } from '../support/stores';

const KEY = 'calc.v1.history';
const entries = () => useHistory.getState().records;
const inputs = () => entries().map(({ input }) => input);

beforeEach(() => useLine.setState(useLine.getInitialState(), true));

it('is newest first, however it was stored', async () => {
  await launchStores({ [KEY]: manyEntries(3).reverse() });
  expect(inputs()).toEqual(['3+1', '2+1', '1+1']);
  expect(toasts()).toEqual([]);
});

it('keeps a pin over a restart', async () => {
  const storage = await launchStores({ [KEY]: manyEntries(2) });
  setEntryPinned(entries()[1].id, true);
  await restartStores(storage);
  expect(entries().map(({ pinned }) => pinned)).toEqual([false, true]);
});

it('puts a deleted entry back in its place, once', async () => {
  await launchStores({ [KEY]: manyEntries(3) });
  deleteEntry(entries()[1]);
  expect(inputs()).toEqual(['3+1', '1+1']);
  const [{ action }] = toasts();
  action.run();
  action.run();
  expect(inputs()).toEqual(['3+1', '2+1', '1+1']);
});

it('undoes several deletes in turn', async () => {
  await launchStores({ [KEY]: manyEntries(3) });
  deleteEntry(entries()[0]);
  deleteEntry(entries()[0]);
  toasts()[0].action.run();
  expect(inputs()).toEqual(['2+1', '1+1']);
  toasts()[0].action.run();
  expect(inputs()).toEqual(['3+1', '2+1', '1+1']);
});

it('offers the angle unit that a reused line was worked in', async () => {
  await launchStores({ 'calc.v1.settings': { angleUnit: 'deg' } });
  await enter('rise(x) = 2sin(x); loop(n) = if(n > 0, loop(n-1), 0)');
  await enter('rise(30)');
  await enter('loop(3) °C to K');
  updateSettings({ angleUnit: 'rad' });
  reuseEntry(entries()[0]);
  expect(toasts()).toEqual([]);
  reuseEntry(entries()[1]);
  toasts()[0].action.run();
  expect(useSettings.getState().angleUnit).toBe('deg');
});

describe('at 5,000 entries', () => {
  it('prunes the oldest unpinned entry, without a word', async () => {
    await launchStores({ [KEY]: manyEntries(5000, (n) => ({ pinned: n <= 2 })) });
    await enter('6*7');
    expect(entries()).toHaveLength(5000);
    expect(inputs()[0]).toBe('6*7');
    expect(inputs().slice(-3)).toEqual(['4+1', '2+1', '1+1']);
    expect(toasts()).toEqual([]);
  });

  it('refuses a whole line when every entry is pinned', async () => {
    await launchStores({ [KEY]: manyEntries(5000, () => ({ pinned: true })) });
    expect(await enter('a = 3')).toMatch(/Unpin or delete/);
    expect(inputs()[0]).toBe('5000+1');
    expect(await preview('a')).toBe("Unknown name 'a'");
  });
});

describe('huge lines', () => {
  it('keep 2,000 characters of input, marked and not to be inserted', async () => {
    const storage = await launchStores();
    await enter(`10${'+1'.repeat(999)}`);
    await enter(`1${'+1'.repeat(1000)}`);
    await restartStores(storage);
    const [cut, whole] = entries();
    expect(cut).toMatchObject({
      inputCut: true,
      resultText: '1001',
      input: expect.stringMatching(/^.{1999}…$/),
    });
    expect(reuseEntry(cut)).toBe(false);
    expect(useLine.getState().text).toBe('');
    expect(reuseEntry(whole)).toBe(true);
    expect(useLine.getState().text).toHaveLength(2000);
  });

  it('keep a result that ends after a whole number', async () => {
    await launchStores();
    await enter('seq(123456, k, 1, 1000)');
    expect(entries()[0].resultText).toMatch(/^\[(123456, ){10,60}…$/);
  });

  it('push entries out only after a warning, never a pinned one, and stay within 1.8 MB', async () => {
    const storage = await launchStores({ [KEY]: manyEntries(2, (n) => ({ pinned: n === 1 })) });
    const add = () => addHistoryEntry({ input: '√'.repeat(2000), resultText: '1', kind: 'expr' });
    while (toasts().length === 0) add();
    expect(toastMessages()).toEqual([expect.stringContaining('will soon be removed')]);
    expect(toasts()[0].lasting).toBe(true);
    expect(inputs()).toContain('2+1');

    while (inputs().includes('2+1')) add();
    const [told] = toasts();
    expect(told.message).toContain('are being removed');
    add();
    expect(toasts()[0]).toBe(told);

    await idle();
    expect(inputs()).toContain('1+1');
    expect(Buffer.byteLength(storage.items.get(KEY))).toBeLessThanOrEqual(1_800_000);
  });
});
