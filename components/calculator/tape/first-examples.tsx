import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { KEEP_FOCUS } from '@/components/ui/browser-props';
import { useCardStyles } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { IconSquare } from '@/components/ui/icon-square';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { lineOf } from '@/lib/editor/edits';
import { insertIntoLine, useLine } from '@/stores/line';

const EXAMPLES = [
  { line: '1/3 + 1/4', topic: 'Fractions', icon: 'pie-chart-outline' },
  { line: '5 km to mi', topic: 'Units', icon: 'swap-horizontal-outline' },
  { line: 'f(x) = x²; f(9)', topic: 'Functions', icon: 'code-slash-outline' },
] as const;

const TITLE_FROM_HEIGHT = 80;
const CARDS_FROM_HEIGHT = 196;

/** One example takes the place of another, but never of what the user has typed. */
function tryExample(example: string): void {
  if (EXAMPLES.some(({ line }) => line === useLine.getState().text)) useLine.setState(lineOf(example));
  else insertIntoLine(example);
}

/** What the tape offers until there is a history: cards if its height allows, or else a row of chips. */
export function FirstExamples({ height }: { readonly height: number }): ReactNode {
  const { card } = useCardStyles();
  const { textScale } = useTheme();
  return (
    <View role="group" aria-label="Examples" style={styles.examples} {...KEEP_FOCUS}>
      {height >= TITLE_FROM_HEIGHT && (
        <AppText variant="overline" tone="muted" style={styles.title}>
          Try an example
        </AppText>
      )}
      {height >= CARDS_FROM_HEIGHT * Math.max(1, textScale) ? (
        EXAMPLES.map(({ line, topic, icon }) => (
          <Touchable
            key={line}
            aria-label={line}
            onPress={() => tryExample(line)}
            style={[card, styles.card]}
          >
            <IconSquare icon={icon} size={34} />
            <View style={styles.words}>
              <AppText variant="heading">{line}</AppText>
              <AppText variant="caption" tone="muted">
                {topic}
              </AppText>
            </View>
          </Touchable>
        ))
      ) : (
        <ChipRow scroll>
          {EXAMPLES.map(({ line }) => (
            <Chip key={line} label={line} onPress={() => tryExample(line)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  examples: { flexGrow: 1, justifyContent: 'center', gap: 6 },
  title: { paddingLeft: SPACE.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: 6, paddingRight: SPACE.lg },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
