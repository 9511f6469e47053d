import { valueToText } from '@/engine';
import type { Range } from '@/lib/plot/layers';
import { extentOf } from '@/lib/plot/ranges';
import { runInSlices } from '@/lib/slices';
import type { FieldReader, ToolRequest } from '@/lib/tools/form';

export type Model = 'linear' | 'polynomial' | 'exponential' | 'power' | 'logarithmic';

export interface FitForm {
  readonly data: string;
  readonly model: Model;
  /** Of the polynomial model. */
  readonly degree: number;
}

export interface FitRequest extends ToolRequest {
  readonly model: Model;
  readonly xs: readonly number[];
  readonly ys: readonly number[];
  readonly xRange: Range;
  /** What the line measures x from, if not from 0. */
  readonly origin?: number;
}

const LOG_WORDS = { exponential: 'expfit', power: 'powerfit', logarithmic: 'logfit' };
/** Of e: well inside what a number holds, since it is judged before the fit is made. */
const LARGEST_EXPONENT = 200;

function hasLogX(model: Model): boolean {
  return model === 'power' || model === 'logarithmic';
}

/** "x - 2015", or on a logarithmic axis "x/2015". */
export function measuredFrom(x: string, origin: number | undefined, model: Model): string {
  if (origin === undefined) return x;
  if (hasLogX(model)) return origin === 1 ? x : `${x}/${valueToText(origin)}`;
  return origin === 0 ? x : `${x} ${origin < 0 ? '+' : '-'} ${valueToText(Math.abs(origin))}`;
}

/** Doubling each year since 2015 makes a = 1e-607, which no number holds, so x is measured from 2015. */
function originFor(model: Model, x: Range, y: Range): number | undefined {
  if (model === 'logarithmic' || y.min <= 0 || x.min === x.max) return undefined;
  const [from, to] = [x.min, x.max].map((end) => (hasLogX(model) ? Math.log(end) : end));
  const exponent = (Math.log(y.max / y.min) * from) / (to - from);
  return Math.abs(exponent) > LARGEST_EXPONENT ? x.min : undefined;
}

export async function prepareFit({ data, model, degree }: FitForm, read: FieldReader): Promise<FitRequest> {
  const { values: xs, pairedY: ys, x, y, definitions } = await read.data('data', data, 'pairs');
  const request = { model, xs, ys, xRange: await runInSlices(extentOf(xs)), definitions };
  if (model === 'linear' || model === 'polynomial')
    return { ...request, line: `polyfit(${x}, ${y}, ${model === 'linear' ? 1 : degree})` };
  const origin = originFor(model, request.xRange, await runInSlices(extentOf(ys)));
  return { ...request, origin, line: `${LOG_WORDS[model]}(${measuredFrom(x, origin, model)}, ${y})` };
}
