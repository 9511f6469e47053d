import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FittedText } from '@/components/ui/fitted-text';
import { Touchable } from '@/components/ui/touchable';
import type { Success, Unit } from '@/engine';
import { copyText } from '@/hooks/feedback';
import { useAnnouncement } from '@/hooks/use-announcement';
import { themedStyles } from '@/hooks/use-theme';

interface ConvertedAmountProps {
  readonly outcome?: Success;
  readonly unit: Unit;
}

export function ConvertedAmount({ outcome, unit }: ConvertedAmountProps): ReactNode {
  const styles = useStyles();
  const spoken = outcome && `${outcome.text} ${outcome.unit}`;
  useAnnouncement(outcome && [spoken, ...outcome.warnings].join('. '));
  return (
    <View role="status" aria-label="Result">
      <Touchable
        aria-label={spoken ? `${spoken}, tap to copy` : 'No result yet'}
        disabled={!outcome}
        onPress={() => outcome && void copyText(outcome.text)}
      >
        <View style={styles.figure}>
          <FittedText grouped tone="accent" centered>
            {outcome?.text ?? '–'}
          </FittedText>
        </View>
        <AppText variant="caption" tone="muted" centered>
          {outcome ? `${outcome.unit} · tap to copy` : unit.symbol}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  // A long number shrinks, and nothing below it should move when it does.
  figure: { justifyContent: 'center', minHeight: 44 * textScale },
}));
