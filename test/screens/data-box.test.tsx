import { getStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';

import { useDatasets } from '@/stores/datasets';
import { useHistory } from '@/stores/history';

import { fill, launchApp, press, settle } from '../support/phone';
import { dataset, userFunction, variable } from '../support/records';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const RUN = dataset('run', [1, 2, 3], [2, 4, 6.5]);
const box = () => screen.getByLabelText('Data');
const status = () => screen.getByLabelText('How Data was read');
const saved = () => useDatasets.getState().records;

async function giveName(name: string) {
  await fill('Name', name);
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await settle();
}

async function paste(text: string) {
  jest.mocked(getStringAsync).mockResolvedValue(text);
  await press('Paste Data');
}

test('says how it read a paste, and names a bad row', async () => {
  await launchApp('/tools/fit');
  await paste('t\ts\n1\t0,5\n2\t2');
  expect(status()).toHaveTextContent(/2 pairs, with decimal commas.*Skipped the heading 't, s'/);
  await fill('Data', '1 2\n2 n/a');
  expect(status()).toHaveTextContent(/Row 2, column 2: 'n\/a' isn't a number/);
  expect(screen.getByRole('button', { name: 'Save Data' })).toBeDisabled();
});

test('an empty clipboard changes nothing, and Clear asks first', async () => {
  await launchApp('/tools/fit');
  await fill('Data', '1 2');
  await paste('');
  expect(box()).toHaveDisplayValue('1 2');
  await press('Clear Data');
  await press('Cancel');
  expect(box()).toHaveDisplayValue('1 2');
  await press('Clear Data');
  fireEvent.press(screen.getByLabelText('Clear'));
  await settle();
  expect(box()).toHaveDisplayValue('');
});

test('saving checks the name, and asks before it replaces a dataset', async () => {
  await launchApp('/tools/fit', { stored: { datasets: [RUN], variables: [variable('a')] } });
  await fill('Data', '7 8');
  await press('Save Data');
  for (const [name, message] of [
    ['sin', "'sin' is reserved"],
    ['a', "'a' is already the name of a variable"],
    ['run', "Replace 'run'?"],
  ]) {
    await giveName(name);
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect(saved()).toEqual([RUN]);
  await press('Replace');
  expect(saved()).toMatchObject([{ name: 'run', values: [7], pairedY: [8] }]);
});

test('a saved dataset is renamed, deleted, brought back and picked', async () => {
  await launchApp('/tools/fit', {
    stored: { datasets: [RUN], functions: [userFunction('f', 'mean(run.x)')] },
  });
  await press('Open Data');
  await press('Rename run');
  await giveName('lab');
  expect(screen.getByText(/It is used by f/)).toBeOnTheScreen();
  await press('Rename');
  await press('Delete lab');
  expect(screen.getByText('No saved datasets yet')).toBeOnTheScreen();
  await press('Undo');
  await press('Use lab');
  expect(box().props.value).toBe('1, 2\n2, 4\n3, 6.5');
});

test('long data shows its start, and is saved with its result', async () => {
  await launchApp('/tools/fit');
  const text = Array.from({ length: 3_000 }, (_, x) => `${x}\t${2 * x}`).join('\n');
  await paste(text);
  expect(status()).toHaveTextContent(/3,000 pairs/);
  expect(box().props.value.length).toBeLessThan(3_000);
  await press('Fit');
  await press('Save to history');
  expect(useHistory.getState().records[0].input).toContain('data1.x, data1.y');
  expect(saved()[0].values).toHaveLength(3_000);
});

test('a bad row deep in long data is mended in place', async () => {
  await launchApp('/tools/fit');
  await paste(Array.from({ length: 5_000 }, (_, x) => `${x}\t${x === 2_999 ? '?' : x}`).join('\n'));
  await press('Edit row 3000');
  expect(box().props.value).toMatch(/^2999\t\?\n3000\t/);
  await fill('Data', box().props.value.replace('?', '2999'));
  expect(status()).toHaveTextContent(/5,000 pairs/);
  await press('Previous part');
  expect(box().props.value).toMatch(/^\d{4}\t[^]*\n2998\t2998\n$/);
  await press('Next part');
  expect(box().props.value).toMatch(/^2999\t2999\n/);
});
