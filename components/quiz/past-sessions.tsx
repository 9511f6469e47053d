import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BlankSlate } from '@/components/ui/blank-slate';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fill, Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { formatMoment } from '@/lib/phrases';
import { accuracyText, durationText } from '@/lib/quiz/wording';
import type { QuizSession } from '@/lib/records';
import { useQuizSessions } from '@/stores/quiz-sessions';

import { AccuracyChart } from './accuracy-chart';

const PAGE_SIZE = 10;

export function PastSessions(): ReactNode {
  const sessions = useQuizSessions((state) => state.records);
  const [shown, setShown] = useState(PAGE_SIZE);
  return (
    <Section title="Past sessions">
      {sessions.length === 0 ? (
        <BlankSlate
          icon="school-outline"
          title="No sessions yet"
          message="Finish a quiz to see your scores here."
        />
      ) : (
        <Card>
          <AccuracyChart sessions={sessions} />
          {/* Focusable, so that a keyboard can scroll a pane that holds nothing else. */}
          <View role="list" aria-label="Past sessions" tabIndex={0}>
            {sessions.slice(0, shown).map((session) => (
              <SessionRow key={session.id} session={session} />
            ))}
          </View>
          {shown < sessions.length && (
            <Button label="Show older sessions" look="tinted" onPress={() => setShown(2 * shown)} />
          )}
        </Card>
      )}
    </Section>
  );
}

function SessionRow({ session }: { readonly session: QuizSession }): ReactNode {
  const styles = useStyles();
  const { ops, difficulty, correct, total, durationMs, createdAt } = session;
  return (
    <Row accessible role="listitem" style={styles.row}>
      <Fill>
        <AppText variant="label">
          Level {difficulty} · {ops.join('\u00A0')}
        </AppText>
        <AppText variant="caption" tone="muted">
          {formatMoment(createdAt)}
        </AppText>
      </Fill>
      <View style={styles.score}>
        <AppText variant="heading" tone="accent">
          {accuracyText(correct, total)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {correct}/{total} in {durationText(durationMs)}
        </AppText>
      </View>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingVertical: SPACE.sm, borderTopWidth: 1, borderColor: colors.line },
  score: { alignItems: 'flex-end' },
}));
