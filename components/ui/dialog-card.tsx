import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER, SPACE } from '@/constants/theme';
import { useCramped } from '@/hooks/use-cramped';
import { themedStyles } from '@/hooks/use-theme';

import type { OverlayProps } from './overlay';
import { OverlayTitle } from './overlay-title';
import { Row } from './row';
import { ScrollPane } from './scroll-pane';
import { SymbolDock } from './symbol-dock';

export interface DialogProps extends OverlayProps {
  /** Buttons that stay in view under the scrolling content, unless the keyboard leaves no room. */
  readonly actions?: ReactNode;
}

export function DialogCard({ title, onClose, actions, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const cramped = useCramped();
  const buttons = actions !== undefined && (
    <Row wrap style={[styles.actions, !cramped && styles.pinned]}>
      {actions}
    </Row>
  );
  return (
    <View style={[styles.stage, cramped && styles.flush, { marginTop: top, marginBottom: bottom }]}>
      <View style={[styles.card, cramped && styles.flush]}>
        <SymbolDock>
          {!cramped && <OverlayTitle title={title} onClose={onClose} />}
          <ScrollPane>
            {children}
            {cramped && buttons}
          </ScrollPane>
          {!cramped && buttons}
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
  flush: { paddingTop: 0, paddingBottom: 0 },
  actions: { alignItems: 'stretch' },
  pinned: { padding: SPACE.lg, paddingTop: SPACE.xs },
}));
