import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, MAX_CONTENT_WIDTH, SPACE, TOUCH_SIZE, type AccentName } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Accented } from './accented';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Page } from './page';
import { Fill, Row } from './row';

interface TitleBarProps {
  readonly title: string;
  /** An icon button at the right of the title. */
  readonly action?: ReactNode;
  /** Where Back leads when the screen was opened by a link. */
  readonly parent?: '/' | '/tools';
}

interface ScreenFrameProps extends TitleBarProps {
  readonly accent?: AccentName;
  /** The frame doesn't scroll: give it `ScrollPane`, `Panes` or a list. */
  readonly children: ReactNode;
}

export function ScreenFrame({ accent = 'indigo', children, ...titleBar }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <Accented accent={accent}>
      <Page title={titleBar.title} header={<TitleBar {...titleBar} />}>
        <Fill style={styles.column}>{children}</Fill>
      </Page>
    </Accented>
  );
}

function TitleBar({ title, action, parent = '/' }: TitleBarProps): ReactNode {
  const styles = useStyles();
  const leave = (): void => (router.canGoBack() ? router.back() : router.replace(parent));
  return (
    <Row style={[styles.column, styles.bar]}>
      <IconButton icon="chevron-back" label="Back" look="tinted" onPress={leave} />
      <Row style={styles.middle}>
        <View style={styles.dot} />
        <AppText variant="title" headingLevel={1} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      </Row>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const useStyles = themedStyles(({ accent }) => ({
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  bar: { paddingHorizontal: SPACE.md + 1, paddingVertical: 6 },
  middle: { flex: 1, justifyContent: 'center' },
  dot: { width: 10, height: 10, borderRadius: CORNER.round, backgroundColor: accent.solid },
  title: { flexShrink: 1 },
  action: { flexDirection: 'row', minWidth: TOUCH_SIZE },
}));
