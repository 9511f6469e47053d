import { Refusal } from '../../core/refusal';
import { UNIT_CATEGORIES, type Unit } from './categories';

/** One key for `m²`, `m^2` and `m2`; for `N·m` and `N*m`; for `µm` and `um`. */
function keyOf(spelling: string): string {
  return spelling
    .replace(/\^|\*\*|\s/g, '')
    .replace('²', '2')
    .replace('³', '3')
    .replace(/[·⋅×]/, '*')
    .replace('÷', '/')
    .replace(/[º˚]/, '°')
    .replace(/[µμ]/, 'u');
}

function spellingsOfName(name: string): string[] {
  if (!/^\w+$/.test(name)) return [];
  return [name, name.toLowerCase()]
    .flatMap((word) => [word, word.replace(/tre$/, 'ter')])
    .flatMap((word) => [word, `${word}s`]);
}

function indexUnits(): ReadonlyMap<string, Unit> {
  const units = UNIT_CATEGORIES.flatMap((category) => category.units);
  const index = new Map<string, Unit>();
  // Names go in first, so that a listed spelling wins: a Calorie is a kilocalorie.
  for (const unit of units) for (const word of spellingsOfName(unit.name)) index.set(word, unit);
  for (const unit of units) {
    for (const spelling of [unit.id, unit.symbol, ...unit.otherSpellings]) index.set(keyOf(spelling), unit);
  }
  return index;
}

let builtIndex: ReadonlyMap<string, Unit> | undefined;

/** Built at the first conversion, so that launching doesn't pay for it. */
function unitIndex(): ReadonlyMap<string, Unit> {
  return (builtIndex ??= indexUnits());
}

/** Case counts, since `mW` isn't `MW`. */
export function findUnit(spelling: string): Unit | undefined {
  return unitIndex().get(spelling) ?? unitIndex().get(keyOf(spelling));
}

const AMBIGUOUS: ReadonlyMap<string, string> = new Map([
  ['ton', 't, tonUS or tonUK'],
  ['tons', 't, tonUS or tonUK'],
  ['kb', 'kB, KiB or kbit'],
  ['mb', 'MB, MiB or Mbit'],
  ['gb', 'GB, GiB or Gbit'],
]);

export function unknownUnit(spelling: string): Refusal {
  const key = keyOf(spelling).toLowerCase();
  const alike = [...unitIndex()].filter(([known]) => known.toLowerCase() === key).map(([, unit]) => unit.id);
  const choices = AMBIGUOUS.get(key) ?? [...new Set(alike)].join(' or ');
  return new Refusal('name', `Unknown unit '${spelling}'`, {
    hint: choices ? `Did you mean ${choices}?` : undefined,
  });
}
