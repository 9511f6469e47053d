import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { CORNER, SPACE } from '@/constants/theme';
import { sendToCalculator } from '@/hooks/send-to-calculator';
import { themedStyles } from '@/hooks/use-theme';

interface SnippetProps {
  readonly code: string;
  /** Completes the button's name, "Insert …". */
  readonly name?: string;
}

export function Snippet({ code, name = code }: SnippetProps): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap style={styles.well}>
      <AppText variant="label" selectable style={styles.code}>
        {code}
      </AppText>
      <Button
        label="Insert"
        aria-label={`Insert ${name}`}
        look="tinted"
        onPress={() => sendToCalculator(code)}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  well: {
    justifyContent: 'flex-end',
    padding: SPACE.sm,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  code: { flexGrow: 1, flexShrink: 1, minWidth: 0, padding: SPACE.xs },
}));
