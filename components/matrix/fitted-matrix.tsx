import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { MatrixGrid } from '@/components/ui/matrix-grid';
import { Fill, Row } from '@/components/ui/row';
import { SPACE, TYPE_SCALE } from '@/constants/theme';
import { formatValue, type Matrix } from '@/engine';
import { useNumberFormat } from '@/hooks/use-number-format';
import { useTheme } from '@/hooks/use-theme';
import { useWidth } from '@/hooks/use-width';
import { fitMatrix } from '@/lib/matrix-fit';

/** A matrix too wide for its card is set smaller and, until all are asked for, with fewer digits. */
export function FittedMatrix({ matrix }: { readonly matrix: Matrix }): ReactNode {
  const format = useNumberFormat();
  const { textScale } = useTheme();
  const [width, measure] = useWidth();
  const [allDigits, setAllDigits] = useState(false);

  const { cellTexts, fontSize } = fitMatrix(
    matrix,
    formatValue(matrix, format),
    format,
    width / textScale || Infinity,
  );
  const canShorten = cellTexts.some((text, at) => text !== formatValue(matrix.cells[at], format));
  const shortened = canShorten && !allDigits;

  return (
    <View onLayout={measure} style={{ gap: SPACE.xs }}>
      <MatrixGrid
        matrix={matrix}
        variant={fontSize < TYPE_SCALE.title.size ? 'label' : 'title'}
        cellTexts={shortened ? cellTexts : undefined}
      />
      {(canShorten || fontSize <= TYPE_SCALE.label.size) && (
        <Row>
          <Fill>
            <AppText variant="caption" tone="muted">
              {shortened
                ? 'Rounded to fit.'
                : `${matrix.rows}×${matrix.cols}. Scroll sideways for any hidden columns.`}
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
