import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureTiles } from '@/components/tool/figure-tiles';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { isRight, scoreOf, type Attempt, type Quiz } from '@/lib/quiz/play';
import { accuracyText, durationText, numberText, solutionText } from '@/lib/quiz/wording';
import { closeQuiz, startQuiz } from '@/stores/quiz';

export function QuizSummary({ quiz }: { readonly quiz: Quiz }): ReactNode {
  const correct = scoreOf(quiz);
  const total = quiz.questions.length;
  const perfect = correct === total;
  const headline = perfect ? `All ${total} correct` : `${correct} of ${total} correct`;
  useAnnouncement(`Quiz finished. ${headline}`);
  return (
    <>
      <Card>
        <View role="status" aria-label="Result" style={styles.headline}>
          <IconSquare icon={perfect ? 'trophy-outline' : 'flag-outline'} size={56} />
          <AppText variant="figure" headingLevel={2} centered>
            {headline}
          </AppText>
        </View>
        <FigureTiles
          figures={[
            { label: 'Score', value: `${correct}/${total}` },
            { label: 'Accuracy', value: accuracyText(correct, total) },
            { label: 'Total time', value: durationText(quiz.playedMs) },
          ]}
        />
        <Row wrap>
          <Button label="Play again" icon="refresh" grow onPress={startQuiz} />
          <Button label="Change setup" icon="options-outline" look="outline" grow onPress={closeQuiz} />
        </Row>
      </Card>
      {!perfect && <MissedQuestions attempts={quiz.attempts.filter((attempt) => !isRight(attempt))} />}
    </>
  );
}

function MissedQuestions({ attempts }: { readonly attempts: readonly Attempt[] }): ReactNode {
  return (
    <Section title="Missed questions">
      <Card role="list" aria-label="Missed questions">
        {attempts.map((attempt, order) => (
          <Row key={order} wrap accessible role="listitem" style={styles.miss}>
            <AppText variant="heading">{solutionText(attempt)}</AppText>
            <AppText variant="caption" tone="danger">
              You answered {numberText(attempt.given)}
            </AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: SPACE.sm },
  miss: { justifyContent: 'space-between', rowGap: 0 },
});
