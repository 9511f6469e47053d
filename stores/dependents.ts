import { findDependents } from '@/lib/definitions/dependents';
import { joinWithAnd } from '@/lib/phrases';

import { useFunctions } from './collections';
import { confirm } from './confirm';
import { offerUndo } from './toast';

const VERBS = { delete: 'Delete', rename: 'Rename' } as const;

/** Whether to go ahead: true at once if no function needs `name`, and otherwise the user's answer. */
export async function confirmIfUsed(name: string, change: keyof typeof VERBS): Promise<boolean> {
  const dependents = findDependents(name, useFunctions.getState().records);
  if (dependents.length === 0) return true;
  return confirm({
    title: `${VERBS[change]} '${name}'?`,
    message: `It is used by ${joinWithAnd(dependents)}, which will stop working until '${name}' is defined again.`,
    confirmLabel: VERBS[change],
    destructive: true,
  });
}

/** Deletes after the check for dependents, and offers to undo it. */
export async function deleteWithCare(
  name: string,
  remove: (name: string) => () => string | undefined,
): Promise<void> {
  if (await confirmIfUsed(name, 'delete')) offerUndo(`Deleted '${name}'`, remove(name));
}
