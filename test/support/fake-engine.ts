import type { Context, EvaluateOptions, Outcome } from '@/engine';

interface Call {
  text: string;
  context: Context;
  options: EvaluateOptions;
  answer(value: number): void;
  refuse(message: string): void;
}

/** An engine that answers each call only when, and as, the test tells it to. It ignores cancellation. */
export function createFakeEngine() {
  const calls: Call[] = [];
  const evaluate = (text: string, context: Context, options: EvaluateOptions) =>
    new Promise<Outcome>((resolve) => {
      calls.push({
        text,
        context,
        options,
        answer: (value) =>
          resolve({
            ok: true,
            value,
            ans: value,
            text: String(value),
            details: {},
            warnings: [],
            definitions: [],
          }),
        refuse: (message) => resolve({ ok: false, error: { kind: 'method', message } }),
      });
    });
  return { calls, evaluate };
}
