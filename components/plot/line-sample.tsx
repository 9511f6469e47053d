import type { ReactNode } from 'react';
import { View } from 'react-native';

import { curveShapes, LINE_NAMES } from '@/lib/plot/strokes';

import { PlotShapes } from './plot-shapes';

const SIZE = { width: 26, height: 12 };
const CANVAS = { ...SIZE, x: { min: 0, max: 1 }, y: { min: -1, max: 1 } };
const SAMPLES = LINE_NAMES.map((_, series) =>
  curveShapes(CANVAS, { kind: 'curve', xs: [0, 1], ys: [0, 0], series }),
);

/** A short piece of a series' line, for a legend. */
export function LineSample({ series }: { readonly series: number }): ReactNode {
  return (
    <View aria-hidden style={SIZE}>
      <PlotShapes shapes={SAMPLES[series]} />
    </View>
  );
}
