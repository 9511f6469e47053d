import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import type { Shape } from '@/lib/plot/canvas';

export const PlotShapes = memo(function PlotShapes({
  shapes,
}: {
  readonly shapes: readonly Shape[];
}): ReactNode {
  const styles = useStyles();
  const colors = useTheme().series;
  return shapes.map(({ look, left, top, width, height, angle, series }, at) => (
    <View
      key={at}
      style={[
        styles[look],
        { left, top, width, height },
        // Fixed notation, since a phone can't read an angle with an exponent.
        angle !== undefined && { transform: [{ rotate: `${angle.toFixed(4)}rad` }] },
        series !== undefined && { backgroundColor: colors[series] },
      ]}
    />
  ));
});

const PLACED = { position: 'absolute' } as const;
const ROUND = { ...PLACED, borderRadius: CORNER.sm };

const useStyles = themedStyles(({ colors, accent }) => ({
  grid: { ...PLACED, backgroundColor: colors.strongLine, opacity: 0.25 },
  axis: { ...PLACED, backgroundColor: colors.strongLine },
  guide: { ...PLACED, backgroundColor: colors.muted },
  stroke: { ...ROUND, backgroundColor: accent.solid },
  shade: { ...PLACED, backgroundColor: accent.shade },
  solid: { ...PLACED, backgroundColor: accent.solid },
  outlined: { ...PLACED, backgroundColor: accent.shade, borderWidth: 2, borderColor: accent.solid },
  dot: { ...ROUND, backgroundColor: colors.text, opacity: 0.7 },
  mark: { ...ROUND, backgroundColor: colors.card, borderWidth: 2.5, borderColor: colors.text },
}));
