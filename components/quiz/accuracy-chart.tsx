import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { accuracyText } from '@/lib/quiz/wording';
import type { QuizSession } from '@/lib/records';

const MOST_BARS = 12;
const TITLE = 'Accuracy, oldest to newest';
const TICKS = ['100%', '50%', '0%'];

/** A bar for each of the latest sessions, which come newest first. */
export function AccuracyChart({ sessions }: { readonly sessions: readonly QuizSession[] }): ReactNode {
  const styles = useStyles();
  const heights = sessions
    .slice(0, MOST_BARS)
    .map(({ correct, total }) => accuracyText(correct, total))
    .reverse();
  return (
    <View accessible role="img" aria-label={`${TITLE}: ${heights.join(', ')}`} style={styles.chart}>
      <AppText variant="label">{TITLE}</AppText>
      <Row>
        <View style={styles.ticks}>
          {TICKS.map((tick) => (
            <AppText key={tick} variant="caption" tone="muted">
              {tick}
            </AppText>
          ))}
        </View>
        <View style={styles.plot}>
          <View style={styles.halfway} />
          {heights.map((height, order) => (
            <View key={order} style={[styles.bar, { height }]} />
          ))}
        </View>
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ colors, accent, textScale }) => ({
  chart: { gap: SPACE.sm },
  // One line of text taller than the plot, so that each label is centred on its rule.
  ticks: { height: 80 + 18 * textScale, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    height: 80,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderTopColor: colors.line,
    borderBottomColor: colors.strongLine,
  },
  halfway: { position: 'absolute', top: '50%', left: 0, right: 0, height: 1, backgroundColor: colors.line },
  bar: {
    flex: 1,
    maxWidth: 24,
    minHeight: 2,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: accent.solid,
  },
}));
