import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ExpressionField } from '@/components/ui/expression-field';
import { FittedText } from '@/components/ui/fitted-text';
import { Section } from '@/components/ui/section';
import { formatValue } from '@/engine';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLiveOutcome } from '@/hooks/use-live-outcome';
import { useNumberFormat } from '@/hooks/use-number-format';
import type { Range } from '@/lib/plot/layers';
import { predictionLine, readPrediction } from '@/lib/tools/fit-prediction';
import { createDraft } from '@/stores/drafts';

// Apart from the form, or typing here would take the fit off the screen.
const useDraft = createDraft({ typed: '' });

interface PredictionProps {
  readonly body: string;
  readonly xRange: Range;
}

export function Prediction({ body, xRange }: PredictionProps): ReactNode {
  const format = useNumberFormat();
  const { typed } = useDraft();
  const { line, problem } = predictionLine(body, typed);
  const live = useLiveOutcome(line, 0);
  const { y, error = problem, hint } = live ? readPrediction(live.outcome, xRange) : {};
  const answer = y === undefined ? undefined : `y = ${formatValue(y, format)}`;
  useAnnouncement(answer);

  // The answer sits above the field, where the keyboard can't cover it.
  return (
    <Section title="Read the curve">
      <Card>
        <View role="status" aria-label="Fitted y">
          <FittedText variant="figure" tone={answer ? 'accent' : 'muted'} selectable>
            {answer ?? 'y = …'}
          </FittedText>
        </View>
        <ExpressionField
          label="At x"
          placeholder="A number or formula"
          value={typed}
          onChangeText={(text) => useDraft.setState({ typed: text })}
          error={error}
          hint={hint}
        />
      </Card>
    </Section>
  );
}
