import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import type { OverlayProps } from './overlay';
import { OverlayTitle } from './overlay-title';
import { Row } from './row';
import { ScrollPane } from './scroll-pane';
import { SymbolDock } from './symbol-dock';

export interface DialogProps extends OverlayProps {
  /** Buttons that stay in view under the scrolling content. */
  readonly actions?: ReactNode;
}

export function DialogCard({ title, onClose, actions, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.stage, { marginTop: top, marginBottom: bottom }]}>
      <View style={styles.card}>
        <SymbolDock>
          <OverlayTitle title={title} onClose={onClose} />
          <ScrollPane>{children}</ScrollPane>
          {actions !== undefined && (
            <Row wrap style={styles.actions}>
              {actions}
            </Row>
          )}
        </SymbolDock>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.md,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    paddingTop: SPACE.md,
    overflow: 'hidden',
    borderRadius: CORNER.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  actions: { alignItems: 'stretch', padding: SPACE.lg, paddingTop: SPACE.xs },
}));
