import { WORDS } from '../builtins/table';
import { Refusal } from '../core/refusal';
import { isScalar } from '../core/value';
import type { Work } from '../core/work';
import { mentionsOf } from '../syntax/mentions';
import { openLine, parseAlone } from '../syntax/statement';
import type { CallNode, NameNode, Node } from '../syntax/tree';
import type { FunctionDefinition } from './contract';
import type { Procedure } from './machine/frames';
import { goesCellByCell, mayGiveList } from './vocabulary';
import { findDefinition, type Workspace } from './workspace';

// Before a statement is compiled, the functions that it can reach are parsed, and no others. What the compiler
// must know of each, callees included, is worked out here with work lists, so a chain of definitions may be of
// any length.

export interface UserFunction {
  readonly definition: FunctionDefinition;
  /** A body that no longer parses is refused when it is called. */
  readonly body: Node | Refusal;
  /** The variables that its own body uses. */
  readonly variables: string[];
  /** These hold an entry for each call written. */
  readonly callees: UserFunction[];
  readonly callers: UserFunction[];
  /** Its nodes and those of its callees; Infinity if it reaches a loop or a recursion. */
  size: number;
  reachesRecursion: boolean;
  reachesRand: boolean;
  /** It may give a list or a matrix although its arguments are numbers. */
  reachesLists: boolean;
  /** It calls a word that follows the angle unit. */
  reachesAngles: boolean;
  /** Given a list, it may do more than work on each cell by itself. */
  mixesCells: boolean;
  /** Its steps, for each pattern of numbers and lists that it has been called with. */
  readonly procedures: Map<string, Procedure>;
}

/** Parsing a character costs about this much fuel. */
export const FUEL_PER_CHARACTER = 4;
const FUEL_PER_FUNCTION = 16;
/** Inlining takes native stack, so even a chain of tiny functions must soon count as large. */
const SIZE_OF_CALL = 8;
const INHERITED_FACTS = ['reachesRand', 'reachesLists', 'reachesAngles', 'mixesCells'] as const;

function parseBody({ name, params, body }: FunctionDefinition, workspace: Workspace): Node | Refusal {
  try {
    return parseAlone(openLine(body, workspace), params);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return new Refusal('syntax', `In the definition of ${name}: ${error.message}`, { hint: error.hint });
  }
}

/** The function of this name, added to `fresh` if it hasn't been met before. */
function reach(name: string, workspace: Workspace, fresh: UserFunction[]): UserFunction | undefined {
  const definition = findDefinition(workspace, name);
  if (definition?.kind !== 'function') return undefined;
  const known = (workspace.functions ??= new Map<string, UserFunction>()).get(name);
  if (known) return known;
  const reached: UserFunction = {
    definition,
    body: parseBody(definition, workspace),
    variables: [],
    callees: [],
    callers: [],
    size: 0,
    reachesRecursion: false,
    reachesRand: false,
    reachesLists: false,
    reachesAngles: false,
    mixesCells: false,
    procedures: new Map(),
  };
  workspace.functions.set(name, reached);
  fresh.push(reached);
  return reached;
}

/** Notes what a use of a name that is no user's function tells of the function that it stands in. */
function noteUse(user: UserFunction, use: NameNode | CallNode, workspace: Workspace): void {
  const definition = findDefinition(workspace, use.name);
  if (definition) {
    user.variables.push(use.name);
    user.reachesLists ||= definition.kind !== 'variable' || !isScalar(definition.value);
    return;
  }
  if (use.kind !== 'call') return;
  const word = WORDS.get(use.name);
  if (use.binds) user.size = Infinity;
  user.reachesRand ||= word?.kind === 'plain' && word.random === true;
  user.reachesLists ||= mayGiveList(use);
  user.reachesAngles ||= word !== undefined && 'angular' in word && word.angular === true;
  user.mixesCells ||= !goesCellByCell(use);
}

function* survey(user: UserFunction, workspace: Workspace, fresh: UserFunction[]): Work<void> {
  if (user.body instanceof Refusal) return;
  const { uses, nodeCount, hasList, hasIndex } = mentionsOf(user.body, user.definition.params);
  user.size = nodeCount + SIZE_OF_CALL;
  user.reachesLists = hasList;
  user.mixesCells = hasIndex;
  for (const use of uses) {
    const callee = reach(use.name, workspace, fresh);
    if (callee) {
      user.callees.push(callee);
      callee.callers.push(user);
      yield fuelToRead(callee);
    } else noteUse(user, use, workspace);
  }
}

function fuelToRead({ definition }: UserFunction): number {
  return FUEL_PER_FUNCTION + definition.body.length * FUEL_PER_CHARACTER;
}

/** Makes a fact that holds for a function hold for all that lead to it. */
function spreadToCallers(fresh: readonly UserFunction[], fact: (typeof INHERITED_FACTS)[number]): void {
  const pending = fresh.filter((user) => user.callees.some((callee) => callee[fact]));
  for (let user = pending.pop(); user; user = pending.pop()) {
    if (!user[fact]) for (const caller of user.callers) pending.push(caller);
    user[fact] = true;
  }
}

/** Adds up sizes from the leaves. A function that never has all its callees measured reaches a recursion. */
function measure(fresh: readonly UserFunction[]): void {
  const waiting = new Map(fresh.map((user) => [user, 0]));
  for (const user of fresh) waiting.set(user, user.callees.filter((callee) => waiting.has(callee)).length);
  const ready = fresh.filter((user) => waiting.get(user) === 0);
  for (let user = ready.pop(); user; user = ready.pop()) {
    waiting.delete(user);
    for (const callee of user.callees) user.size += callee.size;
    for (const caller of user.callers) {
      const left = (waiting.get(caller) as number) - 1;
      waiting.set(caller, left);
      if (left === 0) ready.push(caller);
    }
  }
  for (const user of waiting.keys()) {
    user.size = Infinity;
    user.reachesRecursion = true;
  }
}

/** Reads into `workspace.functions` the users' functions among these names, and all that they call. */
export function* loadFunctions(names: readonly string[], workspace: Workspace): Work<void> {
  const fresh: UserFunction[] = [];
  for (const name of names) {
    const user = reach(name, workspace, fresh);
    if (user) yield fuelToRead(user);
  }
  for (let at = 0; at < fresh.length; at++) {
    yield* survey(fresh[at], workspace, fresh);
    yield fuelToRead(fresh[at]);
  }
  const callers = fresh.filter((user) => user.callees.length > 0);
  if (callers.length > 0) for (const fact of INHERITED_FACTS) spreadToCallers(callers, fact);
  measure(fresh);
}

/** The first function, among these and all that they call, that uses a variable. */
export function findUserOf(variable: string, roots: readonly UserFunction[]): UserFunction | undefined {
  const seen = new Set(roots);
  for (const user of seen) {
    if (user.variables.includes(variable)) return user;
    for (const callee of user.callees) seen.add(callee);
  }
  return undefined;
}
