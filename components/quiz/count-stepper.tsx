import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Fill } from '@/components/ui/row';
import { FEWEST_QUESTIONS, MOST_QUESTIONS } from '@/lib/quiz/questions';

const STEP = 5;

interface CountStepperProps {
  readonly value: number;
  readonly onChange: (count: number) => void;
}

export function CountStepper({ value, onChange }: CountStepperProps): ReactNode {
  return (
    <Card style={styles.stepper}>
      <IconButton
        icon="remove"
        label="Fewer questions"
        look="tinted"
        disabled={value <= FEWEST_QUESTIONS}
        onPress={() => onChange(value - STEP)}
      />
      <Fill>
        <AppText variant="heading" aria-live="polite" centered>
          {value} questions
        </AppText>
      </Fill>
      <IconButton
        icon="add"
        label="More questions"
        look="tinted"
        disabled={value >= MOST_QUESTIONS}
        onPress={() => onChange(value + STEP)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ stepper: { flexDirection: 'row', alignItems: 'center', padding: 6 } });
