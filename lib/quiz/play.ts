import { drawQuestions, type Question, type QuizSetup } from './questions';

/** 1000 × 1000 has seven. */
const MOST_DIGITS = 7;

export interface Attempt extends Question {
  readonly given: number;
}

export interface Quiz {
  readonly setup: QuizSetup;
  readonly questions: readonly Question[];
  readonly attempts: readonly Attempt[];
  readonly typed: string;
  /** Playing time up to the last pause. */
  readonly playedMs: number;
  /** When play last resumed; absent while paused and once finished. */
  readonly resumedAt?: number;
}

/** It starts paused, so the clock runs only once a question is on screen. */
export function newQuiz(setup: QuizSetup, random: () => number): Quiz {
  return { setup, questions: drawQuestions(setup, random), attempts: [], typed: '', playedMs: 0 };
}

export function isRight({ given, answer }: Attempt): boolean {
  return given === answer;
}

export function scoreOf(quiz: Quiz): number {
  return quiz.attempts.filter(isRight).length;
}

export function isFinished(quiz: Quiz): boolean {
  return quiz.attempts.length === quiz.questions.length;
}

export function canAnswer(quiz: Quiz): boolean {
  return !isFinished(quiz) && /\d/.test(quiz.typed);
}

export function elapsedMs({ playedMs, resumedAt }: Quiz, now: number): number {
  return playedMs + Math.max(0, now - (resumedAt ?? now));
}

export function paused(quiz: Quiz, now: number): Quiz {
  return { ...quiz, playedMs: elapsedMs(quiz, now), resumedAt: undefined };
}

export function resumed(quiz: Quiz, now: number): Quiz {
  return isFinished(quiz) ? quiz : { ...quiz, resumedAt: quiz.resumedAt ?? now };
}

/** Keeps the digits of the text. A minus anywhere in it changes the sign, as on a calculator. */
export function withTyped(quiz: Quiz, text: string): Quiz {
  if (isFinished(quiz)) return quiz;
  const minuses = text.match(/[-−–]/g)?.length ?? 0;
  const digits = text.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
  return { ...quiz, typed: (minuses % 2 === 1 ? '-' : '') + digits.slice(0, MOST_DIGITS) };
}

/** Takes what is typed as the answer. That empties the field, so a second tap finds nothing to take. */
export function answered(quiz: Quiz, now: number): Quiz {
  if (!canAnswer(quiz)) return quiz;
  const attempt = { ...quiz.questions[quiz.attempts.length], given: Number(quiz.typed) };
  const next = { ...quiz, attempts: [...quiz.attempts, attempt] };
  return isFinished(next) ? paused(next, now) : { ...next, typed: '' };
}
