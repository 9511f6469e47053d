import { isRight, type Attempt } from './play';
import type { Question } from './questions';

export function numberText(whole: number): string {
  return whole < 0 ? `−${-whole}` : `${whole}`;
}

export function questionText({ left, operation, right }: Question): string {
  return `${left} ${operation} ${right}`;
}

export function solutionText(question: Question): string {
  return `${questionText(question)} = ${numberText(question.answer)}`;
}

export function verdictText(attempt: Attempt): string {
  return isRight(attempt) ? 'Correct' : 'Incorrect';
}

export function correctionText(attempt: Attempt): string {
  return solutionText(attempt) + (isRight(attempt) ? '' : `, not\u00A0${numberText(attempt.given)}`);
}

export function accuracyText(correct: number, total: number): `${number}%` {
  return `${Math.round((100 * correct) / total)}%`;
}

/** Minutes and seconds, as on a stopwatch: "1:05". */
export function durationText(milliseconds: number): string {
  const seconds = Math.floor(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${`${seconds % 60}`.padStart(2, '0')}`;
}
