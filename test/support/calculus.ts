import { imaginaryPart, realPart, type Scalar } from '@/engine';

import { successOf, valueOf } from './engine';

/** A line's distance from its exact answer, relative to that answer, and the line's warnings. */
export async function missOf(line: string, answer: number | string) {
  const { value, warnings } = await successOf(line, { timeoutMs: 30_000 });
  const [got, exact] = [value, await valueOf(String(answer))] as Scalar[];
  const distance = Math.hypot(realPart(got) - realPart(exact), imaginaryPart(got) - imaginaryPart(exact));
  return { miss: distance && distance / Math.hypot(realPart(exact), imaginaryPart(exact)), warnings };
}

export async function expectAnswer(line: string, answer: string, tolerance = 1e-9) {
  const { miss, warnings } = await missOf(line, answer);
  expect(miss).toBeLessThanOrEqual(tolerance);
  expect(warnings).toEqual([]);
}
