import { useMemo, type ReactNode } from 'react';

import type { Layer } from '@/lib/plot/layers';
import { roughRange } from '@/lib/tools/rough-figure';
import { partialResults, termsLine, type SeriesRequest } from '@/lib/tools/series';

import { ResultPlot } from './result-plot';
import { useTable } from './use-table';

/** More dots than this would run together. */
const MOST_DOTS = 30;

interface SeriesPlotProps {
  readonly request: SeriesRequest;
  readonly termsUsed: number;
  readonly limit?: number;
}

export function SeriesPlot({ request, termsUsed, limit }: SeriesPlotProps): ReactNode {
  const terms = useTable(termsLine(request, termsUsed));
  const partials = useMemo(() => partialResults(request, terms ?? []), [request, terms]);
  const layers = useMemo(
    (): Layer[] => [
      { kind: 'guide', y: limit },
      { kind: 'curve', ...partials },
      ...(partials.xs.length <= MOST_DOTS ? [{ kind: 'points', ...partials } as const] : []),
    ],
    [partials, limit],
  );
  const { ys } = partials;
  if (ys.length < 2) return null;
  const course = roughRange({ min: ys[0], max: ys[ys.length - 1] });
  const title = `First ${ys.length} partial ${request.operation}s`;
  return (
    <ResultPlot description={`${title}, going ${course}`} layers={layers} wholeX xTitle="k" yTitle={title} />
  );
}
