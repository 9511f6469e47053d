import { Refusal } from '../core/refusal';
import type { Failure } from './contract';

/** Turns whatever was thrown into an outcome. Only a full native stack or a fault of ours isn't a refusal. */
export function failureOf(thrown: unknown): Failure {
  if (thrown instanceof Refusal) return { ok: false, error: { ...thrown } };
  const message =
    thrown instanceof RangeError
      ? 'The line nests too deep for this device'
      : `Mantissa couldn't evaluate this (${thrown})`;
  return { ok: false, error: { kind: 'limit', message } };
}
