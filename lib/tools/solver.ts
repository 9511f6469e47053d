import { checkName, inspectEquation, type Context } from '@/engine';
import { clamp } from '@/lib/plot/canvas';
import type { Range } from '@/lib/plot/layers';
import { withMargin } from '@/lib/plot/ranges';
import { FieldProblem, type FieldReader, type NumberEntry, type ToolRequest } from '@/lib/tools/form';

export interface SolverForm {
  readonly equation: string;
  readonly variable: string;
  /** The user typed the variable, so the equation doesn't suggest one. */
  readonly variableChosen: boolean;
  readonly guess: string;
  readonly lower: string;
  readonly upper: string;
}

export interface SolverRequest extends ToolRequest {
  /** Left side minus right side. */
  readonly expression: string;
  readonly variable: string;
  readonly guess: number;
  readonly bracket?: Range;
}

export const BLANK_SOLVER_FORM: SolverForm = {
  equation: '',
  variable: 'x',
  variableChosen: false,
  guess: '1',
  lower: '',
  upper: '',
};

/** Built-in constants that are everyday unknowns too: a current or an interest rate, an eccentricity. */
const BORROWED_NAMES = ['i', 'e'];

function namesIn(equation: string): readonly string[] | undefined {
  const inspection = inspectEquation(equation);
  if (!inspection.ok) return undefined;
  const words = inspection.closedText.replace(/\b[\d.]+(e[-+−]?\d+)?/gi, ' ').split(/\W/);
  return [...inspection.names, ...BORROWED_NAMES.filter((name) => words.includes(name))];
}

/** The form's changes for a new equation, whose first name without a definition is likely its variable. */
export function withEquation(
  form: SolverForm,
  equation: string,
  { definitions }: Context,
): Partial<SolverForm> {
  const names = namesIn(equation) ?? [];
  const dropped = !equation.includes(form.variable) && form.equation.includes(form.variable);
  if (form.variableChosen && form.variable !== '' && !dropped) return { equation };
  const unknowns = names.filter((name) => !definitions.has(name) && !BORROWED_NAMES.includes(name));
  const values = names.filter((name) => name === 'i' || definitions.get(name)?.kind === 'variable');
  const likely = unknowns.length > 0 ? unknowns : values;
  return {
    equation,
    variable: likely.includes('x') ? 'x' : (likely[0] ?? form.variable),
    variableChosen: false,
  };
}

/** The first `=` outside all brackets but those around the whole equation parts its two sides. */
function differenceOfSides(equation: string): string {
  let depth = 0;
  for (let at = 0; at < equation.length; at++) {
    if ('(['.includes(equation[at])) depth++;
    if (')]'.includes(equation[at])) depth--;
    if (equation[at] === '=' && depth === 0) {
      return `(${equation.slice(0, at)}) - (${equation.slice(at).replace(/^=+/, '')})`;
    }
  }
  const inner = equation.slice(1, -1);
  return equation.startsWith('(') && inspectEquation(inner).ok && equation.endsWith(')')
    ? differenceOfSides(inner)
    : equation;
}

async function readBracket({ lower, upper }: SolverForm, read: FieldReader): Promise<NumberEntry[]> {
  const [noLower, noUpper] = [lower, upper].map((end) => end.trim() === '');
  if (noLower && noUpper) return [];
  if (noLower || noUpper) throw new FieldProblem(noLower ? 'lower' : 'upper', 'Enter both ends, or neither');
  const from = await read.number('lower', lower, { infinite: true });
  const to = await read.number('upper', upper, { infinite: true });
  if (from.value === to.value) throw new FieldProblem('upper', 'Must differ from the other end');
  return from.value < to.value ? [from, to] : [to, from];
}

export async function prepareSolver(form: SolverForm, read: FieldReader): Promise<SolverRequest> {
  const variable = form.variable.trim();
  const nameProblem = BORROWED_NAMES.includes(variable) ? undefined : checkName(variable);
  if (nameProblem) throw new FieldProblem('variable', nameProblem);
  const equation = read.formula('equation', form.equation, { bound: [variable], equation: true });
  if (!namesIn(equation)?.includes(variable)) {
    throw new FieldProblem('equation', `The equation doesn't contain ${variable}`);
  }

  const guess = await read.number('guess', form.guess);
  const ends = await readBracket(form, read);
  const bracket = ends.length > 0 ? { min: ends[0].value, max: ends[1].value } : undefined;
  if (bracket && (guess.value < bracket.min || guess.value > bracket.max)) {
    throw new FieldProblem('guess', 'Must lie inside the bracket');
  }
  const args = [equation, variable, ...[guess, ...ends].map(({ text }) => text)];
  return {
    line: `solve(${args.join(', ')})`,
    expression: differenceOfSides(equation),
    variable,
    guess: guess.value,
    bracket,
  };
}

/** What to plot: the bracket, or else the surroundings of the root or, without one, of the guess. */
export function solverRange({ guess, bracket }: SolverRequest, root?: number): Range {
  const width = bracket ? bracket.max - bracket.min : Infinity;
  if (bracket && width < (root ? 100 * Math.abs(root) : Infinity)) return withMargin(bracket);
  const centre = root ?? guess;
  const size = Math.abs(centre);
  const reach = root ? clamp(3 * Math.abs(root - guess), size / 20, size) : 4 * (Math.abs(guess) || 1);
  return { min: centre - reach, max: centre + reach };
}
