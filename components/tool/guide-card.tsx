import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Fill, Row } from '@/components/ui/row';
import { SPACE } from '@/constants/theme';
import type { Guide } from '@/constants/tool-guides';
import { themedStyles } from '@/hooks/use-theme';

/** Holds the result's place until there is one. */
export function GuideCard({ icon, title, tips }: Guide): ReactNode {
  const styles = useStyles();
  return (
    // Focusable, so that a keyboard can scroll a pane that holds nothing else.
    <Card role="note" tabIndex={0} style={styles.card}>
      <Row style={styles.heading}>
        <IconSquare icon={icon} size={40} />
        <Fill>
          <AppText variant="heading" headingLevel={2}>
            {title}
          </AppText>
        </Fill>
      </Row>
      {tips.map((tip) => (
        <View key={tip} style={styles.tip}>
          <AppText variant="caption" tone="muted">
            {tip}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, accent }) => ({
  card: { borderStyle: 'dashed', borderColor: accent.line, backgroundColor: colors.page },
  heading: { gap: SPACE.md },
  tip: { paddingLeft: SPACE.md, borderLeftWidth: 2, borderColor: accent.line },
}));
