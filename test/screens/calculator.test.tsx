import { setStringAsync } from 'expo-clipboard';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';

import { useHistory } from '@/stores/history';
import { updateSettings } from '@/stores/settings';
import { useVariables } from '@/stores/variables';

import { createFakeEngine } from '../support/fake-engine';
import { fill, launchApp, press, settle } from '../support/phone';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

const editor = () => screen.getByLabelText('Expression');
const result = () => screen.getByLabelText('Result');
const inputs = () => useHistory.getState().records.map(({ input }) => input);
const select = (start: number) =>
  fireEvent(editor(), 'selectionChange', { nativeEvent: { selection: { start, end: start } } });

function type(text: string) {
  fireEvent.changeText(editor(), text);
  select(text.length);
}

async function enter(...lines: string[]) {
  for (const line of lines) {
    type(line);
    fireEvent(editor(), 'submitEditing');
    await settle(0);
  }
}

async function keys(...names: string[]) {
  for (const name of names) await press(name);
}

function resize(width: number, height: number) {
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
}

beforeEach(() => {
  jest.clearAllMocks();
  resize(390, 844);
});

describe('the Calculator', () => {
  it('previews a line without storing it, and stores it on Enter', async () => {
    await launchApp();
    await fill('Expression', 'a = 6*7');
    expect(result()).toHaveTextContent('42');
    expect(screen.getByText('Enter saves a')).toBeOnTheScreen();
    expect(useVariables.getState().records).toEqual([]);

    await press('Enter');
    expect(editor()).toHaveDisplayValue('');
    expect(result()).toHaveTextContent('42');
    expect(useVariables.getState().records).toMatchObject([{ name: 'a', valueText: '42' }]);
  });

  it('types at the caret, with a tick for each key and no system keyboard', async () => {
    await launchApp();
    await keys('1', '3', 'Caret left', '2');
    select(0);
    await keys('Square root', '4', 'Close bracket', 'Multiply');
    expect(editor()).toHaveDisplayValue('√(4)×123');
    expect(editor().props).toMatchObject({ inputMode: 'none', selection: { start: 5, end: 5 } });
    expect(result()).toHaveTextContent('246');
    expect(Platform.OS === 'android' ? performAndroidHapticsAsync : impactAsync).toHaveBeenCalledTimes(8);
  });

  if (Platform.OS === 'android') {
    it('keeps quick key presses in order when a report of the caret comes late', async () => {
      await launchApp();
      const tap = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
      tap('1');
      tap('2');
      select(1);
      tap('3');
      expect(editor()).toHaveDisplayValue('123');
    });
  }

  it('redraws no key, header button or tape entry for a key press', async () => {
    await launchApp();
    await enter('1+1');
    const handlers = () =>
      ['8', 'Enter', 'Settings', 'Reuse 1+1 = 2'].map((name) => screen.getByRole('button', { name }).props);
    const before = handlers();
    await press('7');
    handlers().forEach((props, index) => expect(props).toBe(before[index]));
  });

  it('gives one capital after Shift', async () => {
    await launchApp();
    await press('Letters', 'tab');
    await keys('Shift', 'A', 'b');
    expect(editor()).toHaveDisplayValue('Ab');
  });

  it('keeps a bad line, marks the place and stores nothing', async () => {
    await launchApp();
    await enter('b = 2; b + q + 1');
    expect(result()).toHaveTextContent(/Unknown name 'q'/);
    expect(editor()).toHaveDisplayValue('b = 2; b + q + 1');
    expect(editor().props.selection).toEqual({ start: 12, end: 12 });
    expect(screen.getByText('q')).toBeOnTheScreen();
    expect([inputs(), useVariables.getState().records]).toEqual([[], []]);
  });

  it('offers examples at first, then the last five entries to reuse', async () => {
    await launchApp();
    await press('5 km to mi');
    expect(result()).toHaveTextContent('3.106855961 mi');

    await enter('1', '2', '3', '4', '5', '3+3');
    expect(screen.queryByLabelText('Examples')).toBeNull();
    expect(screen.getAllByRole('button', { name: /^Reuse/ })).toHaveLength(5);
    await press('Reuse 3+3 = 6');
    expect(editor()).toHaveDisplayValue('3+3');
  });

  it('shows a result in another form, and copies what it shows', async () => {
    await launchApp();
    await enter('1/3 + 1/4');
    await keys('Show as 7/12', 'Copy 7/12', 'Show as 0.5833333333');
    expect(setStringAsync).toHaveBeenCalledWith('7/12');
    expect(result()).toHaveTextContent('0.5833333333');
  });

  it('shows warnings, details and a matrix', async () => {
    await launchApp();
    await enter('1/0');
    expect(screen.getByText('Division by zero')).toBeOnTheScreen();
    await enter('sum(k, k, 1, 12)');
    expect(screen.getByText('terms 12')).toBeOnTheScreen();
    await enter('transpose([[11, 12], [13, 14]])');
    expect(screen.getByLabelText('[[11, 13], [12, 14]]')).toBeOnTheScreen();
    await press('Copy the matrix');
    expect(setStringAsync).toHaveBeenCalledWith('[[11, 13], [12, 14]]');
  });

  it('works the line out again when the angle unit changes', async () => {
    await launchApp();
    await fill('Expression', 'sin(30)');
    await press('DEG', 'radio');
    expect(result()).toHaveTextContent('0.5');
  });

  it('rewrites the last answer for new digits, unless its line chose a form', async () => {
    await launchApp();
    await enter('2/3');
    act(() => updateSettings({ digits: 4 }));
    expect(result()).toHaveTextContent('0.6667');
    await enter('255 to hex');
    act(() => updateSettings({ notation: 'sci' }));
    expect(result()).toHaveTextContent('0xFF');
  });

  it("completes a user's function and shows its signature", async () => {
    await launchApp();
    await enter('area(w, h) = w*h', '1');
    type('2ar');
    await press('Insert area');
    expect(editor()).toHaveDisplayValue('2area()');
    expect(screen.getByText('area(w, h)')).toBeOnTheScreen();
  });

  it('swaps the keypad for the system keyboard until that is put away', async () => {
    await launchApp();
    await keys('4', 'Use the keyboard');
    expect(editor().props).toMatchObject({ keyboardType: 'ascii-capable', value: '4' });
    expect(editor().props.inputMode).toBeUndefined();
    expect(screen.queryByLabelText('Keys')).toBeNull();

    const event = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } };
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', event));
    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', event));
    await press('2');
    expect(editor().props).toMatchObject({ inputMode: 'none', value: '42' });
  });

  it('keeps the line through rotation, and on a tablet adds a keypad and the definitions', async () => {
    await launchApp();
    await enter('r = 2');
    await keys('3', 'Multiply');
    resize(844, 390);
    expect(editor()).toHaveDisplayValue('3×');

    resize(1180, 820);
    await press('abs');
    fireEvent.press(screen.getByText('r'));
    await keys('Minus', '7');
    expect(result()).toHaveTextContent('15');
  });
});

describe('with a slow engine', () => {
  async function launch() {
    const engine = createFakeEngine();
    await launchApp('/', { engine });
    return engine.calls;
  }

  it('previews 250 ms after the last edit', async () => {
    const calls = await launch();
    type('1');
    await settle(200);
    type('12');
    await settle(249);
    expect(calls).toEqual([]);
    await settle(1);
    expect(calls).toMatchObject([{ text: '12' }]);
    await settle(1000);
    expect(result()).toHaveTextContent('Working…');
  });

  it('cancels a preview on an edit, and never shows its late result', async () => {
    const calls = await launch();
    await fill('Expression', 'old');
    await fill('Expression', 'new');
    expect(calls.map(({ options }) => options.signal?.aborted)).toEqual([true, false]);
    calls[1].answer(2);
    await settle();
    calls[0].answer(1);
    await settle();
    expect(result()).toHaveTextContent('2');
  });

  it('commits lines in order, each seeing the one before and in the unit that it was entered in', async () => {
    const calls = await launch();
    await enter('first', 'second', 'third');
    await press('DEG', 'radio');
    await fill('Expression', 'fourth');
    for (const value of [1, 2, 3]) {
      expect(calls).toHaveLength(value);
      calls[value - 1].answer(value);
      await settle(0);
    }
    await settle();
    expect(inputs()).toEqual(['third', 'second', 'first']);
    expect(calls.map(({ text, context, options }) => [text, context.ans, options.angleUnit])).toEqual([
      ['first', undefined, 'rad'],
      ['second', 1, 'rad'],
      ['third', 2, 'rad'],
      ['fourth', 3, 'deg'],
    ]);
  });

  it('keeps a line that fails after the next was started, without touching that one', async () => {
    const calls = await launch();
    await enter('bad', 'good');
    type('1+');
    calls[0].refuse('No convergence');
    await settle(0);
    calls[1].answer(5);
    await settle(0);
    expect(inputs()).toEqual(['good']);
    expect(editor()).toHaveDisplayValue('1+');

    await keys('AC, clear the line', 'Edit bad: No convergence');
    expect(editor()).toHaveDisplayValue('bad');
    expect(screen.queryByRole('button', { name: 'Discard bad' })).toBeNull();
  });
});
