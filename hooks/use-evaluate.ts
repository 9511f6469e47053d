import { createContext, useCallback, useContext } from 'react';

import type { Context, Definition, Engine, EvaluateOptions, Outcome } from '@/engine';
import { currentContext } from '@/stores/context';
import { useSettings } from '@/stores/settings';

export const ActiveEngine = createContext<Engine | undefined>(undefined);

interface LineOptions extends Partial<EvaluateOptions> {
  /** Names that this line alone may use, such as data that isn't saved. */
  readonly definitions?: readonly Definition[];
}

type EvaluateLine = (line: string, options?: LineOptions) => Promise<Outcome>;

function contextWith(extra: readonly Definition[]): Context {
  const context = currentContext();
  if (extra.length === 0) return context;
  const definitions = new Map(context.definitions);
  for (const definition of extra) definitions.set(definition.name, definition);
  return { ...context, definitions };
}

/** A stable function that evaluates a line with the definitions and settings of the moment it is called. */
export function useEvaluate(): EvaluateLine {
  const engine = useContext(ActiveEngine);
  if (!engine) throw new Error('The root must hand in an engine');
  return useCallback(
    (line, { definitions = [], ...options } = {}) => {
      const { angleUnit, digits, notation } = useSettings.getState();
      return engine.evaluate(line, contextWith(definitions), { angleUnit, digits, notation, ...options });
    },
    [engine],
  );
}
