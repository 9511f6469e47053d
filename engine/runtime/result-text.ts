import { cellCount } from '../builtins/cellwise';
import { DISPLAY_FORMS, type DisplayForm } from '../builtins/forms';
import { formatValue } from '../core/text/format';
import { isList, type List, type Matrix, type Value } from '../core/value';
import type { Work } from '../core/work';
import { withoutBrackets, type Node } from '../syntax/tree';
import type { EvaluateOptions } from './contract';
import { placed } from './machine/machine';

/** Writing this many numbers takes about one slice. */
const MOST_CELLS_AT_ONCE = 10_000;
const CELLS_PER_RUN = 64;
const FUEL_PER_CELL = 16;

/** Writes a long list a run of values at a time, and a large matrix a row at a time. */
function* writeInRuns(value: List | Matrix, write: DisplayForm, options: EvaluateOptions): Work<string> {
  const [cells, length] = isList(value) ? [value, CELLS_PER_RUN] : [value.cells, value.cols];
  const runs: string[] = [];
  for (let start = 0; start < cells.length; start += length) {
    const run = write(cells.slice(start, start + length), options, options.angleUnit);
    runs.push(isList(value) ? run.slice(1, -1) : run);
    yield length * FUEL_PER_CELL;
  }
  return `[${runs.join(', ')}]`;
}

/** What gives the text of a statement's value, in the display form that it asks for, if any. */
export function writeResult(
  value: Value,
  body: Node,
  options: EvaluateOptions,
): (() => string) | Work<string> {
  const outermost = withoutBrackets(body);
  const form = outermost.kind === 'form' ? DISPLAY_FORMS.get(outermost.form) : undefined;
  if (cellCount(value) > (form ? CELLS_PER_RUN : MOST_CELLS_AT_ONCE)) {
    return writeInRuns(value as List | Matrix, form ?? formatValue, options);
  }
  const { digits, notation, angleUnit } = options;
  if (!form) return () => formatValue(value, { digits, notation });
  try {
    // A form may refuse the value, so it can't wait until the text is read.
    const text = form(value, options, angleUnit);
    return () => text;
  } catch (error) {
    throw placed(error, body);
  }
}

/** The symbol of the unit that a statement converts to, if it does. */
export function unitOf(node: Node): string | undefined {
  if (node.kind === 'conversion') return node.target.symbol;
  return node.kind === 'group' || node.kind === 'form' ? unitOf(node.operand) : undefined;
}
