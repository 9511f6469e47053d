import * as v from 'valibot';

import { withRecord, type Fields } from '@/lib/definitions';
import type { NamedRecord } from '@/lib/records';
import type { SharingCollection } from '@/lib/storage/size';

import type { RecordStore } from './collections';
import { nameProblem } from './names';
import { roomProblem } from './room';

/** `save` and `rename` give a message, and change nothing, when they refuse. */
interface NamedRecordActions<Item extends NamedRecord> {
  /** Replaces the record called `ownName`, which is the record's own name unless given, or adds one. */
  save(fields: Fields<Item>, ownName?: string): string | undefined;
  rename(name: string, newName: string): string | undefined;
  remove(name: string): void;
}

export function namedRecordActions<Item extends NamedRecord>(
  collection: SharingCollection,
  store: RecordStore<Item>,
  schema: v.GenericSchema<unknown, Item>,
  derive: (records: Item[]) => Item[] = (records) => records,
): NamedRecordActions<Item> {
  const find = (name: string): Item | undefined =>
    store.getState().records.find((record) => record.name === name);

  function save(fields: Fields<Item>, ownName: string = fields.name): string | undefined {
    const records = derive(withRecord(store.getState().records, fields, ownName));
    const problem =
      nameProblem(fields.name, find(ownName)?.name) ??
      roomProblem({ [collection]: records }) ??
      v.safeParse(schema, records[0]).issues?.[0].message;
    if (!problem) store.setState({ records });
    return problem;
  }

  function rename(name: string, newName: string): string | undefined {
    const record = find(name);
    return record ? save({ ...record, name: newName }, name) : `'${name}' no longer exists`;
  }

  function remove(name: string): void {
    store.setState(({ records }) => ({ records: derive(records.filter((record) => record.name !== name)) }));
  }

  return { save, rename, remove };
}
