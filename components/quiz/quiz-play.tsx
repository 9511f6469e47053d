import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KEEP_FOCUS } from '@/components/ui/browser-props';
import { Card } from '@/components/ui/card';
import { FittedText } from '@/components/ui/fitted-text';
import { Notice } from '@/components/ui/notice';
import { PlainInput } from '@/components/ui/plain-input';
import { Fill } from '@/components/ui/row';
import { ScrollPane } from '@/components/ui/scroll-pane';
import { CORNER, SPACE } from '@/constants/theme';
import { vibrate } from '@/hooks/feedback';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { themedStyles } from '@/hooks/use-theme';
import { canAnswer, isFinished, isRight, type Quiz } from '@/lib/quiz/play';
import { correctionText, questionText, verdictText } from '@/lib/quiz/wording';
import { editAnswer, submitAnswer } from '@/stores/quiz';

import { NumberPad } from './number-pad';
import { QuizProgress } from './quiz-progress';

function check(): void {
  const attempt = submitAnswer();
  if (attempt) vibrate(isRight(attempt) ? 'right' : 'wrong');
}

/** An answer brings up the next question at once, and its verdict stays beneath that one. */
export function QuizPlay({ quiz }: { readonly quiz: Quiz }): ReactNode {
  const styles = useStyles();
  const { isLandscape, twoPanes } = useLayout();
  const sideBySide = isLandscape || twoPanes;
  const position = Math.min(quiz.attempts.length + 1, quiz.questions.length);
  const question = questionText(quiz.questions[position - 1]);
  const last = quiz.attempts.at(-1);
  const spokenVerdict = last ? `${verdictText(last)}. ${correctionText(last)}. ` : '';
  useAnnouncement(spokenVerdict + (isFinished(quiz) ? '' : `Question ${position}: ${question}`));

  return (
    <Fill style={sideBySide && styles.sideBySide}>
      <Fill>
        <ScrollPane>
          <View style={styles.stack}>
            <Card style={[styles.stack, styles.card]}>
              <View style={styles.stack} {...KEEP_FOCUS}>
                <QuizProgress quiz={quiz} position={position} />
                <View role="status" aria-label="Question">
                  <FittedText centered>{question}</FittedText>
                </View>
              </View>
              <PlainInput
                aria-label="Answer"
                placeholder="Answer"
                autoFocus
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
              {last && (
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
      <View style={sideBySide ? styles.padBeside : styles.padBelow}>
        <NumberPad canCheck={canAnswer(quiz)} onEdit={editAnswer} onCheck={check} />
      </View>
    </Fill>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  sideBySide: { flexDirection: 'row' },
  stack: { gap: SPACE.md },
  card: { borderRadius: CORNER.xl },
  answer: { fontSize: 26 * textScale, textAlign: 'center' },
  padBelow: { paddingHorizontal: SPACE.md + 1, paddingBottom: SPACE.md },
  padBeside: { flex: 1, padding: SPACE.md + 1, paddingLeft: 0 },
}));
