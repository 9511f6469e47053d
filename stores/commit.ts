import type { AngleUnit, Success } from '@/engine';
import { usesAngles } from '@/lib/history/angle-use';
import { variableFields, withRecord } from '@/lib/definitions/stored';
import { markRecursion } from '@/lib/definitions/dependents';
import type { HistoryKind, UserFunction, Variable } from '@/lib/records';

import { useFunctions, useLastAnswer, useVariables } from './collections';
import { currentContext } from './context';
import { addHistoryEntry } from './history';
import { roomProblem } from './room';

interface Plan {
  readonly variables?: readonly Variable[];
  readonly functions?: readonly UserFunction[];
}

/** The collections that a line's definitions change, as they would be afterwards. */
function planDefinitions(definitions: Success['definitions']): Plan {
  let variables: Plan['variables'];
  let functions: Plan['functions'];
  for (const definition of definitions) {
    if (definition.kind === 'variable') {
      const fields = variableFields(definition.name, definition.value);
      variables = withRecord(variables ?? useVariables.getState().records, fields);
    } else {
      const { name, params, body } = definition;
      const fields = { name, params, body, isRecursive: false, source: 'user' } as const;
      functions = withRecord(functions ?? useFunctions.getState().records, fields);
    }
  }
  return { variables, functions: functions && markRecursion(functions) };
}

/**
 * Stores a line's definitions, `ans` and history entry. When one of them can't fit it stores none, and gives
 * the message. `angleUnit` is the one that the line ran in, if the setting may have changed since.
 */
export function commitOutcome(
  input: string,
  success: Success,
  kind: HistoryKind,
  angleUnit?: AngleUnit,
): string | undefined {
  const plan = planDefinitions(success.definitions);
  const resultText = success.unit ? `${success.text} ${success.unit}` : success.text;
  const noRoom = success.definitions.length > 0 ? roomProblem(plan) : undefined;
  const angles = usesAngles(input, currentContext()) && { usesAngles: true };
  const problem = noRoom ?? addHistoryEntry({ input, resultText, kind, angleUnit, ...angles });
  if (problem) return problem;
  if (plan.variables) useVariables.setState({ records: plan.variables });
  if (plan.functions) useFunctions.setState({ records: plan.functions });
  if (success.ans !== undefined) useLastAnswer.setState({ value: success.ans });
  return undefined;
}
