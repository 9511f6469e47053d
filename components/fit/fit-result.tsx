import type { ReactNode } from 'react';

import { ResultCard } from '@/components/tool/result-card';
import type { Success } from '@/engine';
import { useNumberFormat } from '@/hooks/use-number-format';
import type { FitRequest } from '@/lib/tools/fit';
import { bodyOf, equationOf, isNearZero, preciseCurve, statedCurve } from '@/lib/tools/fit-formula';

import { Coefficients } from './coefficients';
import { DefineButton } from './define-button';
import { FitPlot } from './fit-plot';
import { Prediction } from './prediction';
import { Residuals } from './residuals';

interface FitResultProps {
  readonly request: FitRequest;
  readonly outcome: Success;
}

export function FitResult({ request, outcome }: FitResultProps): ReactNode {
  const format = useNumberFormat();
  const { r2, residuals, stderr } = outcome.details;
  const stated = statedCurve(request, outcome);
  const precise = preciseCurve(request, outcome);
  const body = bodyOf(precise);
  // A fit's one warning is that its terms cancel. The centred equation's don't, so it goes with the coefficients.
  const cancel = outcome.warnings.length > 0;
  const equation = equationOf(cancel ? precise : stated, format);
  const offerCentred = !cancel && request.model === 'polynomial' && !isNearZero(request.xRange);

  return (
    <>
      <ResultCard
        kind="fit"
        label="Best fit"
        answer={equation}
        rows={[
          { label: 'R²', value: r2 },
          { label: 'Centred form', value: offerCentred ? equationOf(precise, format) : undefined },
        ]}
        copied={equation.replace(/\s/g, ' ')}
        outcome={{ ...outcome, warnings: [] }}
        request={request}
      >
        <FitPlot request={request} body={body} equation={equation} />
        <DefineButton body={body} />
      </ResultCard>
      <Coefficients cancel={cancel} curve={stated} errors={stderr as number[] | undefined} />
      <Prediction body={body} xRange={request.xRange} />
      <Residuals xs={request.xs} residuals={residuals as number[]} />
    </>
  );
}
