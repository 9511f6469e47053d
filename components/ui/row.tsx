import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/theme';

interface RowProps extends ViewProps {
  readonly wrap?: boolean;
}

export function Row({ wrap, style, ...props }: RowProps): ReactNode {
  return <View style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

/** Takes the room that its siblings leave, and lets its text wrap. */
export function Fill({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});
