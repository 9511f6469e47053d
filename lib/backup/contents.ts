import { format } from 'date-fns/format';
import * as v from 'valibot';

import { markRecursion } from '../definitions/dependents';
import { countOf, formatMoment, joinWithAnd } from '../phrases';
import { timestampSchema } from '../records';
import {
  collectionBytes,
  MAX_COLLECTION_BYTES,
  MAX_SHARED_BYTES,
  SHARING_COLLECTIONS,
} from '../storage/size';
import { COLLECTION_LABELS, COLLECTION_NAMES } from '../storage/storage';
import { formatOf, type StoredData } from '../storage/stored-data';

const APP = 'Mantissa';
const VERSION = 1;
const NOT_A_BACKUP = "This file isn't a Mantissa backup.";

/** Several times what the app can hold, since an editor may have indented the file. */
const MAX_FILE_BYTES = 30_000_000;

const identitySchema = v.object({ app: v.literal(APP), version: v.unknown() });
const fileSchema = v.object({
  version: v.literal(VERSION),
  createdAt: timestampSchema,
  collections: v.record(v.string(), v.unknown()),
});

export interface Backup {
  readonly createdAt: string;
  readonly data: StoredData;
}

/** A browser's File and expo-file-system's both fit. */
export interface PickedFile {
  readonly size: number;
  text(): Promise<string>;
}

export function backupFileName(createdAt: string): string {
  return `mantissa-backup-${format(createdAt, 'yyyy-MM-dd-HHmm')}.json`;
}

/** `damaged` is text that was kept aside. It rides along so that it can be repaired off the device. */
export function writeBackup({ createdAt, data }: Backup, damaged: object): string {
  const collections = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, formatOf(name).toJson(data[name])]),
  );
  return JSON.stringify({ app: APP, version: VERSION, createdAt, collections, damaged });
}

function repeatedName({ variables, functions, datasets, matrices }: StoredData): string | undefined {
  const seen = new Set<string>();
  for (const { name } of [
    ...variables.records,
    ...functions.records,
    ...datasets.records,
    ...matrices.records,
  ]) {
    if (seen.has(name)) return name;
    seen.add(name);
  }
  return undefined;
}

function fits(data: StoredData): boolean {
  const sizes = SHARING_COLLECTIONS.map((name) => collectionBytes(data[name].records));
  return (
    Math.max(collectionBytes(data.history.records), ...sizes) <= MAX_COLLECTION_BYTES &&
    sizes.reduce((total, size) => total + size) <= MAX_SHARED_BYTES
  );
}

/** What is wrong with collections that are each valid alone. */
export function restoreProblem(data: StoredData): string | undefined {
  const repeated = repeatedName(data);
  if (repeated) return `This backup defines '${repeated}' twice.`;
  return fits(data) ? undefined : 'This backup holds more than Mantissa can store.';
}

function readCollections(collections: Record<string, unknown>): StoredData | string {
  const states = [];
  for (const name of COLLECTION_NAMES) {
    if (!(name in collections)) return `This backup is incomplete: it has no '${name}' section.`;
    const { state, fault } = formatOf(name).read(collections[name]);
    if (fault) return `This backup is damaged: in ${COLLECTION_LABELS[name]}, ${fault}.`;
    states.push([name, state]);
  }
  const data: StoredData = Object.fromEntries(states);
  const problem = restoreProblem(data);
  if (problem) return problem;
  return { ...data, functions: { records: markRecursion(data.functions.records) } };
}

function readEnvelope(json: unknown): Backup | string {
  if (!v.is(identitySchema, json)) return NOT_A_BACKUP;
  if (Number(json.version) > VERSION)
    return 'This backup is from a newer Mantissa. Update the app, then restore it.';
  const envelope = v.safeParse(fileSchema, json);
  if (!envelope.success)
    return `This backup is damaged: it has no valid '${v.getDotPath(envelope.issues[0])}'.`;
  const data = readCollections(envelope.output.collections);
  return typeof data === 'string' ? data : { createdAt: envelope.output.createdAt, data };
}

/** Checks the whole file. Gives a message in place of the backup if any part of it is bad. */
export async function readBackup(file: PickedFile): Promise<Backup | string> {
  if (file.size > MAX_FILE_BYTES) return 'This file is too large to be a Mantissa backup.';
  // Trimming also drops a byte order mark.
  const text = (await file.text()).trim();
  if (text === '') return 'This file is empty.';
  if (!text.startsWith('{')) return NOT_A_BACKUP;
  try {
    return readEnvelope(JSON.parse(text));
  } catch (error) {
    return `This file is cut short or damaged (${(error as Error).message}).`;
  }
}

/** "2 variables, 1 function and 40 history entries"; empty when there are no records. */
function describeRecords(data: StoredData): string {
  const counts: Parameters<typeof countOf>[] = [
    [data.variables.records.length, 'variable'],
    [data.functions.records.length, 'function'],
    [data.datasets.records.length, 'dataset'],
    [data.matrices.records.length, 'matrix', 'matrices'],
    [data.history.records.length, 'history entry', 'history entries'],
    [data.quizSessions.records.length, 'quiz session'],
  ];
  return joinWithAnd(counts.filter(([count]) => count > 0).map((count) => countOf(...count)));
}

/** What a backup holds, and what restoring it would replace. */
export function describeRestore({ createdAt, data }: Backup, present: StoredData): string {
  const held = describeRecords(data);
  const lost = describeRecords(present);
  return [
    `It was made on ${formatMoment(createdAt)} and holds ${held ? `${held}, with settings` : 'only settings'}.`,
    lost ? `It replaces everything that is here now: ${lost}.` : 'It replaces your settings.',
  ].join('\n\n');
}
