import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { MatrixGrid } from '@/components/ui/matrix-grid';
import { Fill, Row } from '@/components/ui/row';
import { SPACE, TYPE_SCALE } from '@/constants/theme';
import { formatValue, type Matrix, type NumberFormat } from '@/engine';
import { useNumberFormat } from '@/hooks/use-number-format';
import { useTheme } from '@/hooks/use-theme';
import { useWidth } from '@/hooks/use-width';

const SHORT_DIGITS = 4;
/** Of a figure, as a share of the font size. */
const FIGURE_WIDTH = 0.6;

/** The characters across the matrix, each column being as wide as its longest number. */
function charactersAcross({ cols, cells }: Matrix, format: NumberFormat): number {
  const longest = new Array<number>(cols).fill(0);
  cells.forEach((cell, at) => {
    longest[at % cols] = Math.max(longest[at % cols], formatValue(cell, format).length);
  });
  return longest.reduce((total, length) => total + length);
}

/** A matrix too wide for its card is set smaller and, until all are asked for, with fewer digits. */
export function FittedMatrix({ matrix }: { readonly matrix: Matrix }): ReactNode {
  const format = useNumberFormat();
  const { textScale } = useTheme();
  const [width, measure] = useWidth();
  const [allDigits, setAllDigits] = useState(false);

  const room = (width - (matrix.cols + 1) * SPACE.lg) / (FIGURE_WIDTH * textScale);
  const full = charactersAcross(matrix, format);
  const short = charactersAcross(matrix, { ...format, digits: SHORT_DIGITS });
  const overflows = (characters: number, variant: 'title' | 'label'): boolean =>
    width > 0 && characters * TYPE_SCALE[variant].size > room;
  const canShorten = short < full && overflows(full, 'label');
  const shortened = canShorten && !allDigits;
  const notes = [
    shortened && `Shown to ${SHORT_DIGITS} digits.`,
    overflows(shortened ? short : full, 'label') && 'Scroll sideways for more.',
  ].filter(Boolean);

  return (
    <View onLayout={measure} style={{ gap: SPACE.xs }}>
      <MatrixGrid
        matrix={matrix}
        variant={overflows(full, 'title') ? 'label' : 'title'}
        digits={shortened ? SHORT_DIGITS : undefined}
      />
      {notes.length > 0 && (
        <Row>
          <Fill>
            <AppText variant="caption" tone="muted">
              {notes.join(' ')}
            </AppText>
          </Fill>
          {canShorten && (
            <Chip label="All digits" checked={allDigits} onPress={() => setAllDigits(!allDigits)} />
          )}
        </Row>
      )}
    </View>
  );
}
