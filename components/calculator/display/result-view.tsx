import { useIsFocused } from 'expo-router';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { KEEP_FOCUS } from '@/components/ui/browser-props';
import { Row } from '@/components/ui/row';
import { TYPE_SCALE } from '@/constants/theme';
import { isList, type Outcome } from '@/engine';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { useWidth } from '@/hooks/use-width';
import { answerText } from '@/lib/result-text';

import { useCalculatorLayout } from '../use-calculator-layout';
import { Answer } from './answer';
import { DisplayText } from './display-text';
import { Flagged, ResultNotes } from './result-notes';
import type { Reading } from './use-reading';

const LONG_ANSWER = 100;

/** Under a long answer, a warning or a list's count would be out of sight. */
function wouldHideNotes(outcome: Outcome): boolean {
  if (!outcome.ok || outcome.value === undefined || outcome.text.length <= LONG_ANSWER) return false;
  return outcome.warnings.length > 0 || isList(outcome.value);
}

function spoken(outcome: Outcome): string {
  return outcome.ok ? [answerText(outcome), ...outcome.warnings].join('. ') : outcome.error.message;
}

/** The result and its notes. They take the tape's height as they need it, then scroll. */
export const ResultView = memo(function ResultView(reading: Reading): ReactNode {
  const { textScale } = useTheme();
  const { answerSize } = useCalculatorLayout();
  const [width, measure] = useWidth();
  const { stage, outcome } = reading;
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [outcome]);
  const notesComeFirst = outcome && wouldHideNotes(outcome);
  const isWorthSaying = stage === 'entered' || (stage === 'preview' && outcome?.ok);
  const isInFront = useIsFocused();
  useAnnouncement(outcome && isWorthSaying && isInFront ? spoken(outcome) : undefined);
  const fontSize = answerSize * textScale;
  const minHeight = Math.ceil(fontSize * TYPE_SCALE.answer.leading);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
      persistentScrollbar
      contentContainerStyle={[styles.content, { minHeight }]}
    >
      {notesComeFirst && <ResultNotes {...reading} />}
      <View
        role="status"
        aria-label="Result"
        aria-busy={stage === 'stale'}
        onLayout={measure}
        {...KEEP_FOCUS}
      >
        <Headline {...reading} width={width} />
      </View>
      {stage === 'empty' && (
        <DisplayText aria-hidden variant="answer" style={[styles.zero, { fontSize, lineHeight: minHeight }]}>
          0
        </DisplayText>
      )}
      {!notesComeFirst && <ResultNotes {...reading} />}
    </ScrollView>
  );
});

function Headline({ stage, outcome, width }: Reading & { readonly width: number }): ReactNode {
  const { display } = useTheme();
  if (stage === 'working') {
    return (
      <Row style={styles.working}>
        <ActivityIndicator aria-hidden color={display.muted} />
        <DisplayText variant="body">Working…</DisplayText>
      </Row>
    );
  }
  if (!outcome) return null;
  if (outcome.ok) return <Answer success={outcome} isStale={stage === 'stale'} width={width} />;
  if (stage === 'entered') return <Flagged ink="danger" message={outcome.error.message} />;
  // Until it is entered, a line may only be half typed.
  return (
    <DisplayText variant="body" style={styles.quiet}>
      {outcome.error.message}
    </DisplayText>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  working: { justifyContent: 'flex-end' },
  zero: { textAlign: 'right', opacity: 0.7 },
  quiet: { textAlign: 'right' },
});
