import { checkName, inspectExpression } from '@/engine';

// Formulas as people copy them from a book.

/** Drops "y =" or "f(x) =". "sin(x) = 0.5" is an equation, and stays whole to be refused. */
export function withoutLeftSide(typed: string): string {
  return typed.replace(/^\s*(?:y\d?|(\w+)\s*\(\s*x\s*\))\s*=(?!=)/, (side, name?: string) =>
    name && checkName(name) ? side : '',
  );
}

/** Drops a closing "dx", unless an operator makes it a factor. */
export function withoutDifferential(typed: string): string {
  return typed.replace(/([\w)²³π]\s+|[)²³]|\b\d+)dx\s*$/, '$1');
}

/** "t^2" with a stored t is a constant, though it was probably meant to vary. */
export function constantWarning(formula: string, variable: string): string | undefined {
  const inspection = inspectExpression(formula);
  if (!inspection.ok || inspection.names.length === 0 || inspection.names.includes(variable))
    return undefined;
  return `Only ${variable} varies, and the formula has no ${variable}: '${inspection.names[0]}' is taken from your definitions`;
}
