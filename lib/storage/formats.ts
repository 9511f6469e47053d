import * as v from 'valibot';

import { isList, valueFromText, valueToText, type Value } from '@/engine';
import { DEFAULT_SETTINGS, lastAnswerSchema, settingsSchema, type Settings } from '@/lib/records';

import { recordJson } from './size';

export interface Reading<State> {
  /** Everything that was valid. */
  readonly state: State;
  /** The first thing that wasn't: "record 3 has no valid name". */
  readonly fault?: string;
}

/** How a store's state is kept as JSON. */
export interface Format<State> {
  read(data: unknown): Reading<State>;
  toJson(state: State): object;
  /** Applies the changes that led from `before` to `after` on top of `onto`. */
  merge(before: State, after: State, onto: State): State;
}

export interface Records<Item> {
  readonly records: readonly Item[];
}

interface StoredRecord {
  readonly id: string;
  readonly name?: string;
}

function readRecords<Item extends StoredRecord>(
  schema: v.GenericSchema<unknown, Item>,
  data: unknown,
): Reading<Records<Item>> {
  if (!Array.isArray(data)) return { state: { records: [] }, fault: 'there is no list of records' };
  const records: Item[] = [];
  const ids = new Set<string>();
  const names = new Set<string | undefined>();
  let fault: string | undefined;
  for (let i = 0; i < data.length; i++) {
    const result = v.safeParse(schema, data[i]);
    if (!result.success) {
      const field = result.issues[0].path?.[0].key;
      fault ??= `record ${i + 1} ${field ? `has no valid '${field}'` : "isn't valid"}`;
    } else if (ids.has(result.output.id) || names.has(result.output.name)) {
      fault ??= `record ${i + 1} repeats an earlier id or name`;
    } else {
      // The record as stored, so that a field added by a later release is written back too.
      records.push(data[i]);
      ids.add(result.output.id);
      if (result.output.name) names.add(result.output.name);
    }
  }
  return { state: { records }, fault };
}

function recordsNotIn<Item extends StoredRecord>({ records }: Records<Item>, other: Records<Item>): Item[] {
  const known = new Set(other.records.map(recordJson));
  return records.filter((record) => !known.has(recordJson(record)));
}

function mergeRecords<Item extends StoredRecord>(
  before: Records<Item>,
  after: Records<Item>,
  onto: Records<Item>,
): Records<Item> {
  const written = recordsNotIn(after, before);
  const ids = new Set([...written, ...recordsNotIn(before, after)].map((record) => record.id));
  const names = new Set(written.map((record) => record.name).filter(Boolean));
  const untouched = onto.records.filter((record) => !ids.has(record.id) && !names.has(record.name));
  const merged = { records: [...written, ...untouched] };
  // The same records in another order aren't worth a write.
  const isSame = merged.records.length === after.records.length && recordsNotIn(merged, after).length === 0;
  return isSame ? after : merged;
}

export function recordsFormat<Item extends StoredRecord>(
  schema: v.GenericSchema<unknown, Item>,
): Format<Records<Item>> {
  return {
    read: (data) => readRecords(schema, data),
    toJson: (state) => state.records,
    merge: mergeRecords,
  };
}

export function newestFirst<Item extends { readonly createdAt: string }>(
  state: Records<Item>,
): Records<Item> {
  const timed = state.records.map((record) => ({ record, time: Date.parse(record.createdAt) }));
  if (timed.every((item, i) => i === 0 || item.time <= timed[i - 1].time)) return state;
  return { records: timed.sort((a, b) => b.time - a.time).map((item) => item.record) };
}

/** Records that are kept newest first. */
export function logFormat<Item extends StoredRecord & { readonly createdAt: string }>(
  schema: v.GenericSchema<unknown, Item>,
): Format<Records<Item>> {
  return {
    ...recordsFormat(schema),
    read: (data) => {
      const { state, fault } = readRecords(schema, data);
      return { state: newestFirst(state), fault };
    },
    merge: (before, after, onto) => newestFirst(mergeRecords(before, after, onto)),
  };
}

const SETTING_NAMES = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];

function withSettings(settings: Settings, source: Partial<Settings>, names: (keyof Settings)[]): Settings {
  return { ...settings, ...Object.fromEntries(names.map((name) => [name, source[name]])) };
}

export const settingsFormat: Format<Settings> = {
  read: (data) => {
    if (typeof data !== 'object' || data === null || Array.isArray(data)) {
      return { state: DEFAULT_SETTINGS, fault: 'there is no record' };
    }
    const stored: Partial<Settings> = data;
    const present = SETTING_NAMES.filter((name) => name in stored);
    const valid = present.filter((name) => v.is(settingsSchema.entries[name], stored[name]));
    const invalid = present.find((name) => !valid.includes(name));
    return {
      state: withSettings(DEFAULT_SETTINGS, stored, valid),
      fault: invalid && `'${invalid}' isn't valid`,
    };
  },
  toJson: (state) => state,
  merge: (before, after, onto) => {
    const changed = SETTING_NAMES.filter((name) => after[name] !== before[name]);
    return withSettings(onto, after, changed);
  },
};

export interface LastAnswer {
  readonly value?: Value;
}

/** A longer list is `ans` only until the app closes, so a passing result never takes the room of saved work. */
const MAX_STORED_ANSWER_LENGTH = 5_000;

export const lastAnswerFormat: Format<LastAnswer> = {
  read: (data) => {
    if (!v.is(lastAnswerSchema, data)) return { state: {}, fault: "the value isn't valid" };
    return { state: data.valueText === undefined ? {} : { value: valueFromText(data.valueText) } };
  },
  toJson: ({ value }) => {
    const kept = value !== undefined && !(isList(value) && value.length > MAX_STORED_ANSWER_LENGTH);
    return kept ? { valueText: valueToText(value) } : {};
  },
  merge: (_before, after) => after,
};
