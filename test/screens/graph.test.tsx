import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { fill, launchApp, press, settle } from '../support/phone';
import { userFunction } from '../support/records';

const picture = (name: RegExp = /graph/i) => screen.getByRole('img', { name });

test("a link plots the user's function and lists its points", async () => {
  await launchApp('/tools/graph?plot=f(x)', { stored: { functions: [userFunction('f', 'x^2 - 2')] } });
  expect(screen.getByLabelText('Function y1')).toHaveDisplayValue('f(x)');
  await press('Root of y1: x = 1.414213562');
  expect(screen.getByLabelText('Point')).toHaveTextContent('x = 1.414213562y1 = 0');
});

test('a tap reads the curve', async () => {
  await launchApp('/tools/graph?plot=3x');
  fireEvent(picture(), 'layout', { nativeEvent: { layout: { width: 310 } } });
  fireEvent(screen.getByTestId('plot-canvas'), 'responderRelease', {
    nativeEvent: { locationX: 0, locationY: 0 },
  });
  await settle();
  expect(screen.getByLabelText('Point')).toHaveTextContent('x = -10y1 = -30');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('x = -10, y1 = -30');
});

test('zooms, pans and resets', async () => {
  await launchApp('/tools/graph?plot=x');
  await press('Zoom in');
  await press('Pan right');
  expect(picture(/x from -2.5 to 7.5/)).toBeOnTheScreen();
  await press('Reset view');
  expect(picture(/x from -10 to 10/)).toBeOnTheScreen();
});

test('a bad function or range gets a message, and the curve stays', async () => {
  await launchApp('/tools/graph?plot=x');
  await press('Add function');
  await fill('Function y2', 'x + q');
  await fill('x from', 'sqrt(-1)');
  expect(screen.getByText(/Unknown name 'q'/)).toBeOnTheScreen();
  expect(screen.getByText('Must be a real number')).toBeOnTheScreen();
  expect(picture(/^Graph of y1 = x \(solid\), for x from -10 to 10/)).toBeOnTheScreen();
  await press('Remove y2');
  expect(screen.queryByText(/Unknown name/)).toBeNull();
});

test('takes four functions at most', async () => {
  await launchApp('/tools/graph');
  await press('Example: Growth');
  expect(picture(/\(solid\).*\(dashed\).*\(dotted\).*\(dash-dotted\)/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add function' })).toBeNull();
});

test('follows the angle unit', async () => {
  await launchApp('/tools/graph?plot=sin(x)');
  await press('RAD, switch to degrees');
  expect(screen.getByRole('button', { name: 'Maximum of y1: x = 90, y = 1' })).toBeOnTheScreen();
});

test('the table lists values from a start and a step', async () => {
  await launchApp('/tools/graph?plot=sqrt(x)');
  await press('Table', 'tab');
  await fill('Start', '-0.5');
  await fill('Step', '1/2');
  expect(screen.getByText('undefined')).toBeOnTheScreen();
  expect(screen.getByText('0.7071067812')).toBeOnTheScreen();
  await press('Next rows');
  expect(screen.getByLabelText('Start')).toHaveDisplayValue('9.5');
  await fill('Step', '0');
  expect(screen.getByText("Can't be 0")).toBeOnTheScreen();
});

test('an equation is refused, where a name for the curve is dropped', async () => {
  await launchApp('/tools/graph');
  await fill('Function y1', 'g(x) = 2x');
  expect(picture(/^Graph of y1 = +2x/)).toBeOnTheScreen();
  await fill('Function y1', 'sin(x) = 0.5');
  expect(picture(/An empty graph/)).toBeOnTheScreen();
});

test('removing a function can be undone', async () => {
  await launchApp('/tools/graph?plot=x^3');
  await press('Remove y1');
  expect(screen.getByLabelText('Function y1')).toHaveDisplayValue('');
  await press('Undo');
  expect(screen.getByLabelText('Function y1')).toHaveDisplayValue('x^3');
});
