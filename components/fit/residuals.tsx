import { useMemo, useState, type ReactNode } from 'react';

import { Plot } from '@/components/plot/plot';
import { DetailRows } from '@/components/tool/detail-rows';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Fill, Row } from '@/components/ui/row';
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
    .map((x, at) => ({ label: `${start + at + 1}. x = ${valueToText(x)}`, value: residuals[start + at] }));

  return (
    <Card>
      <Section title="Residuals">
        <Plot description="Residuals against x" layers={layers} height={140} yTitle="y minus fitted y" />
        <DetailRows rows={rows} />
        {xs.length > PAGE && (
          <Row>
            <IconButton
              icon="chevron-back"
              label="Previous residuals"
              disabled={start === 0}
              onPress={() => setStart(start - PAGE)}
            />
            <Fill>
              <AppText aria-live="polite" variant="caption" tone="muted" centered>
                {`${start + 1}–${end} of ${countOf(xs.length, 'point')}`}
              </AppText>
            </Fill>
            <IconButton
              icon="chevron-forward"
              label="Next residuals"
              disabled={end === xs.length}
              onPress={() => setStart(end)}
            />
          </Row>
        )}
      </Section>
    </Card>
  );
}
