import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { useQuizSessions } from '@/stores/quiz-sessions';

import { fill, launchApp, press, settle } from '../support/phone';
import { solveQuestion } from '../support/quiz';

const question = (): string => screen.getByText(/^\d+ . \d+$/).props.children;
const sessions = () => useQuizSessions.getState().records;

async function startQuiz() {
  await press('Fewer questions');
  await press('Start quiz');
}

async function answerWithDoubleTap(offBy = 0) {
  await fill('Answer', `${solveQuestion(question()) + offBy}`);
  const check = screen.getByRole('button', { name: 'Check' });
  act(() => {
    fireEvent.press(check);
    fireEvent.press(check);
  });
}

function moveApp(state: string) {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === 'change');
  act(() => listeners.forEach(([, listener]) => listener(state)));
}

beforeEach(() => launchApp('/tools/quiz'));

test('a quiz gives each verdict, sums up and is saved once, however Check is tapped', async () => {
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  await startQuiz();
  const solution = `${question()} = ${solveQuestion(question())}`;
  await answerWithDoubleTap(1);
  expect(screen.getByLabelText('Feedback')).toHaveTextContent(`Incorrect${solution}`, { exact: false });
  expect(screen.getByText('Question 2 of 5')).toBeOnTheScreen();
  for (let turn = 0; turn < 4; turn++) await answerWithDoubleTap();
  expect(screen.getByText('Correct')).toBeOnTheScreen();
  await settle(1500);
  expect(screen.getByLabelText('Accuracy: 80%')).toBeOnTheScreen();
  expect(screen.getByText(solution)).toBeOnTheScreen();
  expect(sessions()).toMatchObject([{ ops: ['+', '−', '×', '÷'], difficulty: 1, total: 5, correct: 4 }]);
  await press('Play again');
  expect(screen.getByText('Question 1 of 5')).toBeOnTheScreen();
});

test('the pad edits the answer, and an empty one is not counted', async () => {
  await startQuiz();
  for (const key of ['4', '2', '7', 'Backspace', 'Minus']) await press(key);
  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('-42');
  await press(/^AC/);
  await press('Check');
  expect(screen.getByText('Question 1 of 5')).toBeOnTheScreen();
});

test('the timer stops while the app is in the background', async () => {
  await startQuiz();
  await settle(3000);
  moveApp('background');
  await settle(20_000);
  moveApp('active');
  await settle(2000);
  expect(screen.getByLabelText('Time 0:05')).toBeOnTheScreen();
});

test('leaving mid-quiz asks first, and saves nothing', async () => {
  await startQuiz();
  await answerWithDoubleTap();
  await press('Back');
  await press('Keep playing');
  expect(screen.getByText('Question 2 of 5')).toBeOnTheScreen();
  await press('Back');
  await press('End quiz');
  expect(screen).not.toHavePathname('/tools/quiz');
  expect(sessions()).toEqual([]);
});

test('a quiz needs an operation', async () => {
  for (const name of ['Addition', 'Subtraction', 'Multiplication', 'Division']) await press(name, 'checkbox');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one operation');
  expect(screen.getByRole('button', { name: 'Start quiz' })).toBeDisabled();
});
