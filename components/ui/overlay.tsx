import { useLayoutEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/hooks/use-theme';

export interface OverlayProps {
  readonly title: string;
  /** Called for Escape, Android's Back, a tap outside and the close button. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

interface PlacedOverlayProps extends OverlayProps {
  /** Covers its parent, where it would otherwise open a native modal. */
  readonly inPlace?: boolean;
}

/** A labelled modal layer over a scrim. It holds the focus, and stays clear of notches and the keyboard. */
export function Overlay({ title, onClose, inPlace, children }: PlacedOverlayProps): ReactNode {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();

  // Only a keyboard that opens later is avoided. A browser moves the focus by itself.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  const layers = (
    <>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        onAccessibilityEscape={onClose}
        style={[styles.layer, { paddingLeft: left, paddingRight: right }]}
      >
        {children}
      </KeyboardAvoidingView>
      <Outside onPress={onClose} style={styles.scrim} />
    </>
  );

  return inPlace ? (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      {layers}
    </View>
  ) : (
    // Not animated: iOS drops a modal that opens while another is still closing.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {layers}
    </Modal>
  );
}

/** Fills its parent, to take the taps that miss a dialog or sheet. */
export function Outside({
  onPress,
  style,
}: Pick<ViewProps, 'style'> & { readonly onPress: () => void }): ReactNode {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Above the scrim yet before it, so that the focus starts inside.
  layer: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  scrim: { backgroundColor: colors.scrim },
}));
