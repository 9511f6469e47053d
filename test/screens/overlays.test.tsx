import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { DeviceEventEmitter, Dimensions, Keyboard, Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { fill, launchApp, press, settle } from '../support/phone';

const resize = (width: number, height: number) =>
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
const heading = (name: string) => screen.queryByRole('heading', { name });

const showKeyboard = (height: number) =>
  act(async () => {
    const screenY = Dimensions.get('window').height - height;
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY, height } });
  });
const hideKeyboard = () => act(async () => DeviceEventEmitter.emit('keyboardDidHide'));

beforeEach(() => resize(360, 640));

test('a sheet puts the keyboard away, and closes at a tap that its gesture root takes', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await launchApp('/');
  await press(/^more/i);
  expect(heading('More functions')).toBeOnTheScreen();
  expect(dismiss).toHaveBeenCalledTimes(1);

  const gestureRoot = within(screen.UNSAFE_getByType(GestureHandlerRootView));
  fireEvent.press(gestureRoot.UNSAFE_getAllByProps({ 'aria-hidden': true })[0]);
  await settle();
  expect(heading('More functions')).toBeNull();
});

test('a question over a dialog stacks no second modal on iOS, and its answer closes both', async () => {
  await launchApp('/definitions');
  await press('Add variable');
  await fill('Value', '2');
  await press('Cancel');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await press('Discard');
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
});

test('the header stays while the keyboard leaves room', async () => {
  await launchApp('/tools/solver');
  await showKeyboard(300);
  expect(heading('Solver')).toBeOnTheScreen();
});

test("on a phone's side, the header makes way for the keyboard", async () => {
  resize(640, 360);
  await launchApp('/tools/solver');
  await showKeyboard(200);
  expect(heading('Solver')).toBeNull();
  await hideKeyboard();
  expect(heading('Solver')).toBeOnTheScreen();
});

test("on a phone's side, a dialog gives its height to the field and can still be saved", async () => {
  resize(640, 360);
  await launchApp('/definitions');
  await press('Add variable');
  const name = screen.getByLabelText('Name');
  await showKeyboard(200);
  expect(heading('New variable')).toBeNull();
  expect(name).toBeOnTheScreen();

  await fill('Name', 'radius');
  await fill('Value', '2');
  await press('Save');
  expect(screen.getByRole('button', { name: 'Delete radius' })).toBeOnTheScreen();
});
