import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { FittedText } from '@/components/ui/fitted-text';
import { Touchable } from '@/components/ui/touchable';
import { isMatrix, type Success } from '@/engine';
import { copyText } from '@/hooks/feedback';
import { useTheme } from '@/hooks/use-theme';
import { answerText } from '@/lib/result-text';

import { useCalculatorLayout } from '../use-calculator-layout';
import { DisplayText } from './display-text';
import { MatrixAnswer } from './matrix-answer';

/** A longer answer is read as running text, not as a figure, so it starts from a smaller size. */
const LONGEST_FIGURE = 60;
const RUNNING_TEXT_SHARE = 0.65;
/** Too many digits to be read on one line, so they wrap. */
const LONG_BINARY = /0b[01]{28}/;

interface AnswerProps {
  readonly success: Success;
  /** The line has changed since. */
  readonly isStale: boolean;
  readonly width: number;
}

/** Pressing it copies the whole value, however much of it is shown. */
export function Answer({ success, isStale, width }: AnswerProps): ReactNode {
  const { display } = useTheme();
  const { answerSize } = useCalculatorLayout();
  const { value, unit } = success;
  const copy = (): void => void copyText(success.text);

  if (value !== undefined && isMatrix(value)) {
    return (
      // A grid scrolls, so it can't be a button itself. The strip below has one.
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={copy}
        style={[styles.grid, isStale && styles.stale]}
      >
        <MatrixAnswer matrix={value} text={success.text} width={width} />
        {unit && (
          <DisplayText variant="title" ink="text">
            {unit}
          </DisplayText>
        )}
      </Pressable>
    );
  }

  const text = answerText(success);
  // A smaller answer leaves room for its warning on a short screen.
  const isFigure = value !== undefined && text.length <= LONGEST_FIGURE && success.warnings.length === 0;
  return (
    <Touchable aria-label={`Copy ${text}`} onPress={copy} style={[styles.centered, isStale && styles.stale]}>
      {LONG_BINARY.test(text) ? (
        <DisplayText variant="figure" ink="text" style={styles.figure}>
          {text}
        </DisplayText>
      ) : (
        <FittedText
          grouped
          size={isFigure ? answerSize : answerSize * RUNNING_TEXT_SHARE}
          width={width}
          style={[styles.figure, { color: display.text }]}
        >
          {text}
        </FittedText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  stale: { opacity: 0.6 },
  figure: { textAlign: 'right' },
  grid: { alignItems: 'flex-end' },
});
