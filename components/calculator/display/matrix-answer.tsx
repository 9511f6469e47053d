import { memo, type ReactNode } from 'react';

import { MatrixGrid } from '@/components/ui/matrix-grid';
import { ScaledText } from '@/components/ui/scaled-text';
import { TYPE_SCALE } from '@/constants/theme';
import type { Matrix } from '@/engine';
import { useNumberFormat } from '@/hooks/use-number-format';
import { useTheme } from '@/hooks/use-theme';
import { fitMatrix } from '@/lib/matrix-fit';

import { useCalculatorLayout } from '../use-calculator-layout';

/** The rows of a small matrix share this many times the size of a plain answer. */
const HEIGHT_IN_ANSWERS = 1.3;

interface MatrixAnswerProps {
  readonly matrix: Matrix;
  readonly text: string;
  readonly width: number;
}

export const MatrixAnswer = memo(function MatrixAnswer({
  matrix,
  text,
  width,
}: MatrixAnswerProps): ReactNode {
  const { display, textScale } = useTheme();
  const { answerSize } = useCalculatorLayout();
  const { cellTexts, fontSize } = fitMatrix(matrix, text, useNumberFormat(), width);
  const usualSize = TYPE_SCALE.title.size;
  const wanted = Math.max(usualSize, (answerSize * HEIGHT_IN_ANSWERS) / Math.max(2, matrix.rows)) * textScale;
  const scale = Math.min(wanted, fontSize) / usualSize;
  return (
    <ScaledText minScale={scale} maxScale={scale}>
      <MatrixGrid matrix={matrix} cellTexts={cellTexts} color={display.text} />
    </ScaledText>
  );
});
