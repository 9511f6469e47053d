import { Refusal } from '../../core/refusal';
import type { Work } from '../../core/work';
import { inStrides } from '../strides';
import { extentOf, roundMiddle } from './extent';
import { fitPolynomial, type Fit } from './polynomial-fit';

/** A curve that is a straight line once one axis, or both, is logarithmic. */
export interface LogModel {
  /** As a message starts: "A power fit". */
  readonly title: string;
  readonly logX: boolean;
  readonly logY: boolean;
}

/** On a logarithmic axis each position is ln(value/unit). */
interface Axis {
  readonly positions: readonly number[];
  readonly unit: number;
}

const { abs, exp, expm1, log, log1p } = Math;

/** Values close together are measured from their middle: the logarithms of timestamps share eight digits. */
function* logAxis(values: readonly number[], name: string, title: string): Work<Axis> {
  const extent = yield* extentOf(values);
  if (extent.min <= 0) {
    const point = values.indexOf(extent.min) + 1;
    throw new Refusal(
      'domain',
      `${title} needs every ${name} above 0, but point ${point} has ${name} = ${extent.min}`,
    );
  }
  const isNarrow = extent.max < 2 * extent.min;
  const unit = isNarrow ? roundMiddle(extent) : 1;
  const positions = values.slice();
  const takeLogs = (from: number, to: number): void => {
    for (let at = from; at < to; at++)
      positions[at] = isNarrow ? log1p((values[at] - unit) / unit) : log(values[at]);
  };
  yield* inStrides(values.length, takeLogs, 3);
  return { positions, unit };
}

/** Turns residuals in ln y into residuals in y, in place. */
function* unlogResiduals(residuals: number[], ys: readonly number[]): Work<void> {
  const unlog = (from: number, to: number): void => {
    for (let at = from; at < to; at++) {
      const residual = residuals[at];
      residuals[at] = residual < 1e-15 && residual > -1e-15 ? 0 : -ys[at] * expm1(-residual);
    }
  };
  yield* inStrides(ys.length, unlog, 3);
}

export function* fitLogModel(model: LogModel, xs: readonly number[], ys: readonly number[]): Work<Fit> {
  const { title, logX, logY } = model;
  const across = logX ? yield* logAxis(xs, 'x', title) : { positions: xs, unit: 1 };
  const up = logY ? yield* logAxis(ys, 'y', title) : { positions: ys, unit: 1 };
  const line = yield* fitPolynomial(across.positions, up.positions, 1);
  if (logY) yield* unlogResiduals(line.residuals, ys);

  const toY = (position: number): number => (logY ? up.unit * exp(position) : position);
  const [b, intercept] = line.coefficients;
  const a = toY(intercept - b * log(across.unit));
  const centre = logX ? across.unit : line.centre;
  if (logY && !(abs(log(a)) < 700)) {
    throw new Refusal(
      'method',
      "x is so far from 0 that this fit's a is too large or too small for a number",
      {
        hint: `Fit against x ${logX ? '/' : centre < 0 ? '+' : '-'} ${abs(centre)}.`,
      },
    );
  }
  const standardErrors = line.standardErrors && [
    line.errorAt(-log(across.unit)) * (logY ? a : 1),
    line.standardErrors[0],
  ];
  return {
    ...line,
    coefficients: [a, b],
    centred: [toY(logX ? intercept : line.centred[1]), b],
    centre,
    standardErrors,
  };
}
