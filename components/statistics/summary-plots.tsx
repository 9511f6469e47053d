import { useCallback, useMemo, type ReactNode } from 'react';

import { Plot } from '@/components/plot/plot';
import { Section } from '@/components/ui/section';
import { useSliced } from '@/hooks/use-sliced';
import { countOf } from '@/lib/phrases';
import type { BarLayer, Layer, Range } from '@/lib/plot/layers';
import { withMargin } from '@/lib/plot/ranges';
import { roughFigure, roughRange } from '@/lib/tools/rough-figure';
import { boxPlot, describeOutliers, type BoxPlot } from '@/lib/tools/statistics/box-plot';
import { histogram } from '@/lib/tools/statistics/histogram';
import type { SummaryFigures } from '@/lib/tools/statistics/summary';

/** A box plot's hidden y axis runs from 0 to 1. */
const MIDLINE = 0.5;

interface SummaryPlotsProps {
  readonly values: readonly number[];
  readonly figures: SummaryFigures;
}

function rangeOf({ xs, width }: BarLayer): Range {
  return withMargin({ min: xs[0] - width / 2, max: xs[xs.length - 1] + width / 2 });
}

export function SummaryPlots({ values, figures }: SummaryPlotsProps): ReactNode {
  const { latest: bars } = useSliced(useCallback(() => histogram(values, figures), [values, figures]));
  const { latest: whiskers } = useSliced(useCallback(() => boxPlot(values, figures), [values, figures]));
  const range = useMemo(() => bars && rangeOf(bars), [bars]);
  if (!bars || !whiskers || !range) return null;
  return (
    <>
      <Histogram bars={bars} range={range} />
      <BoxAndWhiskers {...whiskers} range={range} />
    </>
  );
}

function Histogram({ bars, range }: { readonly bars: BarLayer; readonly range: Range }): ReactNode {
  const { xs, ys, width } = bars;
  const layers = useMemo(() => [bars], [bars]);
  const tallest = Math.max(...ys);
  const peak = roughFigure(xs[ys.indexOf(tallest)], 6);
  return (
    <Section title="Histogram">
      <Plot
        description={`Histogram. The tallest bar holds ${countOf(tallest, 'value')}, around ${peak}.`}
        layers={layers}
        xRange={range}
        xTitle={`Counts in bins of width ${roughFigure(width)}`}
        height={170}
        wholeY
      />
    </Section>
  );
}

function BoxAndWhiskers({ box, outliers, range }: BoxPlot & { readonly range: Range }): ReactNode {
  const layers = useMemo(
    (): Layer[] => [box, { kind: 'points', xs: outliers, ys: outliers.map(() => MIDLINE) }],
    [box, outliers],
  );
  const caption = describeOutliers(outliers);
  return (
    <Section title="Box plot">
      <Plot
        description={`Box plot. The whiskers run ${roughRange(box)}, and the box ${roughRange({ min: box.q1, max: box.q3 })}. ${caption}.`}
        layers={layers}
        xRange={range}
        xTitle={caption}
        height={80}
      />
    </Section>
  );
}
