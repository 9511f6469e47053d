export * from './core/limits';
export type { ErrorKind, EvaluationError, Span } from './core/refusal';
export type { AngleUnit, Notation, NumberFormat } from './core/settings';
export { imaginaryPart, isComplex, isList, isMatrix, isScalar, realPart } from './core/value';
export type { Complex, Details, List, Matrix, Scalar, Value } from './core/value';
export type * from './runtime/contract';
