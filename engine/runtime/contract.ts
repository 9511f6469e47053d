import type { EvaluationError } from '../core/refusal';
import type { AngleUnit, NumberFormat } from '../core/settings';
import type { Details, Matrix, Value } from '../core/value';

export interface VariableDefinition {
  readonly kind: 'variable';
  readonly name: string;
  readonly value: Value;
}

export interface FunctionDefinition {
  readonly kind: 'function';
  readonly name: string;
  readonly params: readonly string[];
  readonly body: string;
}

/** A list by name; a paired one gives `name.x` and `name.y`. */
export interface DatasetDefinition {
  readonly kind: 'dataset';
  readonly name: string;
  readonly values: readonly number[];
  readonly pairedY?: readonly number[];
}

interface MatrixDefinition {
  readonly kind: 'matrix';
  readonly name: string;
  readonly value: Matrix;
}

export type Definition = VariableDefinition | FunctionDefinition | DatasetDefinition | MatrixDefinition;

/** Everything that a line can refer to. `evaluate` only reads it. */
export interface Context {
  readonly definitions: ReadonlyMap<string, Definition>;
  readonly ans?: Value;
}

export interface EvaluateOptions extends NumberFormat {
  readonly angleUnit: AngleUnit;
  /** Read between slices; an `AbortSignal` fits. */
  readonly signal?: { readonly aborted: boolean };
  /** 2,000 unless given. */
  readonly timeoutMs?: number;
}

export interface Success {
  readonly ok: true;
  /** Absent when the line ends by defining a function. */
  readonly value?: Value;
  /** The value as a line of the language, in the chosen format; for a function, its definition. */
  readonly text: string;
  /** The symbol to show after the text, when the line converts `to` a unit. */
  readonly unit?: string;
  readonly details: Details;
  readonly warnings: readonly string[];
  /** What committing the line stores. */
  readonly definitions: readonly (VariableDefinition | FunctionDefinition)[];
  /** What committing the line makes `ans`; absent when it leaves `ans` alone. */
  readonly ans?: Value;
}

export interface Failure {
  readonly ok: false;
  readonly error: EvaluationError;
}

export type Outcome = Success | Failure;

/** What the app needs of an engine. `evaluate` changes nothing and never rejects. */
export interface Engine {
  evaluate(text: string, context: Context, options: EvaluateOptions): Promise<Outcome>;
}
