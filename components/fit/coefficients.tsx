import type { ReactNode } from 'react';

import { DetailRows } from '@/components/tool/detail-rows';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { formatValue } from '@/engine';
import { useNumberFormat } from '@/hooks/use-number-format';
import { coefficientNames, type Curve } from '@/lib/tools/fit-formula';

/** An uncertainty is itself uncertain, so more digits would say nothing. */
const ERROR_DIGITS = 4;

interface CoefficientsProps {
  readonly curve: Curve;
  readonly errors?: readonly number[];
  /** Their terms lose most of their digits when added. */
  readonly cancel: boolean;
}

export function Coefficients({ curve, errors, cancel }: CoefficientsProps): ReactNode {
  const format = useNumberFormat();
  const errorFormat = format.notation === 'fixed' ? format : { ...format, digits: ERROR_DIGITS };
  const rows = coefficientNames(curve).map((label, at) => {
    const value = formatValue(curve.coefficients[at], format);
    return { label, value: errors?.[at] ? `${value} ±\u00a0${formatValue(errors[at], errorFormat)}` : value };
  });
  return (
    <Section title={errors?.some(Boolean) ? 'Coefficients ± standard error' : 'Coefficients'}>
      <Card>
        <DetailRows atTop rows={rows} />
        {cancel && (
          <Notice
            tone="warning"
            message="Don't calculate y from these"
            hint="With x so far from 0, their terms cancel and digits are lost. Use the equation above, or define it as a function."
          />
        )}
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
      </Card>
    </Section>
  );
}
