import { DISPLAY_FORMS } from '../builtins/forms';
import type { Value } from '../core/value';
import type { Vocabulary } from '../syntax/reader';
import type { Context, Definition, FunctionDefinition, VariableDefinition } from './contract';
import type { UserFunction } from './functions';
import { BUILT_IN_KINDS, builtInBinds } from './vocabulary';

type LineDefinition = VariableDefinition | FunctionDefinition;

/** The names that a line sees: its own definitions so far, then the context's, then the built-ins. */
export interface Workspace extends Vocabulary {
  ans: Value | undefined;
  made: Map<string, LineDefinition> | null;
  readonly stored: Context['definitions'];
  /** The functions that have been read. A new definition may change their meaning, so it drops them. */
  functions: Map<string, UserFunction> | null;
}

export function findDefinition({ made, stored }: Workspace, name: string): Definition | undefined {
  return (made && made.get(name)) || stored.get(name);
}

export function define(workspace: Workspace, definition: LineDefinition): void {
  (workspace.made ??= new Map()).set(definition.name, definition);
  workspace.functions = null;
}

export function allNames({ made, stored }: Workspace): string[] {
  return [...(made?.keys() ?? []), ...stored.keys(), ...BUILT_IN_KINDS.keys()];
}

function kindOf(this: Workspace, name: string): 'value' | 'function' | undefined {
  const definition = findDefinition(this, name);
  if (!definition) return BUILT_IN_KINDS.get(name);
  return definition.kind === 'function' ? 'function' : 'value';
}

function binds(this: Workspace, name: string, argumentCount: number): boolean {
  return builtInBinds(name, argumentCount) && !findDefinition(this, name);
}

export function createWorkspace({ definitions, ans }: Context): Workspace {
  return {
    made: null,
    functions: null,
    stored: definitions,
    ans,
    displayForms: DISPLAY_FORMS,
    kindOf,
    binds,
  };
}
