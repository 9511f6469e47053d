import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScroller } from '@/components/ui/scroll-pane';
import { SPACE } from '@/constants/theme';

interface RevealedProps {
  readonly when?: boolean;
  readonly children: ReactNode;
}

/** Scrolls itself into view as it appears. */
export function Revealed({ when = true, children }: RevealedProps): ReactNode {
  const scroller = useScroller();
  const view = useRef<View>(null);
  useEffect(() => {
    if (!when) return undefined;
    const frame = requestAnimationFrame(() => scroller?.reveal(view.current));
    return () => cancelAnimationFrame(frame);
  }, [when, scroller]);
  return (
    <View ref={view} collapsable={false} style={styles.stack}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.lg } });
