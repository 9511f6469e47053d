import { useEffect, useState, type ReactNode } from 'react';

import { ToolScreen } from '@/components/tool/tool-screen';
import { IconButton } from '@/components/ui/icon-button';
import { Panes } from '@/components/ui/panes';
import { isFinished } from '@/lib/quiz/play';
import { useQuiz } from '@/stores/quiz';

import { PastSessions } from './past-sessions';
import { QuizPlay } from './quiz-play';
import { QuizSummary } from './quiz-summary';
import { SetupForm } from './setup-form';
import { askToEndQuiz, useLeaveGuard } from './use-leave-guard';

/** Time to read the last verdict, which also keeps a double tap off the summary's buttons. */
const LAST_VERDICT_MS = 1200;

function useSummaryDue(finished: boolean): boolean {
  const [due, setDue] = useState(finished);
  if (due && !finished) setDue(false);
  useEffect(() => {
    if (!finished) return undefined;
    const timer = setTimeout(() => setDue(true), LAST_VERDICT_MS);
    return () => clearTimeout(timer);
  }, [finished]);
  return due;
}

export function QuizScreen(): ReactNode {
  const { quiz } = useQuiz();
  const underWay = quiz !== undefined && !isFinished(quiz);
  const summaryDue = useSummaryDue(quiz !== undefined && !underWay);
  useLeaveGuard(underWay);
  return (
    <ToolScreen
      tool="quiz"
      action={underWay && <IconButton icon="close" label="Stop" onPress={() => void askToEndQuiz()} />}
    >
      {quiz && !summaryDue ? (
        <QuizPlay quiz={quiz} />
      ) : (
        <Panes
          // Each starts scrolled to its top.
          key={quiz ? 'summary' : 'setup'}
          first={quiz ? <QuizSummary quiz={quiz} /> : <SetupForm />}
          second={<PastSessions />}
        />
      )}
    </ToolScreen>
  );
}
