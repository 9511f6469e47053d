import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/field-message';
import { Grid } from '@/components/ui/grid';
import { OptionCard } from '@/components/ui/option-card';
import { Section } from '@/components/ui/section';
import { Stepper } from '@/components/ui/stepper';
import { SPACE } from '@/constants/theme';
import { DIFFICULTIES, FEWEST_QUESTIONS, LARGEST_OPERAND, MOST_QUESTIONS } from '@/lib/quiz/questions';
import { startQuiz, useQuizSetup } from '@/stores/quiz';

import { OperationPicker } from './operation-picker';

const LEVEL_ICONS = { 1: 'walk-outline', 2: 'bicycle-outline', 3: 'rocket-outline' } as const;

const change = useQuizSetup.setState;

export function SetupForm(): ReactNode {
  const setup = useQuizSetup();
  const hasOperation = setup.ops.length > 0;
  return (
    <>
      <Section title="Operations">
        <OperationPicker value={setup.ops} onChange={(ops) => change({ ops })} />
        <FieldMessage error={hasOperation ? undefined : 'Choose at least one operation'} />
      </Section>
      <Section title="Difficulty">
        <Grid role="radiogroup" aria-label="Difficulty" minColumnWidth={210} gap={SPACE.sm}>
          {DIFFICULTIES.map((difficulty) => (
            <OptionCard
              key={difficulty}
              title={`Level ${difficulty}`}
              description={`Numbers 1 to ${LARGEST_OPERAND[difficulty].toLocaleString('en-US')}`}
              icon={LEVEL_ICONS[difficulty]}
              checked={difficulty === setup.difficulty}
              onPress={() => change({ difficulty })}
            />
          ))}
        </Grid>
      </Section>
      <Section title="Questions">
        <Stepper
          labels={['Fewer questions', 'More questions']}
          min={FEWEST_QUESTIONS}
          max={MOST_QUESTIONS}
          step={5}
          describe={(total) => `${total} questions`}
          value={setup.total}
          onChange={(total) => change({ total })}
        />
      </Section>
      <Button label="Start quiz" icon="play" disabled={!hasOperation} onPress={startQuiz} />
    </>
  );
}
