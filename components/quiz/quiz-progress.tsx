import { useEffect, useState, type ReactNode } from 'react';
import { AppState, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/row';
import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { elapsedMs, type Quiz } from '@/lib/quiz/play';
import { durationText } from '@/lib/quiz/wording';
import { runQuizClock } from '@/stores/quiz';

const TICK_MS = 250;

/** Runs the quiz's clock for as long as it is on screen with the app in front, and gives its reading. */
function useClock(quiz: Quiz): string {
  const [now, setNow] = useState(0);
  useEffect(() => {
    runQuizClock(true);
    const appState = AppState.addEventListener('change', (state) => runQuizClock(state === 'active'));
    const ticker = setInterval(() => setNow(performance.now()), TICK_MS);
    return () => {
      clearInterval(ticker);
      appState.remove();
      runQuizClock(false);
    };
  }, []);
  return durationText(elapsedMs(quiz, now));
}

interface QuizProgressProps {
  readonly quiz: Quiz;
  /** Of the question on screen, from 1. */
  readonly position: number;
}

export function QuizProgress({ quiz, position }: QuizProgressProps): ReactNode {
  const styles = useStyles();
  const time = useClock(quiz);
  const done = quiz.attempts.length;
  const total = quiz.questions.length;
  return (
    <View style={styles.tight}>
      <Row style={styles.tight}>
        <Fill>
          <AppText variant="label" tone="muted" headingLevel={2}>
            Question {position} of {total}
          </AppText>
        </Fill>
        <Icon name="stopwatch-outline" size={16} tone="muted" />
        <AppText role="timer" aria-label={`Time ${time}`} variant="label" tone="muted">
          {time}
        </AppText>
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label="Questions answered"
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${(100 * done) / total}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ accent }) => ({
  tight: { gap: SPACE.xs },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: accent.line,
    backgroundColor: accent.tint,
  },
  done: { height: '100%', backgroundColor: accent.solid },
}));
