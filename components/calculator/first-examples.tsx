import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { KEEP_FOCUS } from '@/components/ui/browser-props';
import { Chip } from '@/components/ui/chip';
import { SPACE } from '@/constants/theme';
import { lineOf } from '@/lib/editor/edits';
import { insertIntoLine, useLine } from '@/stores/line';

const EXAMPLES = ['1/3 + 1/4', '5 km to mi', 'f(x) = x²; f(9)'];

/** One example takes the place of another, but never of what the user has typed. */
function tryExample(example: string): void {
  if (EXAMPLES.includes(useLine.getState().text)) useLine.setState(lineOf(example));
  else insertIntoLine(example);
}

/** What the tape offers until there is a history. */
export function FirstExamples(): ReactNode {
  return (
    <View style={styles.examples} {...KEEP_FOCUS}>
      <AppText variant="overline" tone="muted" centered>
        Try an example
      </AppText>
      <View role="group" aria-label="Examples" style={styles.chips}>
        {EXAMPLES.map((example) => (
          <Chip key={example} label={example} onPress={() => tryExample(example)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  examples: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xs, paddingTop: SPACE.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
});
