import type { Context, DatasetDefinition } from '@/engine';

type Columns = Pick<DatasetDefinition, 'values' | 'pairedY'>;

export interface DataInLine {
  /** What stands for the values in the line: `[1, 2, 3]`, `lab1` or `run.x`. */
  readonly x: string;
  /** The same for the paired y; empty where there is none. */
  readonly y: string;
  /** The dataset that the line names, if it isn't saved yet. */
  readonly definitions: readonly DatasetDefinition[];
}

/** For all of one line's data together. History keeps 2,000 characters of a line, and it must run again. */
const INLINE_LENGTH = 1_500;

function isSameList(a?: readonly number[], b?: readonly number[]): boolean {
  if (!a || !b || a.length !== b.length) return a === b;
  for (let at = 0; at < a.length; at++) if (a[at] !== b[at]) return false;
  return true;
}

function savedName({ values, pairedY }: Columns, context: Context): string | undefined {
  return [...context.definitions.values()].find(
    (saved) =>
      saved.kind === 'dataset' && isSameList(saved.values, values) && isSameList(saved.pairedY, pairedY),
  )?.name;
}

/** The first of `data1`, `data2`… that is free. */
export function freeName(stem: string, isTaken: (name: string) => boolean): string {
  let number = 1;
  while (isTaken(stem + number)) number++;
  return stem + number;
}

/** Gives the function that puts data into one line: short data as lists, and long data by name. */
export function createDataPlacer(context: Context): (data: Columns) => DataInLine {
  const given = new Set<string>();
  let room = INLINE_LENGTH;

  return ({ values, pairedY }) => {
    if (values.length < room) {
      const [x, y] = [values, pairedY].map((list) => (list ? `[${list.join(', ')}]` : ''));
      if (x.length + y.length <= room) {
        room -= x.length + y.length;
        return { x, y, definitions: [] };
      }
    }
    const saved = savedName({ values, pairedY }, context);
    const name = saved ?? freeName('data', (other) => given.has(other) || context.definitions.has(other));
    given.add(name);
    return {
      x: pairedY ? `${name}.x` : name,
      y: pairedY ? `${name}.y` : '',
      definitions: saved ? [] : [{ kind: 'dataset', name, values, pairedY }],
    };
  };
}
