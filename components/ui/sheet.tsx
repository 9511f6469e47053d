import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER, SPACE } from '@/constants/theme';
import { useCramped } from '@/hooks/use-cramped';
import { themedStyles } from '@/hooks/use-theme';

import { MessageLayer } from './message-layer';
import { Outside, Overlay, type OverlayProps } from './overlay';
import { OverlayTitle } from './overlay-title';
import { Fill } from './row';

const TALL = ['90%'];

interface SheetProps extends OverlayProps {
  /** Nearly fills the screen, for content that brings its own `BottomSheetFlatList` or the like. */
  readonly tall?: boolean;
}

/** A bottom sheet as tall as its content. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, tall = false, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const heading = !useCramped() && <OverlayTitle title={title} onClose={onClose} />;
  return (
    <Overlay title={title} onClose={onClose}>
      {/* It takes the first focus: a browser would scroll to a control that is still sliding in. */}
      <GestureHandlerRootView tabIndex={-1} style={styles.stage}>
        {/* On Android the gesture root ignores `pointerEvents`, so no tap gets through it to the scrim. */}
        <Outside onPress={onClose} />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={SheetGround}
          handleComponent={SheetGrip}
          enableDynamicSizing={!tall}
          enablePanDownToClose
          snapPoints={tall ? TALL : undefined}
          topInset={top}
          onClose={onClose}
        >
          {tall ? (
            <Fill style={{ paddingBottom: bottom }}>
              {heading}
              {children}
            </Fill>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {heading}
              <View style={[styles.content, { marginBottom: bottom }]}>{children}</View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </GestureHandlerRootView>
      <MessageLayer />
    </Overlay>
  );
}

// The library's own ground and grip call themselves sliders, which misleads screen readers.
function SheetGround({ style }: Pick<ViewProps, 'style'>): ReactNode {
  return <View style={[style, useStyles().ground]} />;
}

function SheetGrip(): ReactNode {
  return <View style={useStyles().grip} />;
}

const useStyles = themedStyles(({ colors }) => ({
  stage: {
    flex: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  ground: {
    borderTopLeftRadius: CORNER.xl,
    borderTopRightRadius: CORNER.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACE.sm,
    borderRadius: CORNER.round,
    backgroundColor: colors.strongLine,
  },
  content: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.sm },
}));
