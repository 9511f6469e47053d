import { MAX_SERIES_TERMS } from '@/engine';
import { countOf } from '@/lib/phrases';
import type { Points } from '@/lib/plot/layers';
import { tabulateLine } from '@/lib/plot/sampling';
import { FieldProblem, type FieldReader, type ToolRequest } from '@/lib/tools/form';

import { constantWarning } from './textbook';

export type SeriesOperation = 'sum' | 'product';

export interface SeriesForm {
  readonly operation: SeriesOperation;
  readonly term: string;
  readonly start: string;
  readonly end: string;
}

export interface SeriesRequest extends ToolRequest {
  readonly operation: SeriesOperation;
  readonly term: string;
  readonly start: number;
  readonly infinite: boolean;
}

export const BLANK_SERIES_FORM: SeriesForm = { operation: 'sum', term: '', start: '1', end: 'inf' };

/** A longer series is plotted by its opening terms. */
const MOST_PLOTTED = 2000;
const OPENING_TERMS = 24;
const FEWEST_PLOTTED = 10;

export async function prepareSeries(form: SeriesForm, read: FieldReader): Promise<SeriesRequest> {
  const term = read.formula('term', form.term, { bound: ['k'] });
  const words: string[] = term.match(/[A-Za-z_]\w*/g) ?? [];
  if (words.includes('i') && !words.includes('k'))
    throw new FieldProblem('term', 'Count with k: i is the imaginary unit');
  const start = await read.number('start', form.start, { whole: true });
  if (Math.abs(start.value) > 1e15) throw new FieldProblem('start', 'Must be between -1e15 and 1e15');
  const end = await read.number('end', form.end, { whole: true, infinite: true });
  const infinite = end.value === Infinity;
  if (end.value < start.value) throw new FieldProblem('end', "Can't be below the start");
  if (!infinite && end.value - start.value >= MAX_SERIES_TERMS) {
    throw new FieldProblem(
      'end',
      `A finite series has at most ${countOf(MAX_SERIES_TERMS, 'term', 'terms')}`,
    );
  }
  const { operation } = form;
  const line = `${operation === 'sum' ? 'sum' : 'prod'}(${term}, k, ${start.text}, ${end.text})`;
  return { line, operation, term, start: start.value, infinite, warning: constantWarning(term, 'k') };
}

/** The line that lists the terms to plot. */
export function termsLine({ term, start }: SeriesRequest, termsUsed: number): string {
  return tabulateLine(term, 'k', {
    from: start,
    step: 1,
    count: termsUsed <= MOST_PLOTTED ? termsUsed : OPENING_TERMS,
  });
}

/**
 * The running results for as long as they are real, without the long level stretch after they have
 * settled.
 */
export function partialResults(
  { operation, start, infinite }: SeriesRequest,
  terms: readonly number[],
): Points {
  const partials: number[] = [];
  let partial = operation === 'sum' ? 0 : 1;
  for (const term of terms) {
    partial = operation === 'sum' ? partial + term : partial * term;
    if (!Number.isFinite(partial)) break;
    partials.push(partial);
  }
  const visible = (Math.max(...partials) - Math.min(...partials)) / 200;
  const lastMove = partials.findLastIndex((each) => Math.abs(each - partial) > visible);
  const ys = infinite ? partials.slice(0, Math.max(FEWEST_PLOTTED, 1.5 * lastMove)) : partials;
  return { xs: ys.map((_, at) => start + at), ys };
}
