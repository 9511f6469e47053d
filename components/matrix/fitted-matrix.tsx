import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip, ChipRow } from '@/components/ui/chip';
import { MatrixGrid } from '@/components/ui/matrix-grid';
import { SPACE, TYPE_SCALE } from '@/constants/theme';
import { formatValue, type Matrix } from '@/engine';
import { useNumberFormat } from '@/hooks/use-number-format';
import { useTheme } from '@/hooks/use-theme';
import { useWidth } from '@/hooks/use-width';
import { fitMatrix } from '@/lib/matrix-fit';

interface FittedMatrixProps {
  readonly matrix: Matrix;
  /** The same matrix written in fractions, if it has that form. */
  readonly fractions?: string;
}

/** A matrix too wide for its card is set smaller and, until all are asked for, with fewer digits. */
export function FittedMatrix({ matrix, fractions }: FittedMatrixProps): ReactNode {
  const format = useNumberFormat();
  const { textScale } = useTheme();
  const [width, measure] = useWidth();
  const [form, setForm] = useState<'All digits' | 'Fractions'>();

  const fit = (text: string): ReturnType<typeof fitMatrix> =>
    fitMatrix(matrix, text, format, width / textScale || Infinity);
  const decimals = fit(formatValue(matrix, format));
  const isRounded = decimals.cellTexts.some((text, at) => text !== formatValue(matrix.cells[at], format));
  const { cellTexts, fontSize } = form === 'Fractions' && fractions ? fit(fractions) : decimals;
  const mayOverflow =
    form === 'All digits' || (fontSize <= TYPE_SCALE.label.size && (!isRounded || form !== undefined));
  const chip = (label: NonNullable<typeof form>): ReactNode => (
    <Chip
      label={label}
      checked={form === label}
      onPress={() => setForm(form === label ? undefined : label)}
    />
  );

  return (
    <View onLayout={measure} style={{ gap: SPACE.xs }}>
      <MatrixGrid
        matrix={matrix}
        variant={fontSize < TYPE_SCALE.title.size ? 'label' : 'title'}
        cellTexts={form === 'All digits' ? undefined : cellTexts}
      />
      <AppText variant="caption" tone="muted">
        {`${matrix.rows}×${matrix.cols}`}
        {isRounded && !form && ', rounded to fit'}
        {mayOverflow && '. Scroll sideways for any hidden columns.'}
      </AppText>
      <ChipRow>
        {isRounded && chip('All digits')}
        {fractions !== undefined && chip('Fractions')}
      </ChipRow>
    </View>
  );
}
