import { fireEvent, screen } from 'expo-router/testing-library';

import { useHistory } from '@/stores/history';
import { useMatrices } from '@/stores/matrices';

import { fill, launchApp, press, settle } from '../support/phone';

const cell = (row, col, side = 'A') => `${side} row ${row}, column ${col}`;
const result = () => screen.queryByLabelText('Result');

beforeEach(() => launchApp('/tools/matrix'));

test('cells take formulas, an empty one is 0, and the result saves as a line', async () => {
  await fill(cell(1, 1), 'sqrt(16');
  await fill(cell(2, 2), '1/2 + i');
  await press('Calculate');
  expect(result()).toHaveTextContent(/2 \+ 4i/);
  await press('Save to history');
  expect(useHistory.getState().records).toMatchObject([
    { kind: 'matrix', input: 'det([[sqrt(16), 0], [0, 1/2 + i]])' },
  ]);
  await fill(cell(1, 2), '3');
  expect(result()).toBeNull();
});

test('an empty grid and a bad cell are named, and the text stays', async () => {
  await press('Calculate');
  expect(screen.getByText('Enter the numbers of matrix A')).toBeOnTheScreen();
  await fill(cell(2, 1), 'q');
  await press('Calculate');
  expect(screen.getByText("In row 2, column 1: Unknown name 'q'")).toBeOnTheScreen();
  expect(screen.getByLabelText(cell(2, 1))).toHaveDisplayValue('q');
});

test('resizing keeps what was typed, and hidden cells stay out of the result', async () => {
  await fill(cell(1, 1), '5');
  await fill(cell(2, 2), '7');
  await press('Fewer rows in A');
  await press('Transpose', 'radio');
  expect(screen.getByLabelText('[[5], [0]]')).toBeOnTheScreen();
  await press('More rows in A');
  expect(screen.getByLabelText(cell(2, 2))).toHaveDisplayValue('7');
});

test('a block pasted into a cell spreads from it, and can be undone', async () => {
  await fill(cell(1, 1), '9');
  await fill(cell(2, 2), '1,5\t2\n3\t4\n');
  await press('Transpose', 'radio');
  expect(screen.getByLabelText('[[9, 0, 0], [0, 1.5, 3], [0, 2, 4]]')).toBeOnTheScreen();
  await press('Undo');
  expect(screen.queryByLabelText(cell(3, 3))).toBeNull();
});

test('a product needs matching sizes, and a real result saves as a matrix', async () => {
  await fill(cell(1, 1), '[[1, 2], [3, 4]]');
  await press('Multiply', 'radio');
  await fill(cell(1, 1, 'B'), '1\n1\n1');
  await press('Calculate');
  expect(result()).toHaveTextContent(/2×2 matrix.*3×1 matrix/);
  await press('Fewer rows in B');
  await press('Calculate');
  await press('Save as matrix');
  await fill('Name', 'totals');
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await settle();
  expect(useMatrices.getState().records).toMatchObject([{ name: 'totals', rows: 2, cols: 1, cells: [3, 7] }]);
});

test("complex eigenvalues show as a ± bi, and complex matrices aren't saved", async () => {
  await press('Example: Damped oscillator');
  await press('Calculate');
  expect(result()).toHaveTextContent(/-1 ± 3i/);
  expect(screen.queryByRole('button', { name: /as matrix/ })).toBeNull();
  await fill(cell(1, 1), 'i');
  await press('Save Matrix A');
  expect(screen.getByText('Only a matrix of real numbers can be saved')).toBeOnTheScreen();
});
