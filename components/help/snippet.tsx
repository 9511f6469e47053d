import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FittedText } from '@/components/ui/fitted-text';
import { Fill, Row } from '@/components/ui/row';
import { CORNER, SPACE } from '@/constants/theme';
import { sendToCalculator } from '@/hooks/send-to-calculator';
import { useLiveOutcome } from '@/hooks/use-live-outcome';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import { joinWithAnd } from '@/lib/phrases';
import { answerText } from '@/lib/result-text';
import { useEngineContext } from '@/stores/context';

interface SnippetProps {
  readonly code: string;
  /** Completes the button's name, "Insert …". */
  readonly name?: string;
}

/** Code up to this long fits beside the button. */
const SHORT_LENGTH = 26;

export function Snippet({ code, name = code }: SnippetProps): ReactNode {
  const styles = useStyles();
  const isShort = code.length * useTheme().textScale <= SHORT_LENGTH;
  const text = (
    <AppText variant="label" selectable>
      {code}
    </AppText>
  );
  return (
    <View style={styles.well}>
      {!isShort && text}
      <Row>
        <Fill>
          {isShort && text}
          <Effect code={code} />
        </Fill>
        <Button
          label="Insert"
          aria-label={`Insert ${name}`}
          look="tinted"
          onPress={() => sendToCalculator(code)}
        />
      </Row>
    </View>
  );
}

/** What entering the code would give, and which of the user's definitions it would overwrite. */
function Effect({ code }: SnippetProps): ReactNode {
  const { definitions } = useEngineContext();
  const outcome = useLiveOutcome(code, 0)?.outcome;
  if (!outcome?.ok) {
    return (
      <AppText variant="caption" tone="muted">
        {outcome?.error.message ?? '= …'}
      </AppText>
    );
  }
  const replaced = outcome.definitions
    .filter(({ name }) => definitions.has(name))
    .map(({ name }) => `'${name}'`);
  const answer = `= ${answerText(outcome)}`;
  // A list can wrap, but a figure has to shrink.
  const AnswerText = answer.includes(',') ? AppText : FittedText;
  return (
    <>
      <AnswerText variant="caption" tone="muted">
        {answer}
      </AnswerText>
      {replaced.length > 0 && (
        <AppText variant="caption" tone="warning">
          Replaces your {joinWithAnd(replaced)}
        </AppText>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  well: {
    gap: SPACE.xs,
    padding: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
}));
