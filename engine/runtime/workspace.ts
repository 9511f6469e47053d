import { DISPLAY_FORMS } from '../builtins/forms';
import type { Value } from '../core/value';
import type { Vocabulary } from '../syntax/reader';
import type { Context, Definition, FunctionDefinition, VariableDefinition } from './contract';
import type { UserFunction } from './functions';
import { BUILT_IN_KINDS, builtInBinds } from './vocabulary';

type LineDefinition = VariableDefinition | FunctionDefinition;

/** The names that a line sees: its own definitions so far, then the context's, then the built-ins. */
export class Workspace implements Vocabulary {
  ans: Value | undefined;
  /** The functions that have been read. A new definition may change their meaning, so it drops them. */
  functions: Map<string, UserFunction> | undefined = undefined;
  private made: Map<string, LineDefinition> | undefined = undefined;
  private readonly stored: Context['definitions'];

  constructor(context: Context) {
    this.stored = context.definitions;
    this.ans = context.ans;
  }

  find(name: string): Definition | undefined {
    return this.made?.get(name) ?? this.stored.get(name);
  }

  define(definition: LineDefinition): void {
    (this.made ??= new Map()).set(definition.name, definition);
    this.functions = undefined;
  }

  definitionsMade(): LineDefinition[] {
    return this.made ? Array.from(this.made.values()) : [];
  }

  allNames(): string[] {
    return [...(this.made?.keys() ?? []), ...this.stored.keys(), ...BUILT_IN_KINDS.keys()];
  }

  kindOf(name: string): 'value' | 'function' | undefined {
    const definition = this.find(name);
    if (!definition) return BUILT_IN_KINDS.get(name);
    return definition.kind === 'function' ? 'function' : 'value';
  }

  binds(name: string, argumentCount: number): boolean {
    return builtInBinds(name, argumentCount) && !this.find(name);
  }

  isDisplayForm(name: string): boolean {
    return DISPLAY_FORMS.has(name);
  }

  hasAns(): boolean {
    return this.ans !== undefined;
  }
}
