import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { launchApp, press, settle } from '../support/phone';
import { entry, variable } from '../support/records';
import { stored } from '../support/stores';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const WORK = { variables: [variable('g', '9.81')], history: [entry('6×7', '42')] };

function willPick(text) {
  const file = new File(Paths.cache, 'picked.json');
  file.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

it('stores each setting at once, and has it after a restart', async () => {
  const storage = await launchApp('/settings');
  for (const name of [/High contrast/, 'Large', 'Degrees', 'Fixed']) await press(name, 'radio');
  await press('Smaller text');
  await press('More digits');
  await press(/Haptics/, 'switch');
  expect(stored(storage, 'settings')).toEqual({
    theme: 'high-contrast',
    buttonSize: 'L',
    textScale: 90,
    angleUnit: 'deg',
    digits: 11,
    notation: 'fixed',
    macrosEnabled: false,
    haptics: false,
  });

  screen.unmount();
  await launchApp('/settings', { storage });
  expect(screen.getByRole('radio', { name: /High contrast/ })).toBeChecked();
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Smaller text' })).toBeDisabled();
});

it('previews the angle unit, notation and digits', async () => {
  await launchApp('/settings', { stored: { settings: { digits: 5 } } });
  await press('Degrees', 'radio');
  await press('Scientific', 'radio');
  await press('Fewer digits');
  await settle();
  expect(screen.getByText('5.000e-1')).toBeOnTheScreen();
  expect(screen.getByText('6.667e3')).toBeOnTheScreen();
});

it('backs up, clears everything after asking, and restores, leaving no copy in the cache', async () => {
  const storage = await launchApp('/settings', { stored: WORK });
  await press(/Back up to a file/);
  const shared = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  const json = await shared.text();

  await press(/Clear all data/);
  await press('Cancel');
  expect(storage.items.size).toBe(2);
  await press(/Clear all data/);
  await press('Clear everything');
  expect(storage.items.size).toBe(0);

  const picked = willPick(json);
  await press(/Restore from a file/);
  expect(screen.getByText(/holds 1 variable and 1 history entry/)).toBeOnTheScreen();
  await press('Restore');
  expect({ variables: stored(storage, 'variables'), history: stored(storage, 'history') }).toEqual(WORK);
  expect([shared.exists, picked.exists]).toEqual([false, false]);
});

it('changes nothing when the picker is cancelled, fails or gives a bad file', async () => {
  const storage = await launchApp('/settings', { stored: WORK });
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  await press(/Restore from a file/);
  expect(screen.queryByText(/Nothing was changed/)).toBeNull();

  jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('No provider'));
  await press(/Restore from a file/);
  expect(screen.getByText(/Couldn't read that file/)).toBeOnTheScreen();

  willPick('{"notes":[]}');
  await press(/Restore from a file/);
  expect(screen.getByText(/isn't a Mantissa backup/)).toBeOnTheScreen();
  expect(stored(storage, 'variables')).toEqual(WORK.variables);
});

it('shows a failed save, and retries it from the toast', async () => {
  const storage = await launchApp('/settings');
  storage.rejectWrites = true;
  await press(/Dark/, 'radio');
  expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Dark/ })).toBeChecked();
  storage.rejectWrites = false;
  await press('Retry');
  expect(stored(storage, 'settings').theme).toBe('dark');
});
