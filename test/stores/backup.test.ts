import { prepareBackup, restoreFromFile } from '@/stores/backup';
import { saveDataset } from '@/stores/datasets';
import { loadStores } from '@/stores/load';
import { saveMatrix } from '@/stores/matrices';
import { addQuizSession } from '@/stores/quiz-sessions';
import { updateSettings } from '@/stores/settings';

import { createMemoryStorage, launchStores, restartStores } from '../support/memory-storage';
import { manyEntries, userFunction, variable } from '../support/records';
import { enter, idle, namesOf, openQuestion, preview, toastMessages } from '../support/stores';

const fileOf = (text) => ({ size: text.length, text: async () => text });

async function backUpSomeWork() {
  const storage = await launchStores();
  await enter('a = 1/3; fact(n) = if(n<=1, 1, n*fact(n-1))');
  await enter('fact(5) × π # “quoted”');
  saveDataset({ name: 'run', values: [1, 2], pairedY: [0.1, 1e-300] });
  saveMatrix({ name: 'A', rows: 1, cols: 2, cells: [3, 4] });
  addQuizSession({ ops: ['+'], difficulty: 2, total: 5, correct: 5, durationMs: 900 });
  updateSettings({ theme: 'dark' });
  await idle();
  return { storage, ...(await prepareBackup()) };
}

async function restore(text, agree = true) {
  const restoring = restoreFromFile(fileOf(text));
  await idle();
  const question = openQuestion();
  question?.answer(agree);
  await restoring;
  await idle();
  return question;
}

const launchOtherDevice = () => launchStores({ 'calc.v1.variables': [variable('other')] });

it('restores every key exactly, in place of what was there, after saying what the file holds', async () => {
  const { storage, name, json } = await backUpSomeWork();
  expect(name).toMatch(/^mantissa-backup-[\d-]+\.json$/);
  const other = await launchOtherDevice();
  const question = await restore(json);
  expect(question.message).toContain(
    '1 variable, 1 function, 1 dataset, 1 matrix, 2 history entries and 1 quiz session',
  );
  expect(question.message).toContain('here now: 1 variable.');
  expect(other.items).toEqual(storage.items);
  expect(toastMessages()).toEqual(['Backup restored']);
});

it('reads a file that an editor has saved again', async () => {
  const { storage, json } = await backUpSomeWork();
  const other = await launchOtherDevice();
  await restore(`\uFEFF${JSON.stringify(JSON.parse(json), null, 2).replaceAll('\n', '\r\n')}\r\n`);
  expect(other.items).toEqual(storage.items);
});

it('changes nothing when the user declines', async () => {
  const { json } = await backUpSomeWork();
  const other = await launchOtherDevice();
  await restore(json, false);
  expect([...other.items.keys()]).toEqual(['calc.v1.variables']);
  expect(await preview('other')).toBe('1');
});

it('takes back a restore that storage refuses half way', async () => {
  const { json } = await backUpSomeWork();
  const other = await launchOtherDevice();
  const { setItem } = other;
  other.setItem = (key, text) =>
    key.endsWith('history') ? Promise.reject(new Error('Full')) : setItem(key, text);
  await restore(json);
  expect(toastMessages()).toEqual([expect.stringContaining("Couldn't store the backup")]);
  await restartStores(other);
  expect([await preview('other'), await preview('fact(3)')]).toEqual([
    '1',
    expect.stringContaining('Unknown'),
  ]);
});

it("doesn't restore over a collection that can't be read", async () => {
  const { json } = await backUpSomeWork();
  const other = await launchOtherDevice();
  other.unreadableKeys.add('calc.v1.variables');
  await restore(json);
  expect(toastMessages()).toEqual([expect.stringContaining("Couldn't read your saved variables")]);
  expect([...other.items.keys()]).toEqual(['calc.v1.variables']);
});

const edited = (edit) => (json) => {
  const file = JSON.parse(json);
  edit(file, file.collections);
  return JSON.stringify(file);
};

it.each([
  ['cut short', (json) => json.slice(0, -40), 'cut short or damaged'],
  ['empty', () => '', 'is empty'],
  ["another app's", () => '{"version":1}', "isn't a Mantissa backup"],
  ['enormous', () => ' '.repeat(30_000_001), 'too large'],
  ['newer', edited((file) => (file.version = 2)), 'Update the app'],
  ['undated', edited((file) => delete file.createdAt), "no valid 'createdAt'"],
  ['incomplete', edited((_, all) => delete all.history), "no 'history' section"],
  ['bad in one field', edited((_, all) => (all.history[1].pinned = 'no')), "record 2 has no valid 'pinned'"],
  ['bad in one shape', edited((_, all) => all.matrices[0].cells.pop()), "in matrices, record 1 isn't valid"],
  ['bad in one setting', edited((_, all) => (all.settings.digits = 3)), "'digits' isn't valid"],
  ['ambiguous', edited((_, all) => (all.datasets[0].name = 'a')), "defines 'a' twice"],
  ['overfull', edited((_, all) => (all.history = manyEntries(20_000))), 'more than Mantissa can store'],
])('refuses a file that is %s, and changes nothing', async (_, spoil, message) => {
  const { json } = await backUpSomeWork();
  const other = await launchOtherDevice();
  const before = new Map(other.items);
  expect(await restore(spoil(json))).toBeUndefined();
  expect(toastMessages()).toEqual([expect.stringContaining(message)]);
  expect(other.items).toEqual(before);
  expect(await preview('other')).toBe('1');
});

it('includes changes that storage refused, and damaged text that was kept aside', async () => {
  const storage = await launchStores({ 'calc.v1.datasets': '[{"name":"lab' });
  await idle();
  storage.rejectWrites = true;
  await enter('unsaved = 1');
  const file = JSON.parse((await prepareBackup()).json);
  expect(namesOf(file.collections.variables)).toEqual(['unsaved']);
  expect(file.damaged).toEqual({ datasets: ['[{"name":"lab'] });
});

it('includes damaged text that there was no room to keep aside', async () => {
  const storage = createMemoryStorage({ 'calc.v1.datasets': '[{"name":"lab' });
  storage.rejectWrites = true;
  await loadStores(storage);
  expect(JSON.parse((await prepareBackup()).json).damaged).toEqual({ datasets: ['[{"name":"lab'] });
});

it("asks before making a backup without a collection that can't be read", async () => {
  const storage = createMemoryStorage();
  storage.unreadableKeys.add('calc.v1.history');
  await loadStores(storage);
  const preparing = prepareBackup();
  await idle();
  expect(openQuestion().message).toContain("history couldn't be read");
  openQuestion().answer(false);
  expect(await preparing).toBeUndefined();
});

it("asks before making a backup that wouldn't restore", async () => {
  await launchStores({ 'calc.v1.variables': [variable('f')], 'calc.v1.functions': [userFunction('f', 'x')] });
  void prepareBackup();
  await idle();
  expect(openQuestion().message).toContain("defines 'f' twice");
});
