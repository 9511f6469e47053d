import type { Value } from '@/engine';
import { variableFields } from '@/lib/definitions/stored';
import { variableSchema } from '@/lib/records';

import { useVariables } from './collections';
import { namedRecordActions } from './named-records';

export { useVariables };

const actions = namedRecordActions('variables', useVariables, variableSchema);

/** With `ownName` it renames as it saves. Gives a message, and changes nothing, when it refuses. */
export function saveVariable(variable: { name: string; value: Value }, ownName?: string): string | undefined {
  return actions.save(variableFields(variable.name, variable.value), ownName);
}

export const deleteVariable = actions.remove;
