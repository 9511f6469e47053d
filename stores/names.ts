import { checkName } from '@/engine';

import { currentContext } from './context';

/** Why `name` can't be given to something new, or to the thing now called `ownName`. */
export function nameProblem(name: string, ownName?: string): string | undefined {
  const holder = currentContext().definitions.get(name);
  if (!holder) return checkName(name);
  return name === ownName ? undefined : `'${name}' is already the name of a ${holder.kind}`;
}
