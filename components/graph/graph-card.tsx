import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LineSample } from '@/components/plot/line-sample';
import { Plot } from '@/components/plot/plot';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/constants/theme';
import { formatValue } from '@/engine';
import { vibrate } from '@/hooks/feedback';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { useNumberFormat } from '@/hooks/use-number-format';
import { throughFeatures } from '@/lib/graph/features';
import { curveName } from '@/lib/graph/form';
import { formatHeight } from '@/lib/graph/table';
import { tappedX } from '@/lib/graph/view';
import { clamp } from '@/lib/plot/canvas';
import type { Layer, Point } from '@/lib/plot/layers';
import { LINE_NAMES } from '@/lib/plot/strokes';
import { joinWithAnd } from '@/lib/phrases';
import { roughRange } from '@/lib/tools/rough-figure';

import { setFields } from './draft';
import type { Graph } from './use-graph';
import { ViewButtons } from './view-buttons';

function describe({ curves, view }: Graph): string {
  if (curves.length === 0) return 'An empty graph';
  const lines = curves.map(
    ({ series, expression }) => `${curveName(series)} = ${expression} (${LINE_NAMES[series]})`,
  );
  return `Graph of ${joinWithAnd(lines)}, for x ${roughRange(view.x)} and y ${roughRange(view.y)}`;
}

export function GraphCard({ graph }: { readonly graph: Graph }): ReactNode {
  const { height } = useLayout();
  const { view, curves, findings, searching, trace } = graph;

  const layers = useMemo((): Layer[] => {
    const marked = searching ? [] : findings.features;
    const marks: Layer = { kind: 'marks', xs: marked.map(({ x }) => x), ys: marked.map(({ y }) => y) };
    const lines = curves.map((curve) => throughFeatures(curve, marked));
    if (!trace) return [...lines, marks];
    const ys = [...trace.heights.values()];
    return [
      ...lines,
      { kind: 'guide', x: trace.x },
      marks,
      { kind: 'points', xs: ys.map(() => trace.x), ys },
    ];
  }, [curves, findings, searching, trace]);

  const read = (tap: Point): void => {
    vibrate('press');
    setFields({ at: `${tappedX(tap, view, findings.features)}` });
  };

  return (
    <Card style={styles.card}>
      <Plot
        description={describe(graph)}
        height={clamp(Math.round(0.36 * height), 180, 380)}
        layers={layers}
        xRange={view.x}
        yRange={view.y}
        onTap={curves.length > 0 ? read : undefined}
      />
      <Readout graph={graph} />
      <ViewButtons graph={graph} />
      {findings.tooFine.length > 0 && (
        <Notice
          tone="warning"
          message={`This picture of ${joinWithAnd(findings.tooFine.map(curveName))} is misleading`}
          hint="The curve changes too fast to draw at this scale. Zoom in."
        />
      )}
    </Card>
  );
}

function Readout({ graph: { curves, trace } }: { readonly graph: Graph }): ReactNode {
  const format = useNumberFormat();
  const place = trace && curves.length > 0 ? `x = ${formatValue(trace.x, format)}` : undefined;
  const heights = [...(trace?.heights ?? [])].map(([series, y]) => ({
    series,
    text: `${curveName(series)} = ${formatHeight(y, format)}`,
  }));
  useAnnouncement(place && [place, ...heights.map(({ text }) => text)].join(', '));
  return (
    <View role="status" aria-label="Point" style={styles.readout}>
      {place ? (
        <>
          <AppText variant="label">{place}</AppText>
          {heights.map(({ series, text }) => (
            <Row key={series} style={styles.shrinks}>
              <LineSample series={series} />
              <AppText variant="label" style={styles.shrinks}>
                {text}
              </AppText>
            </Row>
          ))}
        </>
      ) : (
        <AppText variant="caption" tone="muted" centered>
          {curves.length > 0 ? 'Tap the graph to read a point' : 'Enter a function of x, or try an example'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm, gap: SPACE.xs },
  readout: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.lg },
  shrinks: { flexShrink: 1 },
});
