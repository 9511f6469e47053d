import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER } from '@/constants/theme';
import { useCramped } from '@/hooks/use-cramped';
import { usePageTitle } from '@/hooks/use-page-title';
import { themedStyles } from '@/hooks/use-theme';

import { SymbolDock } from './symbol-dock';

interface PageProps {
  /** For the browser's tab. */
  readonly title?: string;
  readonly header?: ReactNode;
  readonly children: ReactNode;
}

/** The ground of every screen: header bar, accent rule and faint circles, clear of notches and the keyboard. */
export function Page({ title, header, children }: PageProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  const showsHeader = !useCramped() && header !== undefined;
  usePageTitle(title);
  return (
    // Edge to edge, Android no longer resizes the window, so both platforms pad. The keyboard covers the bottom inset.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <View style={styles.backdrop}>
        <View style={[styles.circle, styles.upperCircle]} />
        <View style={[styles.circle, styles.lowerCircle]} />
      </View>
      {showsHeader && (
        <View role="banner" style={[styles.header, sides, { paddingTop: top }]}>
          {header}
        </View>
      )}
      <View
        role="main"
        style={[styles.main, sides, { paddingTop: showsHeader ? 0 : top, paddingBottom: bottom }]}
      >
        <SymbolDock>{children}</SymbolDock>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors, accent }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  circle: { position: 'absolute', borderRadius: CORNER.round, backgroundColor: accent.glow },
  upperCircle: { width: 260, height: 260, top: -80, right: -80 },
  lowerCircle: { width: 200, height: 200, top: 150, left: -90 },
  header: { borderBottomWidth: 2, borderColor: accent.line, backgroundColor: colors.surface },
  main: { flex: 1 },
}));
