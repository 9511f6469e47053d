import { within } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { UNIT_CATEGORIES } from '@/engine';
import { useHistory } from '@/stores/history';

import { fill, launchApp, press, settle } from '../support/phone';

const result = () => screen.getByLabelText('Result');

beforeEach(async () => {
  await launchApp('/tools/units');
  await settle();
});

test('a formula converts as it is typed, and the units swap', async () => {
  await fill('Value', '2*1.524');
  expect(result()).toHaveTextContent(/^10ft/);
  expect(screen.getByRole('radio', { name: 'Inch: 120' })).toBeOnTheScreen();
  await press('Swap units');
  expect(screen.getByRole('button', { name: 'From Foot' })).toBeOnTheScreen();
  expect(result()).toHaveTextContent(/^0\.9290304m/);
});

test('every category opens on a conversion', async () => {
  for (const { name } of UNIT_CATEGORIES) {
    await press(name, 'radio');
    expect(result()).toHaveTextContent(/^\d.*tap to copy$/);
    expect(within(screen.getByLabelText('Convert to')).getAllByRole('radio', { checked: true })).toHaveLength(
      1,
    );
  }
});

test('a conversion between picked units is saved as a line that can be run again', async () => {
  await press('Volume', 'radio');
  await press('From Litre');
  await press('Imperial gallon, imp gal', 'radio');
  await press('Imperial pint: 8', 'radio');
  await fill('Value', '1 + 1');
  await press('Save to history');
  expect(useHistory.getState().records).toMatchObject([
    { kind: 'units', input: '(1 + 1) galUK to ptUK', resultText: '16 imp pt' },
  ]);
});

test('a temperature below absolute zero is flagged', async () => {
  await press('Temperature', 'radio');
  await fill('Value', '-280');
  expect(screen.getByText(/Below absolute zero/)).toBeOnTheScreen();
});

test('a bad value names its fault, a half-typed one waits, and neither leaves a result up', async () => {
  await fill('Value', '2q');
  expect(screen.getByRole('alert')).toHaveTextContent("Unknown name 'q'");
  expect(result()).not.toHaveTextContent(/\d/);
  await fill('Value', '2*');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Save to history' })).toBeNull();
});

test('a unit typed with the value is pointed to its picker', async () => {
  await fill('Value', '5 ft');
  expect(screen.getByRole('alert')).toHaveTextContent('Type only the number, with From set to Foot');
});
