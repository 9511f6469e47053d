import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useSliced } from '@/hooks/use-sliced';
import { useTheme } from '@/hooks/use-theme';
import { useWidth } from '@/hooks/use-width';
import { pointAt } from '@/lib/plot/canvas';
import type { Point } from '@/lib/plot/layers';
import { layOutPlot, type PlotContent, type PlotLayout } from '@/lib/plot/layout';

import { PlotShapes } from './plot-shapes';

const TICK_FONT_SIZE = 12;

interface PlotProps extends PlotContent {
  /** What the picture shows, for a screen reader. */
  readonly description: string;
  readonly height?: number;
  readonly xTitle?: string;
  readonly yTitle?: string;
  /** Called with the data coordinates of a tap. */
  readonly onTap?: (point: Point) => void;
}

/** The one plot, drawn with Views. It is laid out again whenever `layers` is a new array. */
export function Plot({ description, height = 200, ...content }: PlotProps): ReactNode {
  const [width, measure] = useWidth();
  return (
    <View accessible role="img" aria-label={description} onLayout={measure} style={{ minHeight: height }}>
      {width > 0 && <Drawing {...content} width={width} height={height} />}
    </View>
  );
}

function captionOf(axis: string, title?: string, offset?: string): string | undefined {
  return offset === undefined ? title : `${title ?? axis} (labels ${offset})`;
}

function tapHandlers({ canvas }: PlotLayout, onTap: (point: Point) => void): ViewProps {
  return {
    onStartShouldSetResponder: () => true,
    onResponderRelease: ({ nativeEvent }) =>
      onTap(pointAt(canvas, nativeEvent.locationX, nativeEvent.locationY)),
  };
}

type DrawingProps = Omit<PlotProps, 'description'> & { readonly width: number; readonly height: number };

function Drawing({
  layers,
  xRange,
  yRange,
  wholeX,
  wholeY,
  width,
  onTap,
  ...props
}: DrawingProps): ReactNode {
  const fontSize = TICK_FONT_SIZE * useTheme().textScale;
  // Larger labels add to the height, so that the picture keeps its own.
  const height = props.height + 3 * (fontSize - TICK_FONT_SIZE);
  const { latest: layout } = useSliced(
    useCallback(
      () => layOutPlot({ layers, xRange, yRange, wholeX, wholeY }, { width, height, fontSize }),
      [layers, xRange, yRange, wholeX, wholeY, width, height, fontSize],
    ),
  );
  if (!layout) return null;

  const { canvas, shapes, labels } = layout;
  const xCaption = captionOf('x', props.xTitle, layout.xOffset);
  const yCaption = captionOf('y', props.yTitle, layout.yOffset);
  return (
    <>
      {yCaption !== undefined && (
        <AppText variant="caption" tone="muted">
          {yCaption}
        </AppText>
      )}
      <View style={{ height }}>
        <View
          testID="plot-canvas"
          style={[
            styles.canvas,
            { left: canvas.left, top: canvas.top, width: canvas.width, height: canvas.height },
          ]}
          {...(onTap && tapHandlers(layout, onTap))}
        >
          <PlotShapes shapes={shapes} />
        </View>
        {labels.map(({ text, align, ...box }, at) => (
          <AppText
            key={at}
            tone="muted"
            style={[styles.label, box, { fontSize, lineHeight: box.height, textAlign: align }]}
          >
            {text}
          </AppText>
        ))}
      </View>
      {xCaption !== undefined && (
        <AppText variant="caption" tone="muted" centered>
          {xCaption}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A tap on a shape must be measured from the canvas, not from the shape.
  canvas: { position: 'absolute', pointerEvents: 'box-only' },
  label: { position: 'absolute', userSelect: 'none' },
});
