import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CORNER, SPACE } from '@/constants/theme';
import { formatValue, type Matrix } from '@/engine';
import { useNumberFormat } from '@/hooks/use-number-format';
import { useTheme } from '@/hooks/use-theme';

import { AppText, type TextVariant } from './app-text';

interface MatrixGridProps {
  readonly matrix: Matrix;
  /** For a ground other than a card. */
  readonly color?: string;
  readonly variant?: TextVariant;
  /** The cells already written, row by row, as for a display form. */
  readonly cellTexts?: readonly string[];
}

/** A matrix between brackets. A wide one scrolls sideways. */
export function MatrixGrid({ matrix, color, variant = 'title', cellTexts }: MatrixGridProps): ReactNode {
  const format = useNumberFormat();
  const { colors, accent } = useTheme();
  const { rows, cols, cells } = matrix;
  const bracket = [styles.bracket, { borderColor: color ?? accent.solid }];
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" tabIndex={0} style={styles.strip}>
      <View accessible role="img" aria-label={formatValue(matrix, format)} style={styles.grid}>
        <View style={bracket} />
        {Array.from({ length: cols }, (_, col) => (
          <View key={col} style={styles.column}>
            {Array.from({ length: rows }, (_cell, row) => (
              <AppText key={row} variant={variant} numberOfLines={1} style={{ color: color ?? colors.text }}>
                {cellTexts?.[row * cols + col] ?? formatValue(cells[row * cols + col], format)}
              </AppText>
            ))}
          </View>
        ))}
        <View style={[bracket, styles.mirrored]} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, maxWidth: '100%' },
  grid: { flexDirection: 'row' },
  column: { alignItems: 'flex-end', gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  bracket: {
    width: SPACE.sm,
    borderWidth: 2,
    borderRightWidth: 0,
    borderTopLeftRadius: CORNER.sm / 2,
    borderBottomLeftRadius: CORNER.sm / 2,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});
