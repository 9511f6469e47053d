import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { formatValue } from '@/engine';
import { useNumberFormat } from '@/hooks/use-number-format';
import { coefficientNames, type Curve } from '@/lib/tools/fit-formula';

import { FigureTable } from './figure-table';

/** An uncertainty is itself uncertain, so more digits would say nothing. */
const ERROR_DIGITS = 4;

interface CoefficientsProps {
  readonly curve: Curve;
  readonly errors?: readonly number[];
}

export function Coefficients({ curve, errors }: CoefficientsProps): ReactNode {
  const format = useNumberFormat();
  const errorFormat = format.notation === 'fixed' ? format : { ...format, digits: ERROR_DIGITS };
  const rows = coefficientNames(curve).map((name, at) => [
    name,
    formatValue(curve.coefficients[at], format),
    errors ? formatValue(errors[at], errorFormat) : '–',
  ]);
  return (
    <Card>
      <Section title="Coefficients">
        <FigureTable label="Coefficients" headings={['Term', 'Value', 'Std error']} rows={rows} />
        {!errors && (
          <AppText variant="caption" tone="muted">
            Standard errors need more points than coefficients.
          </AppText>
        )}
        {(curve.model === 'exponential' || curve.model === 'power') && (
          <AppText variant="caption" tone="muted">
            Fitted as a straight line through ln(y), as spreadsheets do. R² and the errors come from that
            line.
          </AppText>
        )}
      </Section>
    </Card>
  );
}
