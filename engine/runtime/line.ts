import type { Value } from '../core/value';
import type { Reader } from '../syntax/reader';
import { closedText, parseStatement } from '../syntax/statement';
import type { Statement } from '../syntax/tree';
import { createCompiler } from './compile/compiler';
import { compileExpression, compileResult } from './compile/expression';
import { linkSteps } from './compile/steps';
import type { EvaluateOptions, Success } from './contract';
import { checkBody, checkHeading } from './definitions';
import { FUEL_PER_CHARACTER, loadFunctions } from './functions';
import { awaitWork, createMachine, type Machine, type Step } from './machine/machine';
import { read } from './machine/operand';
import { unitOf, writeResult } from './result-text';
import { define, findDefinition, type Workspace } from './workspace';

// A line's own stages are steps too, so the driver can pause between any two of them:
// read a statement → load the functions it calls → compile → run → store → the next statement, or the text.

export interface Line {
  readonly reader: Reader;
  readonly workspace: Workspace;
  readonly machine: Machine;
  readonly options: EvaluateOptions;
  /** The value of the latest statement that defines nothing. */
  ans: Value | undefined;
  /** Set by the last step. */
  outcome: Success | undefined;
}

export function createLine(reader: Reader, workspace: Workspace, options: EvaluateOptions): Line {
  return {
    reader,
    workspace,
    machine: createMachine(options.angleUnit),
    options,
    ans: undefined,
    outcome: undefined,
  };
}

function succeed(line: Line, write: () => string, value?: Value, unit?: string): undefined {
  let text: string | undefined;
  const { machine, reader } = line;
  const { made } = line.workspace;
  line.outcome = {
    ok: true,
    value,
    // Plots and grids show the value itself, so the text is only written when it is read.
    get text(): string {
      return (text ??= write());
    },
    unit,
    details: machine.details,
    warnings: reader.warnings.length > 0 ? reader.warnings.concat(machine.warnings) : machine.warnings,
    definitions: made ? Array.from(made.values()) : [],
    ans: line.ans,
  };
}

function storeValue(line: Line, { heading, body, isLast }: Statement, value: Value): Step | undefined {
  if (heading) define(line.workspace, { kind: 'variable', name: heading.name, value });
  else line.ans = line.workspace.ans = value;
  if (!isLast) return () => runStatement(line);
  const text = writeResult(value, body, line.options);
  if (typeof text === 'function') return succeed(line, text, value, unitOf(body));
  return awaitWork(line.machine, text, body, (longText) =>
    succeed(line, () => longText, value, unitOf(body)),
  );
}

function compileStatement(line: Line, statement: Statement): Step {
  const { machine } = line;
  const compiler = createCompiler(machine, line.workspace, compileExpression);
  const result = (statement.isLast ? compileResult : compileExpression)(compiler, statement.body);
  return linkSteps(compiler.links, () => {
    machine.fuel -= result.cost;
    return storeValue(line, statement, read(result));
  });
}

function callsUserFunction({ reader, workspace }: Line): boolean {
  const names = reader.takenForFunctions;
  for (let at = 0; at < names.length; at++) if (findDefinition(workspace, names[at])) return true;
  return false;
}

function prepareStatement(line: Line, statement: Statement): Step {
  const { reader, workspace, machine } = line;
  const compile = (): Step => compileStatement(line, statement);
  if (!callsUserFunction(line)) return compile;
  return awaitWork(machine, loadFunctions(reader.takenForFunctions, workspace), undefined, () => compile);
}

function storeFunction(
  line: Line,
  name: string,
  params: readonly string[],
  { body, isLast }: Statement,
): Step | undefined {
  checkBody(body, params, line.workspace);
  const text = closedText(line.reader, body);
  define(line.workspace, { kind: 'function', name, params, body: text });
  return isLast ? succeed(line, () => `${name}(${params.join(', ')}) = ${text}`) : () => runStatement(line);
}

/** The first step of the line's next statement. */
export function runStatement(line: Line): Step | undefined {
  const { reader } = line;
  const { start } = reader;
  const statement = parseStatement(reader);
  const { heading } = statement;
  line.machine.fuel -= (reader.start - start) * FUEL_PER_CHARACTER;
  if (heading) checkHeading(heading, line.workspace);
  if (heading?.params) return storeFunction(line, heading.name, heading.params, statement);
  return prepareStatement(line, statement);
}
