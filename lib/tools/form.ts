import {
  inspectEquation,
  inspectExpression,
  valueToText,
  type Context,
  type Definition,
  type EvaluationError,
  type Outcome,
} from '@/engine';

import { createDataPlacer, type DataInLine } from './data-in-line';
import { readOnce } from '../paste/recent';
import type { BoxData, ListBox } from '../paste/shapes';
import { runInSlices } from '../slices';

/** What a tool's form comes to. */
export interface ToolRequest {
  readonly line: string;
  /** Data that the line names and that isn't saved yet. Saving the result saves it too. */
  readonly definitions?: readonly Definition[];
  /** About the form, shown with the result. */
  readonly warning?: string;
}

export class FieldProblem extends Error {
  readonly field: string;

  constructor(field: string, message: string) {
    super(message);
    this.field = field;
  }
}

export interface FormulaRules {
  /** Names that need no definition, such as the unknown. */
  readonly bound?: readonly string[];
  readonly equation?: boolean;
}

export interface NumberRules {
  readonly infinite?: boolean;
  readonly whole?: boolean;
}

export interface NumberEntry {
  /** As typed, and safe as one argument of a call. */
  readonly text: string;
  readonly value: number;
}

export type DataEntry<Box extends ListBox> = BoxData[Box] & DataInLine;

/** Checks a form's fields one by one. Each check throws a `FieldProblem`, which ends up under its field. */
export interface FieldReader {
  /** The formula, safe as one argument of a call. */
  formula(field: string, typed: string, rules?: FormulaRules): string;
  number(field: string, typed: string, rules?: NumberRules): Promise<NumberEntry>;
  /** The numbers in a data box, and how the line refers to them. Its `definitions` go in the request. */
  data<Box extends ListBox>(field: string, typed: string, box: Box): Promise<DataEntry<Box>>;
}

export function describeError({ message, hint }: EvaluationError): string {
  return hint ? `${message}. ${hint}` : message;
}

export function createFieldReader(
  context: Context,
  evaluate: (line: string) => Promise<Outcome>,
): FieldReader {
  function formula(field: string, typed: string, { bound = [], equation }: FormulaRules = {}): string {
    if (typed.trim() === '')
      throw new FieldProblem(field, equation ? 'Enter an equation' : 'Enter a formula');
    const inspection = (equation ? inspectEquation : inspectExpression)(typed, bound);
    if (!inspection.ok) throw new FieldProblem(field, describeError(inspection.error));
    const unknown = inspection.names.find((name) => !context.definitions.has(name));
    if (unknown !== undefined) {
      const advice = bound.length > 0 ? `. Define it first, or use only ${bound.join(' and ')}` : '';
      throw new FieldProblem(field, `Unknown name '${unknown}'${advice}`);
    }
    // A saved line must give the same answer later, when `ans` has moved on.
    const { ans } = context;
    return inspection.closedText.replace(/[A-Za-z_]\w*/g, (name) =>
      name === 'ans' && ans !== undefined ? `(${valueToText(ans)})` : name,
    );
  }

  async function valueOf(field: string, line: string): Promise<number> {
    const outcome = await evaluate(line);
    if (!outcome.ok) throw new FieldProblem(field, describeError(outcome.error));
    const { value } = outcome;
    if (typeof value !== 'number' || Number.isNaN(value))
      throw new FieldProblem(field, 'Must be a real number');
    return value;
  }

  async function number(
    field: string,
    typed: string,
    { infinite, whole }: NumberRules = {},
  ): Promise<NumberEntry> {
    if (typed.trim() === '') throw new FieldProblem(field, 'Enter a number');
    const text = formula(field, typed);
    // Bracketed, or `+5` would continue from `ans`.
    const value = await valueOf(field, `(${text})`);
    if (!Number.isFinite(value) && !infinite) throw new FieldProblem(field, 'Must be finite');
    if (!whole || value === Math.round(value)) return { text, value };
    // The language decides what counts as rounding noise.
    if (!(await valueOf(field, `${value} == ${Math.round(value)}`))) {
      throw new FieldProblem(field, 'Must be a whole number');
    }
    return { text, value: Math.round(value) };
  }

  const place = createDataPlacer(context);

  async function data<Box extends ListBox>(field: string, typed: string, box: Box): Promise<DataEntry<Box>> {
    const reading = await runInSlices(readOnce(typed, box));
    if (!reading.ok) throw new FieldProblem(field, reading.error);
    return { ...reading.data, ...place(reading.data) };
  }

  return { data, formula, number };
}
