import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';

const CHARACTER_WIDTH = 8.8;

interface FigureTableProps {
  readonly label: string;
  readonly headings: readonly string[];
  readonly rows: readonly (readonly string[])[];
}

/** Columns of figures. Rather than break a number, it scrolls sideways. */
export function FigureTable({ label, headings, rows }: FigureTableProps): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  const lines = [headings, ...rows];
  const widths = headings.map(
    (_, col) => Math.max(...lines.map((line) => line[col].length)) * CHARACTER_WIDTH * textScale + SPACE.xs,
  );
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.filling}>
      <View role="table" aria-label={label} style={styles.filling}>
        {lines.map((line, row) => (
          <View key={row} accessible role="row" style={[styles.row, row > 0 && styles.ruled]}>
            {line.map((text, col) => (
              <AppText
                key={col}
                role={row === 0 ? 'columnheader' : 'cell'}
                variant={row === 0 ? 'caption' : 'label'}
                tone={row > 0 && col === 1 ? 'text' : 'muted'}
                selectable
                style={[styles.filling, { width: widths[col] }, col > 0 && styles.figure]}
              >
                {text}
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  filling: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: SPACE.xs, paddingVertical: SPACE.sm },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  figure: { textAlign: 'right' },
}));
