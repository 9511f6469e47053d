import { ROWS, type Row } from './table';

export interface Unit {
  /** How a line spells it. */
  readonly id: string;
  /** What is shown after a number. */
  readonly symbol: string;
  readonly name: string;
  /** The name of its category. */
  readonly category: string;
  /** Its size in the SI unit of its category; in bits, for data. */
  readonly factor: number;
  /** For a temperature: how many of its degrees lie between absolute zero and its own zero. */
  readonly offset?: number;
  readonly otherSpellings: readonly string[];
}

export interface UnitCategory {
  readonly name: UnitCategoryName;
  readonly units: readonly Unit[];
}

export type UnitCategoryName = keyof typeof ROWS;

function unitOf([id, name, factor, otherSpellings, more]: Row, category: string): Unit {
  return {
    id,
    symbol: id,
    name,
    category,
    factor,
    otherSpellings: otherSpellings?.match(/\S+/g) ?? [],
    ...more,
  };
}

export const UNIT_CATEGORIES: readonly UnitCategory[] = (Object.keys(ROWS) as UnitCategoryName[]).map(
  (name) => ({ name, units: ROWS[name].map((row) => unitOf(row, name)) }),
);
