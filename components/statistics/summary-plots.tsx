import { useCallback, useMemo, type ReactNode } from 'react';

import { Plot } from '@/components/plot/plot';
import { Section } from '@/components/ui/section';
import { useSliced } from '@/hooks/use-sliced';
import { countOf } from '@/lib/phrases';
import type { BarLayer, Layer } from '@/lib/plot/layers';
import { withMargin } from '@/lib/plot/ranges';
import { roughFigure, roughRange } from '@/lib/tools/rough-figure';
import { histogram } from '@/lib/tools/statistics/histogram';
import type { SummaryFigures } from '@/lib/tools/statistics/summary';

interface SummaryPlotsProps {
  readonly values: readonly number[];
  readonly figures: SummaryFigures;
}

export function SummaryPlots({ values, figures }: SummaryPlotsProps): ReactNode {
  const { latest: bars } = useSliced(useCallback(() => histogram(values, figures), [values, figures]));
  const box = useMemo((): Layer[] => [{ kind: 'box', ...figures }], [figures]);
  const middleHalf = roughRange({ min: figures.q1, max: figures.q3 });
  return (
    <>
      {bars && <Histogram bars={bars} />}
      <Section title="Box plot">
        <Plot
          description={`Box plot. The data runs ${roughRange(figures)}, and its middle half ${middleHalf}.`}
          layers={box}
          height={80}
          xTitle="Whiskers reach the minimum and maximum"
        />
      </Section>
    </>
  );
}

function Histogram({ bars }: { readonly bars: BarLayer }): ReactNode {
  const { xs, ys, width } = bars;
  const layers = useMemo(() => [bars], [bars]);
  const range = useMemo(
    () => withMargin({ min: xs[0] - width / 2, max: xs[xs.length - 1] + width / 2 }),
    [xs, width],
  );
  const tallest = Math.max(...ys);
  const peak = roughFigure(xs[ys.indexOf(tallest)], 6);
  return (
    <Section title="Histogram">
      <Plot
        description={`Histogram. The tallest bar holds ${countOf(tallest, 'value')}, around ${peak}.`}
        layers={layers}
        xRange={range}
        height={170}
        wholeY
      />
    </Section>
  );
}
