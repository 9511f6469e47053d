import * as v from 'valibot';

import { withRecord, type Fields } from '@/lib/definitions/stored';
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
  /** Gives a function that puts the record back as it was, or says why it can't. */
  remove(name: string): () => string | undefined;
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

  function remove(name: string): () => string | undefined {
    const before = store.getState().records;
    const position = before.findIndex((record) => record.name === name);
    store.setState({ records: derive(before.filter((record) => record.name !== name)) });
    return () => {
      const records = [...store.getState().records];
      if (position >= 0) records.splice(position, 0, before[position]);
      const problem = nameProblem(name) ?? roomProblem({ [collection]: records });
      if (!problem) store.setState({ records: derive(records) });
      return problem;
    };
  }

  return { save, rename, remove };
}
