import { prepareBackup, restoreFromFile } from '@/stores/backup';
import { saveVariable } from '@/stores/variables';

import { launchStores } from '../support/memory-storage';
import { variable } from '../support/records';
import { idle, openQuestion, preview, stored, toasts } from '../support/stores';

// Devices and backup files hold this format for good. Never edit the file: a new format gets one of its own.
import v1 from './format-v1.json';

const STORED = Object.fromEntries(
  Object.entries(v1.collections).map(([name, json]) => [`calc.v1.${name}`, json]),
);

describe('what the first release stored', () => {
  it('opens with no complaint, and loses no field', async () => {
    await launchStores(STORED);
    expect(JSON.parse((await prepareBackup()).json).collections).toMatchObject(v1.collections);
    expect(toasts()).toEqual([]);
  });

  it.each([
    ['3*third', '1'],
    ['im(z)', '-2'],
    ['odd[2]*i', '1'],
    ['det(M)', '-2'],
    ['fact(5)', '120'],
    ['ring(5, 3)', '6.28318530718'],
    ['trend(marks)', '[9, 17]'],
    ['run.y[1]', '0.1'],
    ['B[2, 1]', '4'],
    ['ans*sin(30)', '21'],
  ])('still means the same: %s is %s', async (line, text) => {
    await launchStores(STORED);
    expect(await preview(line)).toBe(text);
  });

  it('is restored from its backup file', async () => {
    const storage = await launchStores();
    const restoring = restoreFromFile(new Blob([JSON.stringify(v1)]));
    while (!openQuestion() && toasts().length === 0) await idle();
    openQuestion().answer(true);
    await restoring;
    for (const [name, json] of Object.entries(v1.collections))
      expect(stored(storage, name)).toMatchObject(json);
  });
});

it('writes back the fields that a later release added to a record', async () => {
  const later = { ...variable('g'), unit: 'm/s²' };
  const storage = await launchStores({ 'calc.v1.variables': [later] });
  saveVariable({ name: 'a', value: 3 });
  await idle();
  expect(stored(storage, 'variables')).toEqual([expect.objectContaining({ name: 'a' }), later]);
});
