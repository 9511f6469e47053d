import { newId, type QuizSession } from '@/lib/records';

import { useQuizSessions } from './collections';
import { roomProblem } from './room';

export { useQuizSessions };

/** Gives a message, and changes nothing, when the session can't fit. */
export function addQuizSession(result: Omit<QuizSession, 'id' | 'createdAt'>): string | undefined {
  const durationMs = Math.max(0, Math.round(result.durationMs));
  const session = { id: newId(), ...result, durationMs, createdAt: new Date().toISOString() };
  const records = [session, ...useQuizSessions.getState().records];
  const problem = roomProblem({ quizSessions: records });
  if (!problem) useQuizSessions.setState({ records });
  return problem;
}
