import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Collapsible from 'react-native-collapsible';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconSquare } from '@/components/ui/icon-square';
import { Panes } from '@/components/ui/panes';
import { Fill } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/theme';
import { TIP_PAGES, type TipPage } from '@/constants/tips';
import { themedStyles } from '@/hooks/use-theme';

import { Snippet } from './snippet';

export function TipList(): ReactNode {
  const pages = TIP_PAGES.map((page) => <FoldingPage key={page.title} page={page} />);
  const half = Math.ceil(pages.length / 2);
  return <Panes first={pages.slice(0, half)} second={pages.slice(half)} />;
}

function FoldingPage({ page }: { readonly page: TipPage }): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={page.title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.header}
      >
        <IconSquare icon={page.icon} />
        <Fill>
          <AppText variant="heading">{page.title}</AppText>
        </Fill>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Touchable>
      {/* Folded content would otherwise stay in the tab order. */}
      <Collapsible collapsed={!open} duration={200} renderChildrenCollapsed={false}>
        {page.tips.map(({ text, example }) => (
          <View key={text} style={styles.tip}>
            <AppText>{text}</AppText>
            {example !== undefined && <Snippet code={example} />}
          </View>
        ))}
      </Collapsible>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  tip: { gap: SPACE.sm, padding: SPACE.lg, borderTopWidth: 1, borderColor: colors.line },
}));
