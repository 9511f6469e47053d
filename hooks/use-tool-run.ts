import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Context, Outcome } from '@/engine';
import type { Settings } from '@/lib/records';
import { createFieldReader, FieldProblem, type FieldReader, type ToolRequest } from '@/lib/tools/form';
import { currentContext, useEngineContext } from '@/stores/context';
import type { Draft } from '@/stores/drafts';
import { useSettings } from '@/stores/settings';

import { useEvaluate } from './use-evaluate';

interface ToolResult<Request> {
  readonly request: Request;
  readonly outcome: Outcome;
}

export interface ToolRun<Form, Request> {
  readonly form: Form;
  readonly change: (fields: Partial<Form>) => void;
  /** Runs the form, after filling in these fields if any are given. */
  readonly run: (fields?: Partial<Form>) => void;
  readonly cancel: () => void;
  readonly running: boolean;
  /** The message for each field that is at fault. */
  readonly errors: Readonly<Record<string, string | undefined>>;
  /** Gone as soon as the form, a number setting or an existing definition changes. */
  readonly result?: ToolResult<Request>;
}

interface Attempt<Form, Request> {
  readonly form: Form;
  readonly numberSettings: string;
  readonly definitions: Context['definitions'];
  readonly controller: AbortController;
  readonly ending?: ToolResult<Request> | FieldProblem;
}

function numberSettingsOf({ angleUnit, digits, notation }: Settings): string {
  return [angleUnit, digits, notation].join();
}

/** New names don't count, so saving a result doesn't take it off the screen. */
function stillHold(then: Context['definitions'], now: Context['definitions']): boolean {
  return then === now || [...then].every(([name, definition]) => now.get(name) === definition);
}

/** The path that every tool takes: form, checked fields, one line, its outcome. */
export function useToolRun<Form extends object, Request extends ToolRequest>(
  useDraft: Draft<Form>,
  prepare: (form: Form, read: FieldReader) => Promise<Request>,
): ToolRun<Form, Request> {
  const evaluate = useEvaluate();
  const form = useDraft();
  const numberSettings = useSettings(numberSettingsOf);
  const { definitions } = useEngineContext();
  const [attempt, setAttempt] = useState<Attempt<Form, Request>>();

  if (
    attempt &&
    !(
      shallow(attempt.form, form) &&
      attempt.numberSettings === numberSettings &&
      stillHold(attempt.definitions, definitions)
    )
  ) {
    setAttempt(undefined);
  }

  const controller = attempt?.controller;
  useEffect(() => () => controller?.abort(), [controller]);

  async function conclude(filled: Form, signal: AbortSignal): Promise<ToolResult<Request> | FieldProblem> {
    try {
      const request = await prepare(
        filled,
        createFieldReader(currentContext(), (line) => evaluate(line, { signal })),
      );
      return { request, outcome: await evaluate(request.line, { signal, definitions: request.definitions }) };
    } catch (error) {
      if (error instanceof FieldProblem) return error;
      throw error;
    }
  }

  function run(fields?: Partial<Form>): void {
    if (fields) useDraft.setState(fields);
    const started = {
      form: useDraft.getState(),
      numberSettings: numberSettingsOf(useSettings.getState()),
      definitions: currentContext().definitions,
      controller: new AbortController(),
    };
    setAttempt(started);
    void conclude(started.form, started.controller.signal).then((ending) =>
      setAttempt((latest) => (latest === started ? { ...started, ending } : latest)),
    );
  }

  const ending = attempt?.ending;
  return {
    form,
    change: useDraft.setState,
    run,
    cancel: () => setAttempt(undefined),
    running: attempt !== undefined && ending === undefined,
    errors: ending instanceof FieldProblem ? { [ending.field]: ending.message } : {},
    result: ending instanceof FieldProblem ? undefined : ending,
  };
}
