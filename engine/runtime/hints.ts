import { PHYSICAL_CONSTANTS } from '../builtins/constants';
import { MAX_NAME_LENGTH } from '../core/limits';
import { findUnit } from '../numerics/units/lookup';
import { nearMatch } from '../syntax/names';
import { allNames, type Workspace } from './workspace';

/** What textbooks, spreadsheets and other calculators call our words. */
const OTHER_NAMES: ReadonlyMap<string, string> = new Map([
  ['arcsin', 'asin'],
  ['arccos', 'acos'],
  ['arctan', 'atan'],
  ['cosec', '1/sin(x)'],
  ['cot', '1/tan(x)'],
  ['sec', '1/cos(x)'],
  ['csc', '1/sin(x)'],
  ['x10', '*10'],
  ['pow', 'x^y'],
  ['lg', 'log10'],
  ['avg', 'mean'],
  ['average', 'mean'],
  ['std', 'sd'],
  ['stdev', 'sd'],
  ['var', 'variance'],
  ['length', 'len'],
  ['product', 'prod'],
  ['random', 'rand'],
  ['root', 'nroot'],
  ['factorial', 'n!'],
  ['integral', 'integrate'],
  ['derivative', 'diff'],
  ['inverse', 'inv'],
]);

/** Reads `ab` as `a*b`, and `sinx` or `sin30` as a call, where the parts are known. */
function splitInTwo(name: string, workspace: Workspace): string | undefined {
  for (let at = Math.min(name.length - 1, MAX_NAME_LENGTH); at > 0; at--) {
    const [left, right] = [name.slice(0, at), name.slice(at)];
    const kind = workspace.kindOf(left);
    if (kind && (workspace.kindOf(right) === 'value' || /^\d+$/.test(right))) {
      return kind === 'function' ? `${left}(${right})` : `${left}*${right}`;
    }
  }
  return undefined;
}

/** What an unknown name may have been meant as. */
export function hintForUnknown(name: string, workspace: Workspace): string | undefined {
  const meant =
    OTHER_NAMES.get(name) ??
    (name.length === 2 || /^pi.$/.test(name) ? splitInTwo(name, workspace) : undefined) ??
    nearMatch(name, allNames(workspace)) ??
    (PHYSICAL_CONSTANTS.has(name) ? `const.${name}` : splitInTwo(name, workspace));
  if (meant) return `Did you mean ${meant}?`;
  return name.length > 1 && findUnit(name) ? "Units need a 'to', as in 5 km to mi." : undefined;
}
