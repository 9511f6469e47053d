import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { FittedText } from '@/components/ui/fitted-text';
import { Icon } from '@/components/ui/icon';
import { MatrixGrid } from '@/components/ui/matrix-grid';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { TYPE_SCALE } from '@/constants/theme';
import { isMatrix, type Matrix, type Success } from '@/engine';
import { copyText } from '@/hooks/feedback';
import { useTheme } from '@/hooks/use-theme';
import { shortenResult } from '@/lib/history-limits';

import { ScaledText } from './scaled-text';
import { useCalculatorLayout } from './use-calculator-layout';

/** A matrix whose text is this short has room for cells at this share of the answer's size. */
const SMALL_MATRIX_LENGTH = 28;
const SMALL_MATRIX_SHARE = 0.62;

interface AnswerProps {
  readonly success: Success;
  /** The line has changed since. */
  readonly isStale: boolean;
  readonly width: number;
}

export function answerText({ text, unit }: Success): string {
  return unit ? `${shortenResult(text)} ${unit}` : shortenResult(text);
}

/** A grid writes the plain value, so it can't stand for a display form or a conversion. */
function plainMatrix({ value, text, unit }: Success): Matrix | undefined {
  return value !== undefined && isMatrix(value) && !unit && !/[/(xb]/.test(text) ? value : undefined;
}

/** Pressing it copies the whole value, however much of it is shown. */
export function Answer({ success, isStale, width }: AnswerProps): ReactNode {
  const { display } = useTheme();
  const { answerSize, editorSize } = useCalculatorLayout();
  const copy = (): void => void copyText(success.text);
  const matrix = plainMatrix(success);

  if (matrix) {
    return (
      <Row style={[styles.matrixRow, isStale && styles.stale]}>
        <Touchable aria-label="Copy the matrix" onPress={copy} style={styles.centered}>
          <Icon name="copy-outline" color={display.muted} />
        </Touchable>
        {/* The grid scrolls, so it can't be a button itself. */}
        <Pressable accessible={false} tabIndex={-1} onPress={copy} style={styles.grid}>
          <ScaledText minScale={success.text.length <= SMALL_MATRIX_LENGTH ? answerSize * SMALL_MATRIX_SHARE / TYPE_SCALE.title.size : 0}><MatrixGrid matrix={matrix} color={display.text} /></ScaledText>
        </Pressable>
      </Row>
    );
  }

  const text = answerText(success);
  return (
    <Touchable aria-label={`Copy ${text}`} onPress={copy} style={[styles.centered, isStale && styles.stale]}>
      <FittedText
        grouped
        size={success.value === undefined ? editorSize : answerSize}
        width={width}
        style={[styles.figure, { color: display.text }]}
      >
        {text}
      </FittedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  stale: { opacity: 0.6 },
  figure: { textAlign: 'right' },
  matrixRow: { alignItems: 'flex-start', justifyContent: 'space-between', gap: 0 },
  grid: { flexShrink: 1 },
});
