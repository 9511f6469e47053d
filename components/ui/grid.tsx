import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { useWidth } from '@/hooks/use-width';

interface GridProps extends Omit<ViewProps, 'style'> {
  /** At 100% text; larger text gets fewer columns. */
  readonly minColumnWidth: number;
  readonly maxColumns?: number;
  readonly gap?: number;
}

/** Equal columns, as many as fit: tiles, or fields side by side. */
export function Grid({
  minColumnWidth,
  maxColumns = Infinity,
  gap = SPACE.md,
  children,
  ...props
}: GridProps): ReactNode {
  const { textScale } = useTheme();
  const likelyWidth = Math.min(useLayout().width, MAX_CONTENT_WIDTH) - 2 * SPACE.lg;
  const [width, measure] = useWidth();
  const cells = Children.toArray(children).filter(isValidElement);
  const fitting = Math.floor((width || likelyWidth) / (minColumnWidth * textScale + gap));
  const columns = Math.max(1, Math.min(fitting, maxColumns, cells.length));
  return (
    <View onLayout={measure} style={[styles.grid, { margin: -gap / 2 }]} {...props}>
      {cells.map((cell) => (
        // Just under a full share, so that rounding never wraps the last column.
        <View key={cell.key} style={{ width: `${99.99 / columns}%`, padding: gap / 2 }}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
