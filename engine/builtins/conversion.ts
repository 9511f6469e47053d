import { Refusal } from '../core/refusal';
import type { Environment } from '../core/settings';
import { complex, imaginaryPart, realPart, type Scalar, type Value } from '../core/value';
import { checked } from '../core/warnings';
import { cleanSum } from '../numerics/real/clean-sum';
import { tidy } from '../numerics/real/decimal';
import type { Unit } from '../numerics/units/categories';
import { realArgument } from './arguments';
import { add, addReals } from './arithmetic/sum';
import { mapBinary, mapUnary, type UnaryRule } from './mapping';

interface Quantity {
  /** With its sign: negative for a term that is taken away. */
  readonly value: Value;
  readonly unit: Unit;
}

const RANKINES_PER_KELVIN = 1.8;

function byFactor(from: Unit, to: Unit): UnaryRule {
  const ratio = tidy(from.factor / to.factor);
  return (z, env) => checked(complex(tidy(realPart(z) * ratio), tidy(imaginaryPart(z) * ratio)), env, z);
}

/** In Rankine degrees every scale's size and zero is a short decimal, so this is the textbook's formula. */
function byFormula(from: Unit, to: Unit): UnaryRule {
  const fromOffset = from.offset ?? 0;
  const fromSize = tidy(from.factor * RANKINES_PER_KELVIN);
  const toSize = tidy(to.factor * RANKINES_PER_KELVIN);
  const shift = cleanSum(tidy(fromOffset * fromSize), -tidy((to.offset ?? 0) * toSize));
  return (z, env): Scalar => {
    const reading = realArgument(z, 'A temperature');
    if (cleanSum(reading, fromOffset) < 0) env.warn(`Below absolute zero (${0 - fromOffset} ${from.symbol})`);
    return checked(tidy(cleanSum(tidy(reading * fromSize), shift) / toSize), env, reading);
  };
}

function checkCategory(from: Unit, to: Unit): void {
  if (from.category === to.category) return;
  const describe = (unit: Unit): string => `${unit.category.toLowerCase()} (${unit.symbol})`;
  const alike = [from, to].every((unit) => unit.category === 'Energy' || unit.category === 'Torque');
  throw new Refusal('usage', `Can't convert ${describe(from)} to ${describe(to)}`, {
    hint: alike ? 'Torque is in N·m or lbf·ft, and energy in J or ft·lbf.' : undefined,
  });
}

/** The total of one or more quantities, as a plain number of the target unit. */
export function convertTerms(terms: readonly Quantity[], target: Unit, env: Environment): Value {
  terms.forEach((term) => checkCategory(term.unit, target));
  const isTemperature = target.offset !== undefined;
  if (isTemperature && terms.length > 1) {
    throw new Refusal('usage', "A temperature takes one term, because readings on a scale don't add", {
      hint: 'Put the sum in brackets: (20 + 5) °C to °F.',
    });
  }
  const ruleFor = isTemperature ? byFormula : byFactor;
  return terms
    .map((term) => mapUnary(term.value, ruleFor(term.unit, target), env))
    .reduce((total, next) => mapBinary(total, next, addReals, add, env));
}
