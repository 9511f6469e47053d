import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACE } from '@/constants/theme';
import { formatValue, type Value } from '@/engine';
import { useNumberFormat } from '@/hooks/use-number-format';
import { themedStyles } from '@/hooks/use-theme';

export interface Figure {
  readonly label: string;
  /** A value follows the display settings. A figure without one is left out. */
  readonly value: Value | string | undefined;
}

export function useFigureTexts(figures: readonly Figure[]): { label: string; text: string }[] {
  const format = useNumberFormat();
  return figures.flatMap(({ label, value }) =>
    value === undefined
      ? []
      : [{ label, text: typeof value === 'string' ? value : formatValue(value, format) }],
  );
}

interface DetailRowsProps {
  readonly rows: readonly Figure[];
  /** Nothing is above them in their card, so the first has no rule. */
  readonly atTop?: boolean;
}

export function DetailRows({ rows, atTop }: DetailRowsProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="list">
      {useFigureTexts(rows).map(({ label, text }, at) => (
        <View
          key={label}
          accessible
          role="listitem"
          aria-label={`${label}: ${text}`}
          style={[styles.row, atTop && at === 0 && styles.top]}
        >
          <AppText tone="muted" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label" selectable style={styles.value}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  top: { paddingTop: 0, borderTopWidth: 0 },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
}));
