import { setStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { useLine } from '@/stores/line';

import { narrowWindow } from '../support/narrow-window';
import { fill, launchApp, press } from '../support/phone';
import { entry, manyEntries } from '../support/records';
import { stored } from '../support/stores';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const HISTORY = [
  entry('6×7', '42', { createdAt: new Date().toISOString() }),
  entry('solve(x^2 - 2, x, 1)', '1.414213562', { kind: 'solve', pinned: true }),
  entry('1+1+1+…', '1500', { inputCut: true }),
];

const openHistory = (history = HISTORY) => launchApp('/history', { stored: { history } });
const listed = () =>
  screen.queryAllByLabelText(/^Actions for /).map(({ props }) => props.accessibilityLabel.slice(12));

beforeAll(narrowWindow);

it('says what to do while it is empty', async () => {
  await openHistory([]);
  await press('Open the calculator');
  expect(screen).toHavePathname('/');
});

it('groups by day, and narrows by search, pin and kind', async () => {
  await openHistory();
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  await fill('Search history', '6*7');
  expect(listed()).toEqual(['6×7']);
  await press('Clear search');
  await press('Pinned', 'checkbox');
  expect(listed()).toEqual(['solve(x^2 - 2, x, 1)']);
  await press('Calculator', 'checkbox');
  expect(listed()).toEqual([]);
  await press('Show everything');
  expect(listed()).toHaveLength(3);
});

it('inserts a tapped input into the Calculator, unless it was cut', async () => {
  await openHistory();
  await press(/input cut short/);
  expect(screen.getByText(/can't be inserted/)).toBeOnTheScreen();
  await press(/^6×7/);
  expect(screen).toHavePathname('/');
  expect(useLine.getState().text).toBe('6×7');
});

it('pins, copies and deletes from the sheet, and undoes the delete', async () => {
  const storage = await openHistory();
  fireEvent(screen.getByRole('button', { name: /^6×7/ }), 'longPress');
  await press('Pin');
  await press('Actions for 6×7');
  await press('Copy result');
  expect(setStringAsync).toHaveBeenLastCalledWith('42');

  await press('Actions for 6×7');
  await press('Delete');
  expect(stored(storage, 'history')).toEqual(HISTORY.slice(1));
  await press('Undo');
  expect(stored(storage, 'history')[0]).toEqual({ ...HISTORY[0], pinned: true });
});

it('leaves the choosing of entries before it leaves the screen', async () => {
  await launchApp('/', { stored: { history: HISTORY } });
  await press('History');
  await press('Report');
  await press('Back');
  expect(listed()).toHaveLength(3);
  await press('Back');
  expect(screen).toHavePathname('/');
});

describe('a report', () => {
  const share = jest.spyOn(Share, 'share');
  beforeEach(() => share.mockReset());

  async function shareReport(...choices) {
    await press('Report');
    for (const choice of choices) await press(choice, 'checkbox');
    await press('Preview');
    await press('Share');
  }

  it('goes to the share sheet as it was previewed', async () => {
    share.mockResolvedValue({ action: 'sharedAction' });
    await openHistory();
    await shareReport(/6×7/, /solve\(/);
    const { message } = share.mock.calls[0][0];
    expect(message).toMatch(/2 entries[^]*Result: 1.414213562[^]*Input: 6×7\nResult: 42$/);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('can be copied when sharing fails, and changes no entry', async () => {
    share.mockRejectedValue(new Error('No activity'));
    const storage = await openHistory();
    await shareReport(/Select all/);
    expect(screen.getByText(/Copy it instead/)).toBeOnTheScreen();
    await press('Copy');
    expect(setStringAsync).toHaveBeenLastCalledWith(expect.stringContaining('3 entries'));
    expect(stored(storage, 'history')).toEqual(HISTORY);
  });

  it('is refused when it is too long for a share sheet', async () => {
    await openHistory(manyEntries(5000));
    expect(listed().length).toBeLessThan(100);
    await shareReport(/Select all/);
    expect(screen.getByText(/too long to share/)).toBeOnTheScreen();
    expect(share).not.toHaveBeenCalled();
  });
});
