import { Refusal } from '../../core/refusal';
import type { Value } from '../../core/value';
import type { CallNode } from '../../syntax/tree';
import type { UserFunction } from '../functions';
import { callStep, returnStep, type Procedure } from '../machine/frames';
import type { Step } from '../machine/machine';
import { createMemo } from '../machine/memo';
import { allAre, closure, failing, QUICK_COST, type Operand } from '../machine/operand';
import { createCompiler, placeOf, type Binding, type Compiler } from './compiler';
import { assignStep, compileAll, compileBlock, linkBlock, liveCell } from './steps';

// Calls to users' functions. A small one with no loop or recursion is inlined. Any other is a procedure, which
// is compiled when it is first called, so compiling never follows a long chain of definitions.

const FUEL_PER_COMPILED_CHARACTER = 8;

function compileBody(compiler: Compiler, user: UserFunction, params: readonly Operand[]): Operand {
  const { body, definition } = user;
  if (body instanceof Refusal) return failing(() => body, compiler.origin?.place);
  const outerScope = compiler.scope;
  let scope: Binding | undefined;
  for (let at = 0; at < params.length; at++)
    scope = { name: definition.params[at], operand: params[at], outer: scope };
  compiler.scope = scope;
  const result = compiler.compile(compiler, body);
  compiler.scope = outerScope;
  return result;
}

/** A closure that puts an argument in its parameter's cell, and then reads `body`. */
function withParameter(param: Operand, arg: Operand, body: Operand): Operand {
  const runArg = arg.run as () => Value;
  const runBody = body.run;
  const run = (): Value => {
    param.v = runArg();
    return runBody ? runBody() : body.v;
  };
  return closure(run, body.scalar, arg.cost + body.cost + 1);
}

function inline(compiler: Compiler, user: UserFunction, args: readonly Operand[], node: CallNode): Operand {
  const { origin, machine, links } = compiler;
  // A constant or a cell serves as the parameter itself.
  const params = args.map((arg) => (arg.run ? liveCell(compiler, arg.scalar) : arg));
  const firstLink = links.length;
  compiler.inlineRoom -= user.size;
  compiler.origin = { user, place: placeOf(compiler, node) };
  let result = compileBody(compiler, user, params);
  compiler.origin = origin;

  const isQuick = links.length === firstLink;
  for (let at = args.length - 1; at >= 0; at--) {
    const [param, arg] = [params[at], args[at]];
    if (param === arg) continue;
    if (isQuick) result = withParameter(param, arg, result);
    else links.splice(firstLink, 0, (next) => assignStep(machine, param, arg, next));
  }
  return result;
}

/** A procedure whose first step, the first time, compiles the rest. */
function createProcedure(
  { machine, workspace, compile }: Compiler,
  user: UserFunction,
  args: readonly Operand[],
): Procedure {
  const compiler = createCompiler(machine, workspace, compile);
  compiler.origin = { user, place: undefined };
  compiler.repeats = true;
  const params = args.map((arg) => liveCell(compiler, arg.scalar));
  const compileSteps: Step = () => {
    machine.spend(user.definition.body.length * FUEL_PER_COMPILED_CHARACTER + QUICK_COST);
    const body = compileBlock(compiler, () => compileBody(compiler, user, params));
    return (procedure.firstStep = linkBlock(body, (result) => returnStep(machine, result)));
  };
  const procedure: Procedure = {
    params,
    firstStep: compileSteps,
    memo: user.reachesRand ? undefined : createMemo(),
  };
  return procedure;
}

/** A function is compiled once for each pattern of arguments, so that numbers never pay for lists. */
function procedureFor(caller: Compiler, user: UserFunction, args: readonly Operand[]): Procedure {
  const pattern = args.map((arg) => (arg.scalar ? 'number' : 'any')).join();
  const procedure = user.procedures.get(pattern) ?? createProcedure(caller, user, args);
  user.procedures.set(pattern, procedure);
  return procedure;
}

function call(compiler: Compiler, user: UserFunction, args: readonly Operand[], node: CallNode): Operand {
  const place = placeOf(compiler, node);
  // Nothing calls the line back, and only a recursion can come back to a function.
  const live = compiler.origin && user.reachesRecursion ? compiler.live : undefined;
  const target = liveCell(compiler, !user.reachesLists && allAre(args, 'scalar'));
  const procedure = procedureFor(compiler, user, args);
  if (user.reachesAngles && !allAre(args, 'constant')) compiler.angularCalls++;
  compiler.links.push((next) =>
    callStep(compiler.machine, procedure, args, { live, target, next, place, spare: null }),
  );
  return target;
}

export function compileUserCall(compiler: Compiler, user: UserFunction, node: CallNode): Operand {
  const args = compileAll(compiler, node.operands);
  compiler.called.push(user);
  const fits = user.size <= QUICK_COST && user.size <= compiler.inlineRoom;
  return (fits ? inline : call)(compiler, user, args, node);
}
