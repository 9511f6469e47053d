import type { Outcome } from '@/engine';
import { FieldProblem, type FieldReader } from '@/lib/tools/form';

export const MOST_FUNCTIONS = 4;

/** A blank end is found automatically. */
export interface ViewFields {
  readonly xMin: string;
  readonly xMax: string;
  readonly yMin: string;
  readonly yMax: string;
}

export interface GraphForm extends ViewFields {
  readonly functions: readonly string[];
  /** The x at which the curves are read. */
  readonly at: string;
  readonly start: string;
  readonly step: string;
}

export const AUTOMATIC_VIEW = { xMin: '', xMax: '', yMin: '', yMax: '', at: '' } as const;
export const BLANK_GRAPH: GraphForm = { ...AUTOMATIC_VIEW, functions: [''], start: '0', step: '1' };

/** What the graph's work may use of the engine. */
export interface Calculator {
  readonly read: FieldReader;
  readonly evaluate: (line: string) => Promise<Outcome>;
}

/** What some fields come to, or the message for the one at fault. */
export interface Checked<Value> {
  readonly value?: Value;
  readonly errors: Readonly<Record<string, string | undefined>>;
}

export async function checked<Value>(work: Promise<Value>): Promise<Checked<Value>> {
  try {
    return { value: await work, errors: {} };
  } catch (error) {
    if (error instanceof FieldProblem) return { errors: { [error.field]: error.message } };
    throw error;
  }
}

export function curveName(series: number): string {
  return `y${series + 1}`;
}

/** Adds a function in the first blank place, or in the last where all four are taken. */
export function withFunction(functions: readonly string[], added: string): readonly string[] {
  if (functions.includes(added)) return functions;
  const blank = functions.findIndex((text) => text.trim() === '');
  const place = blank >= 0 ? blank : Math.min(functions.length, MOST_FUNCTIONS - 1);
  return [...functions.slice(0, place), added, ...functions.slice(place + 1)];
}
