import { mentionsOf } from '../syntax/mentions';
import { refuseAt } from '../syntax/mistakes';
import type { Heading, Node } from '../syntax/tree';
import { placed } from './machine/machine';
import { usageProblem } from './usage';
import { builtInArity, checkName } from './vocabulary';
import { findDefinition, type Workspace } from './workspace';

/** Refuses a name that breaks the rule, is reserved, or belongs to another kind of thing. */
export function checkHeading(heading: Heading, workspace: Workspace): void {
  const { name } = heading;
  const holder = findDefinition(workspace, name);
  const problem = holder ? undefined : checkName(name);
  if (problem) throw refuseAt(heading, 'name', problem);
  if (holder && holder.kind !== (heading.params ? 'function' : 'variable')) {
    const kind = holder.kind === 'matrix' ? 'saved matrix' : holder.kind;
    throw refuseAt(
      heading,
      'name',
      `'${name}' is already a ${kind}`,
      'Choose another name, or delete that one first.',
    );
  }
}

/** Refuses a body that no later definition could mend. Unknown names pass, since they may be defined later. */
export function checkBody(body: Node, params: readonly string[], workspace: Workspace): void {
  for (const use of mentionsOf(body, params).uses) {
    if (use.name === 'ans') {
      throw refuseAt(use, 'name', "A function can't use ans", 'Store it in a variable first: a = ans.');
    }
    if (use.kind !== 'call' || findDefinition(workspace, use.name)) continue;
    const arity = builtInArity(use.name);
    const problem = arity && usageProblem(use, arity);
    if (problem) throw placed(problem, use);
  }
}
