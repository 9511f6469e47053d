import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { narrowWindow } from '../support/narrow-window';
import { fill, launchApp, press, settle } from '../support/phone';
import { userFunction, variable } from '../support/records';
import { namesOf, stored } from '../support/stores';

const WORK = {
  variables: [variable('g', '9.81'), variable('A', '[[1, 2], [3, 4]]', 'matrix')],
  functions: [
    userFunction('drop', 'g*x^2/2'),
    userFunction('twice', '2*drop(x)'),
    userFunction('fact', 'if(x<=1, 1, x*fact(x-1))', { isRecursive: true }),
    userFunction('trend', '2*x + 1', { source: 'fit' }),
  ],
};

async function openFunctions(work: object = WORK) {
  const storage = await launchApp('/definitions', { stored: work });
  await press('Functions', 'tab');
  return storage;
}

beforeAll(narrowWindow);

it('adds a variable from the empty list, previewing its value', async () => {
  const storage = await launchApp('/definitions');
  expect(screen.getByText('No definitions yet')).toBeOnTheScreen();
  await press('Add variable');
  await fill('Name', ' third ');
  await fill('Value', '1 ÷ (1 + 2');
  expect(screen.getByText('0.3333333333')).toBeOnTheScreen();
  await press('Save');
  expect(screen.getByRole('button', { name: 'third' })).toHaveTextContent(/0.3333333333Updated today/);
  expect(stored(storage, 'variables')).toMatchObject([{ name: 'third', valueText: `${1 / 3}` }]);
  expect(stored(storage, 'history')).toBeNull();
});

it.each([
  ['sin', '1', "'sin' is reserved"],
  ['drop', '1', "'drop' is already the name of a function"],
  ['g', '1', "'g' is already the name of a variable"],
  ['', '1', 'Enter a name'],
  ['b', '', 'Enter a value'],
  ['b', 'q + 1', "Unknown name 'q'"],
  ['b', '1,5', 'A comma only separates'],
])('refuses the variable %j = %j', async (name, value, message) => {
  const storage = await launchApp('/definitions', { stored: WORK });
  await press('Add variable');
  await fill('Name', name);
  await fill('Value', value);
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(message, { exact: false });
  expect(stored(storage, 'variables')).toEqual(WORK.variables);
});

it('checks a function as it is typed, tries it out and marks it recursive', async () => {
  const storage = await openFunctions({});
  await press('Add function');
  await fill('Name', 'fact');
  await fill('Body', 'n *');
  expect(screen.getByText(/missing after/)).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();

  await fill('Body', 'if(n<=1, 1, n*fact(n-1))');
  expect(screen.getByText('Not defined yet: n')).toBeOnTheScreen();
  await fill('Parameters', 'n, n');
  expect(screen.getByLabelText('Parameters')).toHaveProp('aria-invalid', true);

  await fill('Parameters', 'n');
  await fill('Try it with', '10');
  expect(screen.getByText('3628800')).toBeOnTheScreen();
  await press('Save');
  expect(screen.getByText('Recursive')).toBeOnTheScreen();
  expect(stored(storage, 'functions')).toMatchObject([{ params: ['n'], isRecursive: true, source: 'user' }]);
});

it('lists every dependent before a delete, which can be undone', async () => {
  const storage = await launchApp('/definitions', { stored: WORK });
  await press('Delete g');
  expect(screen.getByText(/used by drop and twice/)).toBeOnTheScreen();
  await press('Cancel');
  expect(namesOf(stored(storage, 'variables'))).toEqual(['A', 'g']);

  await press('Delete g');
  await press('Delete');
  expect(namesOf(stored(storage, 'variables'))).toEqual(['A']);
  await press('Undo');
  expect(stored(storage, 'variables')[0]).toMatchObject({ name: 'g', valueText: '9.81' });
});

it('asks before renaming something in use', async () => {
  const storage = await openFunctions();
  await press(/^drop\(x\)/);
  await fill('Name', 'fall');
  await press('Save');
  expect(screen.getByText(/used by twice/)).toBeOnTheScreen();
  await press('Rename');
  expect(namesOf(stored(storage, 'functions'))).toEqual(['fact', 'fall', 'trend', 'twice']);
});

it("won't rename a function that still calls its old name", async () => {
  const storage = await openFunctions();
  await press(/^fact\(x\)/);
  await fill('Name', 'ways');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/old name, 'fact'/);
  expect(stored(storage, 'functions')).toEqual(WORK.functions);
});

it('marks a fitted function until its formula is changed', async () => {
  await openFunctions();
  await press(/^trend\(x\)/);
  await fill('Name', 'growth');
  await press('Save');
  await press('Fitted');
  await fill('Body', '3x # by eye');
  await press('Save');
  expect(screen.getByText('3x # by eye')).toBeOnTheScreen();
  expect(screen.queryByText('Fitted')).toBeNull();
});

it('renames a value too long to edit, and keeps all of it', async () => {
  const valueText = `[${Array.from({ length: 20_000 }, (_, n) => n)}]`;
  const storage = await launchApp('/definitions', {
    stored: { variables: [variable('v', valueText, 'list')] },
  });
  await press(/20,000 values/);
  await fill('Name', 'counts');
  await press('Save');
  const [saved] = stored(storage, 'variables');
  expect([saved.name, JSON.parse(saved.valueText)]).toEqual(['counts', JSON.parse(valueText)]);
});

it('drops typed text only after asking, even when the screen is left', async () => {
  await launchApp('/definitions');
  await press('Add variable');
  await fill('Value', '42');
  await press('Cancel');
  await press('Keep editing');
  act(() => router.replace('/tools'));
  act(() => router.push('/definitions'));
  await settle();
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('42');

  await press('Cancel');
  await press('Discard');
  expect(screen.queryByLabelText('Value')).toBeNull();
});

it('searches names and bodies', async () => {
  await openFunctions();
  await fill('Search', 'DROP');
  expect(screen.getAllByRole('button', { name: /^Delete/ })).toHaveLength(2);
  await fill('Search', 'nothing');
  await press('Show everything');
  expect(screen.getAllByRole('button', { name: /^Delete/ })).toHaveLength(4);
});

it('opens a function in Graph', async () => {
  await openFunctions();
  await press('Graph drop');
  expect(screen.getByDisplayValue('drop(x)')).toBeOnTheScreen();
});
