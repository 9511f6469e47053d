import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';

import { themedStyles } from '@/hooks/use-theme';

export interface OverlayProps {
  readonly title: string;
  /** Called for Escape, Android's Back, a tap outside and the close button. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A labelled modal layer over a scrim. It holds the focus, and stays above the keyboard. */
export function Overlay({ title, onClose, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  return (
    // Not animated: iOS drops a modal that opens while another is still closing.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.layer}>
        {children}
      </KeyboardAvoidingView>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Above the scrim yet before it, so that the focus starts inside.
  layer: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  scrim: { backgroundColor: colors.scrim },
}));
