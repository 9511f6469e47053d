export * from './core/limits';
export type { EvaluationError, Span } from './core/refusal';
export type { AngleUnit, Notation, NumberFormat } from './core/settings';
export { imaginaryPart, isList, isMatrix, realPart } from './core/value';
export type { Details, List, Matrix, Scalar, Value } from './core/value';
export type * from './runtime/contract';
export { otherForms, type OtherForm } from './builtins/other-forms';
export { valueFromText, valueToText } from './core/text/exact';
export { formatValue } from './core/text/format';
export { formatSignificant } from './core/text/number';
export {
  UNIT_CATEGORIES,
  type Unit,
  type UnitCategory,
  type UnitCategoryName,
} from './numerics/units/categories';
export { evaluate } from './runtime/evaluate';
export { inspectEquation, inspectExpression } from './runtime/inspect';
export { checkName, RESERVED_WORDS } from './runtime/vocabulary';
export { afterTurn, SLICE_MS } from './runtime/machine/turn';
