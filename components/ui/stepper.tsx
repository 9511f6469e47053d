import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Fill, Row } from './row';

interface StepperProps {
  /** What a screen reader calls the two buttons. */
  readonly labels: readonly [less: string, more: string];
  readonly value: number;
  readonly min: number;
  readonly max: number;
  readonly step?: number;
  /** The value in words: "10 digits". */
  readonly describe: (value: number) => string;
  /** Without its frame, so that two fit side by side on a phone. */
  readonly compact?: boolean;
  readonly onChange: (value: number) => void;
}

export function Stepper({
  labels: [less, more],
  value,
  min,
  max,
  step = 1,
  describe,
  compact,
  onChange,
}: StepperProps): ReactNode {
  const styles = useStyles();

  function move(by: number): void {
    const next = Math.min(max, Math.max(min, value + by));
    onChange(next);
    AccessibilityInfo.announceForAccessibility(describe(next));
  }

  return (
    <Row style={compact ? styles.compact : styles.stepper}>
      <IconButton
        icon="remove"
        label={less}
        look="tinted"
        disabled={value <= min}
        onPress={() => move(-step)}
      />
      <Fill>
        <AppText role="status" variant={compact ? 'label' : 'heading'} centered>
          {describe(value)}
        </AppText>
      </Fill>
      <IconButton icon="add" label={more} look="tinted" disabled={value >= max} onPress={() => move(step)} />
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  compact: { gap: 0 },
  stepper: {
    padding: SPACE.xs,
    borderRadius: CORNER.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
