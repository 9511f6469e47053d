import { useEffect, useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';

import { KeyGrid } from '@/components/calculator/keypad/key-grid';
import { AppText } from '@/components/ui/app-text';
import { KEEP_FOCUS } from '@/components/ui/browser-props';
import { Card } from '@/components/ui/card';
import { FittedText } from '@/components/ui/fitted-text';
import { Notice } from '@/components/ui/notice';
import { PlainInput } from '@/components/ui/plain-input';
import { Fill } from '@/components/ui/row';
import { ScrollPane } from '@/components/ui/scroll-pane';
import { QUIZ_KEYS, type KeyAction } from '@/constants/keypads';
import { CORNER, SPACE, TYPE_SCALE } from '@/constants/theme';
import { vibrate } from '@/hooks/feedback';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import { isFinished, isRight, type Quiz } from '@/lib/quiz/play';
import { correctionText, questionText, verdictText } from '@/lib/quiz/wording';
import { useQuestions } from '@/stores/confirm';
import { editAnswer, submitAnswer } from '@/stores/quiz';

import { QuizProgress } from './quiz-progress';

/** The question's type grows with the window, so that a class can read it on a tablet. */
const QUESTION_SHARE_OF_HEIGHT = 0.085;

function check(): void {
  const attempt = submitAnswer();
  if (attempt) vibrate(isRight(attempt) ? 'right' : 'wrong');
}

function pressKey(action: KeyAction): void {
  if (action.kind === 'enter') check();
  else if (action.kind === 'text') editAnswer((typed) => typed + action.text);
  else editAnswer((typed) => (action.kind === 'backspace' ? typed.slice(0, -1) : ''));
}

/** An answer brings up the next question at once, and its verdict stays beneath that one. */
export function QuizPlay({ quiz }: { readonly quiz: Quiz }): ReactNode {
  const styles = useStyles();
  const { height, isLandscape, isTablet } = useLayout();
  const { textScale } = useTheme();
  const size = Math.max(TYPE_SCALE.answer.size, (height * QUESTION_SHARE_OF_HEIGHT) / textScale);
  const position = Math.min(quiz.attempts.length + 1, quiz.questions.length);
  const question = questionText(quiz.questions[position - 1]);
  const last = quiz.attempts.at(-1);
  const spokenVerdict = last ? `${verdictText(last)}. ${correctionText(last)}. ` : '';
  useAnnouncement(spokenVerdict + (isFinished(quiz) ? '' : `Question ${position}: ${question}`));

  // A hardware keyboard types into the field from the start, and again after a dialog has closed.
  const input = useRef<TextInput>(null);
  const dialogOpen = useQuestions(({ questions }) => questions.length > 0);
  useEffect(() => {
    if (!dialogOpen) input.current?.focus();
  }, [dialogOpen]);

  return (
    <Fill style={[isLandscape && styles.sideBySide, isTablet && (isLandscape ? styles.band : styles.column)]}>
      <Fill>
        <ScrollPane>
          <View style={styles.stack}>
            <Card style={[styles.stack, styles.card]}>
              <View style={styles.stack} {...KEEP_FOCUS}>
                <QuizProgress quiz={quiz} position={position} />
                <View
                  role="status"
                  aria-label="Question"
                  style={[styles.question, { minHeight: size * textScale * TYPE_SCALE.answer.leading }]}
                >
                  <FittedText size={size} centered>
                    {question}
                  </FittedText>
                </View>
              </View>
              <PlainInput
                ref={input}
                aria-label="Answer"
                placeholder="Answer"
                inputMode="none"
                submitBehavior="submit"
                // A browser reads only this older prop.
                blurOnSubmit={false}
                value={quiz.typed}
                style={styles.answer}
                onChangeText={(text) => editAnswer(() => text)}
                onSubmitEditing={check}
              />
            </Card>
            <View role="status" aria-label="Feedback">
              {!last ? (
                <AppText variant="caption" tone="muted" centered>
                  Type the answer, then press Check.
                </AppText>
              ) : (
                <Notice
                  tone={isRight(last) ? 'success' : 'danger'}
                  message={verdictText(last)}
                  hint={correctionText(last)}
                />
              )}
            </View>
          </View>
        </ScrollPane>
      </Fill>
      <View style={isLandscape ? styles.padBeside : styles.padBelow} {...KEEP_FOCUS}>
        <KeyGrid label="Number pad" rows={QUIZ_KEYS} onKey={pressKey} />
      </View>
    </Fill>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  sideBySide: { flexDirection: 'row' },
  column: { alignSelf: 'center', width: 520, maxHeight: 520 + 120 * textScale, marginVertical: 'auto' },
  band: { maxHeight: 280 + 140 * textScale, marginVertical: 'auto' },
  question: { justifyContent: 'center' },
  stack: { gap: SPACE.md },
  card: { borderRadius: CORNER.xl },
  answer: { paddingVertical: SPACE.xs, fontSize: 16 + 10 * textScale, textAlign: 'center' },
  padBelow: { paddingHorizontal: SPACE.md + 1, paddingBottom: SPACE.md },
  padBeside: { flex: 1, padding: SPACE.md + 1, paddingLeft: 0 },
}));
