import { memo, type ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import type { HistoryEntry } from '@/lib/records';
import { shortenResult } from '@/lib/result-text';
import { dismissFailedLine, type FailedLine } from '@/stores/entered-lines';
import { insertIntoLine } from '@/stores/line';
import { reuseEntry } from '@/stores/reuse-entry';

const LONGEST_RESULT = 60;
const LONGEST_INPUT = 200;

function onOneLine(input: string): string {
  return input.slice(0, LONGEST_INPUT).replace(/\s*\n\s*/g, '; ');
}

export const EntryRow = memo(function EntryRow({ entry }: { readonly entry: HistoryEntry }): ReactNode {
  const styles = useStyles();
  const input = onOneLine(entry.input);
  // The result of `a = 3`, or of a function's definition, only says the line over again.
  const repeats =
    entry.resultText.includes(') = ') || /^\w+\s*=\s*(.+)/.exec(input)?.[1] === entry.resultText;
  const result = repeats ? 'defined' : `= ${shortenResult(entry.resultText, LONGEST_RESULT)}`;
  return (
    <Touchable aria-label={`Reuse ${input} ${result}`} onPress={() => reuseEntry(entry)} style={styles.entry}>
      <AppText tone="muted" numberOfLines={1} style={repeats ? styles.fill : styles.input}>
        {input}
      </AppText>
      <AppText
        variant={repeats ? 'label' : 'heading'}
        tone={repeats ? 'accent' : 'text'}
        style={styles.result}
      >
        {result}
      </AppText>
    </Touchable>
  );
});

export function FailedRow({ failed: { id, line, message } }: { readonly failed: FailedLine }): ReactNode {
  const styles = useStyles();
  const input = onOneLine(line);
  const edit = (): void => {
    insertIntoLine(line);
    dismissFailedLine(id);
  };
  return (
    <Row style={styles.failed}>
      <Touchable
        aria-label={`Edit ${input}: ${message}`}
        onPress={edit}
        style={[styles.fill, styles.failedLine]}
      >
        <AppText numberOfLines={1}>{input}</AppText>
        <AppText variant="label" tone="danger">
          {message}
        </AppText>
      </Touchable>
      <IconButton icon="close" label={`Discard ${input}`} look="bare" onPress={() => dismissFailedLine(id)} />
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  entry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.md,
    marginHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  input: { maxWidth: '100%' },
  fill: { flex: 1 },
  result: { maxWidth: '100%', marginLeft: 'auto', textAlign: 'right' },
  failed: {
    marginTop: SPACE.xs,
    borderRadius: CORNER.lg,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
  },
  failedLine: { paddingLeft: SPACE.lg, paddingVertical: SPACE.xs },
}));
