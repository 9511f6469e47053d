import {
  answered,
  canAnswer,
  isFinished,
  newQuiz,
  paused,
  resumed,
  scoreOf,
  withTyped,
  type Attempt,
  type Quiz,
} from '@/lib/quiz/play';
import { OPERATIONS, type QuizSetup } from '@/lib/quiz/questions';

import { createDraft } from './drafts';
import { addQuizSession } from './quiz-sessions';
import { showToast } from './toast';

export const useQuizSetup = createDraft<QuizSetup>({ ops: OPERATIONS, difficulty: 1, total: 10 });

/** The quiz being played or summed up. Actions read it afresh, so taps that outrun a render still count once. */
export const useQuiz = createDraft<{ readonly quiz?: Quiz }>({});

function update(change: (quiz: Quiz) => Quiz): void {
  useQuiz.setState(({ quiz }) => ({ quiz: quiz && change(quiz) }));
}

export function startQuiz(): void {
  useQuiz.setState({ quiz: newQuiz(useQuizSetup.getState(), Math.random) });
}

export function closeQuiz(): void {
  useQuiz.setState({ quiz: undefined });
}

export function runQuizClock(running: boolean): void {
  update((quiz) => (running ? resumed : paused)(quiz, performance.now()));
}

export function editAnswer(edit: (typed: string) => string): void {
  update((quiz) => withTyped(quiz, edit(quiz.typed)));
}

/** Gives the attempt, or nothing when no answer is typed. The last answer saves the session. */
export function submitAnswer(): Attempt | undefined {
  const before = useQuiz.getState().quiz;
  if (!before || !canAnswer(before)) return undefined;
  const quiz = answered(before, performance.now());
  useQuiz.setState({ quiz });
  if (isFinished(quiz)) {
    const problem = addQuizSession({ ...quiz.setup, correct: scoreOf(quiz), durationMs: quiz.playedMs });
    if (problem) showToast({ message: problem, tone: 'error' });
  }
  return quiz.attempts[before.attempts.length];
}
