import { CATEGORY_PRESETS } from '@/constants/unit-categories';
import { inspectExpression, type Outcome, type Success, type Unit, type UnitCategory } from '@/engine';
import { describeError, FieldProblem, type FieldReader } from '@/lib/tools/form';

export interface UnitChoice {
  readonly category: UnitCategory;
  readonly from: Unit;
  readonly to: Unit;
}

export interface UnitsForm extends UnitChoice {
  readonly value: string;
}

export type Side = 'from' | 'to';

export interface Conversion {
  readonly line: string;
  readonly outcome: Success;
  /** The text of the value in each unit of its category. */
  readonly inAllUnits: ReadonlyMap<Unit, string>;
}

/** Holds neither while the value is empty or half typed. */
export interface ConversionState {
  readonly conversion?: Conversion;
  readonly error?: string;
}

export function openingChoice(category: UnitCategory): UnitChoice {
  const unitOn = (side: Side): Unit =>
    category.units.find(({ id }) => id === CATEGORY_PRESETS[category.name][side])!;
  return { category, from: unitOn('from'), to: unitOn('to') };
}

export function swapped({ from, to }: UnitChoice): Partial<UnitChoice> {
  return { from: to, to: from };
}

/** Picking the other side's unit swaps the two, since nobody converts a unit to itself. */
export function picked(choice: UnitChoice, side: Side, unit: Unit): Partial<UnitChoice> {
  return unit === choice[side === 'from' ? 'to' : 'from'] ? swapped(choice) : { [side]: unit };
}

function conversionLine(amount: string, from: Unit, to: Unit): string {
  const isPlainNumber = /^-?[\d.]+$/.test(amount);
  return `${isPlainNumber ? amount : `(${amount})`} ${from.id} to ${to.id}`;
}

function isHalfTyped(value: string): boolean {
  if (/^\s*-?\.?$/.test(value)) return true;
  const inspection = inspectExpression(value);
  return !inspection.ok && inspection.error.kind === 'unfinished';
}

/** "5 m" would otherwise be 5 times a stored m. */
function typedUnit(value: string, { units }: UnitCategory): Unit | undefined {
  const rest = /^\s*[-−]?[\d.]+(?:e[-+]?\d+)?(.*)/i.exec(value)?.[1].trim();
  return units.find(({ id, symbol }) => rest === id || rest === symbol);
}

export async function convert(
  { value, category, from, to }: UnitsForm,
  read: FieldReader,
  evaluate: (line: string) => Promise<Outcome>,
): Promise<ConversionState> {
  const named = typedUnit(value, category);
  if (named) return { error: `Type only the number, with From set to ${named.name}` };
  if (isHalfTyped(value)) return {};
  const run = async (line: string): Promise<Success> => {
    const outcome = await evaluate(line);
    if (!outcome.ok) throw new FieldProblem('value', describeError(outcome.error));
    return outcome;
  };
  try {
    const amount = await read.number('value', value);
    const line = conversionLine(amount.text.trim(), from, to);
    const inAllUnits = new Map<Unit, string>();
    for (const unit of category.units) {
      inAllUnits.set(unit, (await run(conversionLine(`${amount.value}`, from, unit))).text);
    }
    return { conversion: { line, outcome: await run(line), inAllUnits } };
  } catch (problem) {
    if (problem instanceof FieldProblem) return { error: problem.message };
    throw problem;
  }
}
