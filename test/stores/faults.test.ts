import { watchOutsideChanges } from '@/lib/storage/outside-changes';
import { useHistory } from '@/stores/history';
import { clearAllData, loadStores } from '@/stores/load';
import { updateSettings, useSettings } from '@/stores/settings';
import { showToast, useToasts } from '@/stores/toast';
import { deleteVariable, saveVariable, useVariables } from '@/stores/variables';

import { createMemoryStorage, launchStores, restartStores } from '../support/memory-storage';
import { entry, variable } from '../support/records';
import { enter, idle, namesOf, preview, stored, toastMessages, toasts } from '../support/stores';

jest.mock('@/lib/storage/outside-changes', () => ({ watchOutsideChanges: jest.fn(() => jest.fn()) }));

const KEY = 'calc.v1.variables';
const WRITE_FAILED = "Couldn't save; try again";

const variableNames = () => namesOf(useVariables.getState().records);
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

describe('a rejected write', () => {
  async function failToSave() {
    const storage = await launchStores();
    storage.rejectWrites = true;
    saveVariable({ name: 'a', value: 3 });
    await idle();
    storage.rejectWrites = false;
    return storage;
  }

  it('is reported, and the change stays in memory', async () => {
    const storage = await failToSave();
    expect(toastMessages()).toEqual([WRITE_FAILED]);
    expect(await preview('a')).toBe('3');
    expect(storage.items.size).toBe(0);
  });

  it('stays reported, beneath passing messages, until it lands', async () => {
    await failToSave();
    showToast({ message: 'Copied' });
    expect(toasts()[0]).toMatchObject({ message: WRITE_FAILED, lasting: true });
  });

  it('is retried by the toast', async () => {
    const storage = await failToSave();
    toasts()[0].action.run();
    await idle();
    expect(namesOf(stored(storage, 'variables'))).toEqual(['a']);
    expect(toasts()).toEqual([]);
  });

  it('is retried by the next change to any collection', async () => {
    const storage = await failToSave();
    updateSettings({ digits: 6 });
    await idle();
    expect(namesOf(stored(storage, 'variables'))).toEqual(['a']);
  });
});

it('lands writes in order, though the first is the slowest', async () => {
  const storage = await launchStores();
  const { setItem } = storage;
  const landed = [];
  const delays = [30, 0];
  storage.setItem = async (key, text) => {
    await pause(delays.shift());
    landed.push(JSON.parse(text)[0].valueText);
    await setItem(key, text);
  };
  saveVariable({ name: 'a', value: 1 });
  await idle();
  saveVariable({ name: 'a', value: 2 });
  await restartStores(storage);
  expect(landed).toEqual(['1', '2']);
  expect(await preview('a')).toBe('2');
});

it('writes nothing before its collection has loaded, and then keeps both old and new', async () => {
  const storage = createMemoryStorage({ [KEY]: [variable('old')], 'calc.v1.settings': { theme: 'dark' } });
  const { getItem } = storage;
  let finishReading;
  const reading = new Promise((resolve) => (finishReading = resolve));
  storage.getItem = (key) => reading.then(() => getItem(key));

  const loading = loadStores(storage);
  saveVariable({ name: 'early', value: 2 });
  updateSettings({ digits: 5 });
  await idle();
  expect(namesOf(stored(storage, 'variables'))).toEqual(['old']);

  finishReading();
  await loading;
  await idle();
  expect(namesOf(stored(storage, 'variables'))).toEqual(['early', 'old']);
  expect(stored(storage, 'settings')).toMatchObject({ theme: 'dark', digits: 5 });
});

describe("a key that can't be read", () => {
  async function launchUnreadable(records = [variable('old')]) {
    const storage = createMemoryStorage({ [KEY]: records });
    storage.unreadableKeys.add(KEY);
    await loadStores(storage);
    return storage;
  }

  it('is reported and never written over, while other collections are still saved', async () => {
    const storage = await launchUnreadable();
    expect(toastMessages()).toEqual(["Couldn't read your saved variables. Nothing was erased."]);
    await enter('fresh = 2');
    await idle();
    expect(namesOf(stored(storage, 'variables'))).toEqual(['old']);
    expect(stored(storage, 'history')).toHaveLength(1);
    expect(toastMessages()).toContain(WRITE_FAILED);
  });

  it('joins the work done meanwhile once it reads again', async () => {
    const storage = await launchUnreadable();
    const [{ action }] = toasts();
    saveVariable({ name: 'fresh', value: 2 });
    await idle();
    storage.unreadableKeys.clear();
    action.run();
    await idle();
    expect(variableNames()).toEqual(['fresh', 'old']);
    expect(namesOf(stored(storage, 'variables'))).toEqual(['fresh', 'old']);
  });

  it("isn't joined into more than a phone can read back", async () => {
    const thirds = Array(55_000).fill(1 / 3);
    const storage = await launchUnreadable([variable('old', `[${thirds}]`, 'list')]);
    saveVariable({ name: 'fresh', value: thirds });
    storage.unreadableKeys.clear();
    await idle();
    expect(variableNames()).toEqual(['fresh', 'old']);
    expect(namesOf(stored(storage, 'variables'))).toEqual(['old']);
    expect(toastMessages()).toContain(WRITE_FAILED);
  });
});

describe('damaged data', () => {
  it.each(['[{"id":"1","na', '', 'null', '{"a":1}', '42', '[null]'])(
    'does not stop the launch, and is kept aside: %j',
    async (text) => {
      const storage = await launchStores({ [KEY]: text });
      saveVariable({ name: 'a', value: 3 });
      await idle();
      expect(storage.items.get(`${KEY}.damaged.1`)).toBe(text);
      expect(namesOf(stored(storage, 'variables'))).toEqual(['a']);
      expect(toastMessages()).toEqual([expect.stringContaining('damaged data in your saved variables')]);
    },
  );

  it('keeps the valid records beside invalid ones', async () => {
    await launchStores({
      [KEY]: [
        variable('good'),
        variable('2bad'),
        variable('garbled', '1 +'),
        { ...variable('undated'), updatedAt: 'yesterday' },
        { ...variable('good'), id: 'twin' },
        variable('fine'),
      ],
    });
    expect(variableNames()).toEqual(['fine', 'good']);
  });

  const WHOLE = [entry('1 # {"id": }'), entry('2 # {'), entry('3')];
  it.each([
    ['cut short', (text) => text.slice(0, -20), [0, 1]],
    ['garbled in the middle', (text) => text.replace('"entry-2', '\0\0\0'), [0, 2]],
    ['followed by stray bytes', (text) => `${text}\0\0`, [0, 1, 2]],
  ])('keeps the whole records of text that is %s', async (_, spoil, kept) => {
    const text = spoil(JSON.stringify(WHOLE));
    const storage = await launchStores({ 'calc.v1.history': text });
    await idle();
    expect(stored(storage, 'history')).toEqual(kept.map((i) => WHOLE[i]));
    expect(storage.items.get('calc.v1.history.damaged.1')).toBe(text);
  });

  it('is mended from memory when the damage comes while the app runs', async () => {
    const storage = await launchStores({ [KEY]: [variable('old')] });
    storage.items.set(KEY, 'garbled');
    saveVariable({ name: 'fresh', value: 2 });
    await idle();
    expect(namesOf(stored(storage, 'variables'))).toEqual(['fresh', 'old']);
  });

  it('keeps the valid settings beside invalid ones', async () => {
    await launchStores({ 'calc.v1.settings': { theme: 'dark', digits: 99, macrosEnabled: true } });
    expect(useSettings.getState()).toMatchObject({ theme: 'dark', digits: 10, macrosEnabled: false });
    expect(toastMessages()).toEqual([expect.stringContaining('saved settings')]);
  });

  it("isn't overwritten while its copy can't be stored", async () => {
    const storage = createMemoryStorage({ [KEY]: '[{"broken' });
    const { setItem } = storage;
    storage.setItem = (key, text) => (key === KEY ? setItem(key, text) : Promise.reject(new Error('Full')));
    await loadStores(storage);
    saveVariable({ name: 'a', value: 3 });
    await idle();
    expect(storage.items.get(KEY)).toBe('[{"broken');
    expect(toastMessages()).toContain(WRITE_FAILED);
  });

  it('is reported once, and later damage leaves the earlier copy alone', async () => {
    const storage = await launchStores({ [KEY]: 'first' });
    useToasts.setState({ toasts: [] });
    await restartStores(storage);
    expect(toasts()).toEqual([]);

    storage.items.set(KEY, 'second');
    await restartStores(storage);
    await idle();
    expect([1, 2].map((n) => storage.items.get(`${KEY}.damaged.${n}`))).toEqual(['first', 'second']);
  });
});

describe('what another tab wrote unannounced', () => {
  it('survives a save here, and so do its deletions', async () => {
    const storage = await launchStores({ [KEY]: ['kept', 'goneThere', 'goneHere'].map((n) => variable(n)) });
    storage.items.set(KEY, JSON.stringify(['kept', 'goneHere', 'theirs'].map((name) => variable(name))));
    deleteVariable('goneHere');
    saveVariable({ name: 'mine', value: 1 });
    await idle();
    expect(namesOf(stored(storage, 'variables'))).toEqual(['kept', 'mine', 'theirs']);
    expect(variableNames()).toEqual(['kept', 'mine', 'theirs']);
  });

  it('gives way to a later definition of the same name', async () => {
    const storage = await launchStores();
    storage.items.set(KEY, JSON.stringify([variable('a', '1')]));
    saveVariable({ name: 'a', value: 2 });
    await idle();
    expect(stored(storage, 'variables')).toEqual([expect.objectContaining({ name: 'a', valueText: '2' })]);
  });

  it('takes its place in history by time', async () => {
    const storage = await launchStores();
    storage.items.set('calc.v1.history', JSON.stringify([entry('1+1')]));
    await enter('2+2');
    await idle();
    expect(stored(storage, 'history').map(({ input }) => input)).toEqual(['2+2', '1+1']);
  });
});

describe('a write from another tab, just after two from here', () => {
  async function answerWrite(reply) {
    const storage = await launchStores({ [KEY]: [variable('a', '1'), variable('b')] });
    const before = stored(storage, 'variables');
    saveVariable({ name: 'a', value: 2 });
    await idle();
    saveVariable({ name: 'd', value: 4 });
    await idle();
    storage.items.set(KEY, JSON.stringify(reply(before, stored(storage, 'variables'))));
    const setItem = jest.spyOn(storage, 'setItem');
    jest.mocked(watchOutsideChanges).mock.lastCall[0]();
    await idle();
    const values = stored(storage, 'variables').map(({ name, valueText }) => `${name}=${valueText}`);
    return { values: values.sort(), writes: setItem.mock.calls.length };
  }

  it("is joined with them if that tab hadn't seen them", async () => {
    expect(await answerWrite(([a]) => [variable('c'), a])).toEqual({
      values: ['a=2', 'c=1', 'd=4'],
      writes: 1,
    });
  });

  it('is not answered with another write if that tab had', async () => {
    const { values, writes } = await answerWrite((_, after) => [...after, variable('c')]);
    expect({ values, writes }).toEqual({ values: ['a=2', 'b=1', 'c=1', 'd=4'], writes: 0 });
  });

  it('may undo the last', async () => {
    expect(await answerWrite((_, after) => after.slice(1))).toEqual({ values: ['a=2', 'b=1'], writes: 0 });
  });
});

describe('clearing all data', () => {
  it('removes every key, damaged copies and unreadable keys too, and empties the stores', async () => {
    const storage = await launchStores({ 'calc.v1.datasets': 'damaged', 'calc.v1.matrices': [] });
    await enter('a = 3; f(x) = x; 6*7');
    updateSettings({ theme: 'dark' });
    storage.unreadableKeys.add('calc.v1.matrices');

    expect(await clearAllData()).toBe(true);
    await idle();
    expect([...storage.items.keys()]).toEqual([]);
    expect(toasts()).toEqual([]);
    expect(useHistory.getState().records).toEqual([]);
    expect(useSettings.getState().theme).toBe('system');
    expect(await preview('a')).toBe("Unknown name 'a'");
    expect(await preview('ans')).not.toBe('42');
  });

  it('keeps showing what storage refused to remove', async () => {
    const storage = await launchStores({ [KEY]: [variable('a')] });
    storage.rejectWrites = true;
    expect(await clearAllData()).toBe(false);
    expect(variableNames()).toEqual(['a']);
  });
});
