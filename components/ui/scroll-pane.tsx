import { createContext, useContext, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

type Measurable = Pick<View, 'measureInWindow'>;

interface Scroller {
  /** Scrolls just far enough to show the view, or its top where it is too tall. */
  reveal(view: Measurable | null): void;
  /** Names the view to reveal whenever the pane is resized, as it is when the keyboard opens. */
  follow(view: Measurable | null): void;
}

const EnclosingScroller = createContext<Scroller | undefined>(undefined);

export function useScroller(): Scroller | undefined {
  return useContext(EnclosingScroller);
}

/** A padded column that scrolls. */
export function ScrollPane({ children }: { readonly children: ReactNode }): ReactNode {
  const frame = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  const followed = useRef<Measurable | null>(null);

  const scroller = useMemo<Scroller>(
    () => ({
      reveal: (view) =>
        frame.current?.measureInWindow((_left, paneTop, _width, paneHeight) =>
          view?.measureInWindow((_viewLeft, top, _viewWidth, height) => {
            const toTop = top - paneTop - SPACE.md;
            const toBottom = top + height + SPACE.md - paneTop - paneHeight;
            const shift = Math.min(toTop, Math.max(toBottom, 0));
            if (shift !== 0) scroll.current?.scrollTo({ y: Math.max(0, offset.current + shift) });
          }),
        ),
      follow: (view) => {
        followed.current = view;
      },
    }),
    [],
  );

  return (
    <View ref={frame} style={styles.frame} onLayout={() => scroller.reveal(followed.current)}>
      <ScrollView
        ref={scroll}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
        }}
      >
        <EnclosingScroller value={scroller}>{children}</EnclosingScroller>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  content: { gap: SPACE.lg, padding: SPACE.lg },
});
