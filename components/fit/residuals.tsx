import { useMemo, useState, type ReactNode } from 'react';

import { Plot } from '@/components/plot/plot';
import { DetailRows } from '@/components/tool/detail-rows';
import { Pager } from '@/components/tool/pager';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { valueToText } from '@/engine';
import { countOf } from '@/lib/phrases';
import type { Layer } from '@/lib/plot/layers';

const PAGE = 10;

interface ResidualsProps {
  readonly xs: readonly number[];
  readonly residuals: readonly number[];
}

export function Residuals({ xs, residuals }: ResidualsProps): ReactNode {
  const [start, setStart] = useState(0);
  const end = Math.min(start + PAGE, xs.length);
  const layers = useMemo(
    (): Layer[] => [
      { kind: 'guide', y: 0 },
      { kind: 'points', xs, ys: residuals },
    ],
    [xs, residuals],
  );
  const rows = xs
    .slice(start, end)
    .map((x, at) => ({ label: `#${start + at + 1} · x = ${valueToText(x)}`, value: residuals[start + at] }));

  return (
    <Section title="Residuals">
      <Card>
        <Plot description="Residuals against x" layers={layers} height={140} yTitle="y minus fitted y" />
        <DetailRows rows={rows} />
        {xs.length > PAGE && (
          <Pager
            of="residuals"
            place={`${start + 1}–${end} of ${countOf(xs.length, 'point')}`}
            isFirst={start === 0}
            isLast={end === xs.length}
            onPrevious={() => setStart(start - PAGE)}
            onNext={() => setStart(end)}
          />
        )}
      </Card>
    </Section>
  );
}
