import { markRecursion } from '@/lib/definitions/dependents';
import { functionSchema, type UserFunction } from '@/lib/records';

import { useFunctions } from './collections';
import { namedRecordActions } from './named-records';

export { useFunctions };

const actions = namedRecordActions('functions', useFunctions, functionSchema, markRecursion);

/** With `ownName` it renames as it saves. Gives a message, and changes nothing, when it refuses. */
export function saveFunction(
  { name, params, body, source }: Pick<UserFunction, 'name' | 'params' | 'body' | 'source'>,
  ownName?: string,
): string | undefined {
  return actions.save({ name, params, body, isRecursive: false, source }, ownName);
}

export const deleteFunction = actions.remove;
