import { formatValue, type NumberFormat } from '@/engine';
import { tabulated, tabulateLine } from '@/lib/plot/sampling';
import { describeError, FieldProblem } from '@/lib/tools/form';

import { heightAt, type Curve } from './curves';
import type { Feature } from './features';
import { curveName, type Calculator, type GraphForm } from './form';

const TABLE_ROWS = 20;

export interface ValueTable {
  /** The first is x. NaN stands where a function has no real value. */
  readonly columns: readonly { readonly name: string; readonly values: readonly number[] }[];
  /** Where the pages before and after this one start. */
  readonly previous: number;
  readonly next: number;
}

export async function buildTable(
  form: Pick<GraphForm, 'start' | 'step'>,
  curves: readonly Curve[],
  calculator: Calculator,
): Promise<ValueTable> {
  const { value: from } = await calculator.read.number('start', form.start);
  const { value: step } = await calculator.read.number('step', form.step);
  if (from + step === from)
    throw new FieldProblem('step', step === 0 ? "Can't be 0" : 'Too small for this start');
  if (!Number.isFinite(Math.abs(from) + TABLE_ROWS * Math.abs(step)))
    throw new FieldProblem('step', 'Too large');

  const formulas = [['x', 'x'], ...curves.map(({ series, expression }) => [curveName(series), expression])];
  const columns = [];
  for (const [name, expression] of formulas) {
    const outcome = await calculator.evaluate(
      tabulateLine(expression, 'x', { from, step, count: TABLE_ROWS }),
    );
    if (!outcome.ok) throw new FieldProblem('start', `${name}: ${describeError(outcome.error)}`);
    columns.push({ name, values: tabulated(outcome).slice(0, TABLE_ROWS) });
  }
  // In the language, so that twenty steps of 0.1 from -2 come to exactly 0.
  const startAfter = async (rows: number): Promise<number> =>
    Number((await heightAt(`${from} + (${step})*x`, rows, calculator)).toPrecision(15));
  return { columns, previous: await startAfter(-TABLE_ROWS), next: await startAfter(TABLE_ROWS) };
}

/** The curves' heights at one x. */
export interface Trace {
  readonly x: number;
  /** By series. */
  readonly heights: ReadonlyMap<number, number>;
}

export async function traceCurves(
  typed: string,
  curves: readonly Curve[],
  features: readonly Feature[],
  calculator: Calculator,
): Promise<Trace | undefined> {
  if (typed.trim() === '') return undefined;
  const { value: x } = await calculator.read.number('at', typed);
  const heights = new Map<number, number>();
  for (const { series, expression } of curves) {
    // At a root the height is 0, whatever rounding leaves of it.
    const isRoot = features.some(
      (found) => found.kind === 'root' && found.x === x && found.series[0] === series,
    );
    heights.set(series, isRoot ? 0 : await heightAt(expression, x, calculator));
  }
  return { x, heights };
}

export function formatHeight(y: number, format: NumberFormat): string {
  return Number.isNaN(y) ? 'undefined' : formatValue(y, format);
}
