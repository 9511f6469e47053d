import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { CORNER } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import type { Shape } from '@/lib/plot/canvas';

function placement({ left, top, width, height, angle }: Shape): ViewStyle {
  if (angle === undefined) return { left, top, width, height };
  // Layout snaps to whole pixels, which makes a line wobble; a transform doesn't.
  return {
    width,
    height,
    transform: [{ translateX: left }, { translateY: top }, { rotate: `${angle.toFixed(4)}rad` }],
  };
}

export const PlotShapes = memo(function PlotShapes({
  shapes,
}: {
  readonly shapes: readonly Shape[];
}): ReactNode {
  const styles = useStyles();
  const colors = useTheme().series;
  return shapes.map((shape, at) => (
    <View
      key={at}
      style={[
        styles[shape.look],
        placement(shape),
        shape.series !== undefined && { backgroundColor: colors[shape.series] },
      ]}
    />
  ));
});

const PLACED = { position: 'absolute', left: 0, top: 0 } as const;
const ROUND = { ...PLACED, borderRadius: CORNER.sm };

const useStyles = themedStyles(({ colors, accent }) => ({
  grid: { ...PLACED, backgroundColor: colors.strongLine, opacity: 0.25 },
  axis: { ...PLACED, backgroundColor: colors.strongLine },
  guide: { ...PLACED, backgroundColor: colors.muted },
  stroke: { ...ROUND, backgroundColor: accent.solid },
  shade: { ...PLACED, backgroundColor: accent.shade },
  solid: { ...PLACED, backgroundColor: accent.solid },
  outlined: { ...PLACED, backgroundColor: accent.shade, borderWidth: 2, borderColor: accent.solid },
  // An opacity would make each of the hundreds of dots a layer of its own.
  dot: { ...ROUND, backgroundColor: `${colors.text}B3` },
  mark: { ...ROUND, backgroundColor: colors.card, borderWidth: 2.5, borderColor: colors.text },
}));
