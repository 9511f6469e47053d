import { inspectExpression } from '@/engine';

import type { UserFunction } from '../records';

type Graph = ReadonlyMap<string, readonly string[]>;

const usedNames = new WeakMap<UserFunction, readonly string[]>();

function namesUsedBy(definition: UserFunction): readonly string[] {
  let names = usedNames.get(definition);
  if (!names) {
    const inspection = inspectExpression(definition.body, definition.params);
    names = inspection.ok ? inspection.names : [];
    usedNames.set(definition, names);
  }
  return names;
}

function usersByName(functions: readonly UserFunction[]): Graph {
  const users = new Map<string, string[]>();
  functions.forEach((definition) => {
    namesUsedBy(definition).forEach((name) => {
      const known = users.get(name);
      if (known) known.push(definition.name);
      else users.set(name, [definition.name]);
    });
  });
  return users;
}

/** The names reachable from `start` and not yet `seen`, each after all that it leads to. */
function walk(graph: Graph, start: string, seen: Set<string>): string[] {
  if (seen.has(start)) return [];
  seen.add(start);
  const finished: string[] = [];
  const path = [{ name: start, edge: 0 }];
  while (path.length > 0) {
    const step = path[path.length - 1];
    const next = graph.get(step.name)?.[step.edge++];
    if (next === undefined) {
      finished.push(step.name);
      path.pop();
    } else if (!seen.has(next)) {
      seen.add(next);
      path.push({ name: next, edge: 0 });
    }
  }
  return finished;
}

/** Every other function that would fail without `name`, directly or through another, in alphabetical order. */
export function findDependents(name: string, functions: readonly UserFunction[]): string[] {
  return walk(usersByName(functions), name, new Set())
    .filter((dependent) => dependent !== name)
    .sort();
}

/** Sets `isRecursive` on the functions that lie on a cycle of calls, found by Kosaraju's algorithm. */
export function markRecursion(functions: readonly UserFunction[]): UserFunction[] {
  const uses: Graph = new Map(functions.map((definition) => [definition.name, namesUsedBy(definition)]));
  const users = usersByName(functions);
  const ordered = new Set<string>();
  const order = functions.flatMap((definition) => walk(uses, definition.name, ordered)).reverse();
  const grouped = new Set<string>();
  const recursive = new Set(
    order.flatMap((name) => {
      const group = walk(users, name, grouped);
      return group.length > 1 || uses.get(name)?.includes(name) ? group : [];
    }),
  );
  return functions.map((definition) => {
    const isRecursive = recursive.has(definition.name);
    return isRecursive === definition.isRecursive ? definition : { ...definition, isRecursive };
  });
}
