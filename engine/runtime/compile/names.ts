import { CONSTANTS, PHYSICAL_CONSTANTS } from '../../builtins/constants';
import { Refusal } from '../../core/refusal';
import { nearMatch } from '../../syntax/names';
import type { CallNode, MemberNode, NameNode } from '../../syntax/tree';
import { hintForUnknown } from '../hints';
import { constant, failing, type Operand } from '../machine/operand';
import { findDefinition } from '../workspace';
import { findBinding, placeOf, type Compiler } from './compiler';

// No statement can change a definition while it runs, so every stored value compiles to a constant.

export function unknownName(compiler: Compiler, node: NameNode | CallNode): Operand {
  const { name, start } = node;
  const { workspace, origin } = compiler;
  const refuse = (): Refusal => {
    const hints = [origin && `${origin.user.definition.name} uses it.`, hintForUnknown(name, workspace)];
    return new Refusal('name', `Unknown name '${name}'`, {
      hint: hints.filter(Boolean).join(' ') || undefined,
    });
  };
  return failing(refuse, placeOf(compiler, { start, end: start + name.length }));
}

function refusing(compiler: Compiler, node: NameNode | MemberNode, message: string, hint?: string): Operand {
  return failing(() => new Refusal('name', message, { hint }), placeOf(compiler, node));
}

function compileBuiltInName(compiler: Compiler, node: NameNode): Operand {
  const { name } = node;
  const value = name === 'ans' ? compiler.workspace.ans : CONSTANTS.get(name);
  if (name === 'ans' && compiler.origin) return refusing(compiler, node, "A function can't use ans");
  if (value !== undefined) return constant(value);
  if (name === 'const')
    return refusing(compiler, node, "A constant's name must follow const", 'Try const.c.');
  if (name !== 'ans') return unknownName(compiler, node);
  // An `ans` that the line only implies has no width, so its operator is marked.
  return refusing(
    compiler,
    { ...node, end: Math.max(node.end, node.start + 1) },
    'There is no answer yet for ans to stand for',
  );
}

export function compileName(compiler: Compiler, node: NameNode): Operand {
  const { name } = node;
  const bound = compiler.scope && findBinding(compiler, name);
  if (bound) return bound;
  const definition = findDefinition(compiler.workspace, name);
  if (!definition) return compileBuiltInName(compiler, node);
  if ('value' in definition) return constant(definition.value);
  if (definition.kind === 'dataset' && !definition.pairedY) return constant(definition.values);
  return refusing(compiler, node, `'${name}' holds pairs, so pick one side`, `Write ${name}.x or ${name}.y.`);
}

function compilePhysicalConstant(compiler: Compiler, node: MemberNode): Operand {
  const value = PHYSICAL_CONSTANTS.get(node.name);
  if (value !== undefined) return constant(value);
  const names = Array.from(PHYSICAL_CONSTANTS.keys());
  const near = nearMatch(node.name, names);
  const hint = near ? `Did you mean const.${near}?` : `The constants are ${names.join(', ')}.`;
  return refusing(compiler, node, `Unknown name 'const.${node.name}'`, hint);
}

/** `const.c`, and `run.x` of a paired dataset. */
export function compileMemberOfName(compiler: Compiler, owner: NameNode, node: MemberNode): Operand {
  const { workspace } = compiler;
  if (!findBinding(compiler, owner.name)) {
    const definition = findDefinition(workspace, owner.name);
    if (!definition && owner.name === 'const') return compilePhysicalConstant(compiler, node);
    if (!workspace.kindOf(owner.name)) return unknownName(compiler, owner);
    if (definition?.kind === 'dataset' && definition.pairedY) {
      if (node.name === 'x') return constant(definition.values);
      if (node.name === 'y') return constant(definition.pairedY);
    }
  }
  const hint =
    'Only paired data has parts, .x and .y. A detail goes straight after its call, and * multiplies.';
  return refusing(compiler, node, `'${owner.name}' has no part '${node.name}'`, hint);
}
