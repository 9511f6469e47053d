import * as v from 'valibot';

import { MAX_LIST_LENGTH, MAX_MATRIX_SIDE, MAX_NAME_LENGTH } from '@/engine';

import { readValueText } from './storage/value-text';

export const HISTORY_KINDS = [
  'expr',
  'solve',
  'integrate',
  'series',
  'stats',
  'matrix',
  'fit',
  'units',
] as const;
export const TEXT_SCALE_RANGE = { min: 90, max: 160 } as const;
export const DIGITS_RANGE = { min: 4, max: 15 } as const;

function wholeNumber(min: number, max: number = Number.MAX_SAFE_INTEGER): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const id = v.string();
const name = v.pipe(v.string(), v.regex(/^[A-Za-z_]\w*$/), v.maxLength(MAX_NAME_LENGTH));
const angleUnit = v.picklist(['rad', 'deg']);
export const timestampSchema = v.custom<string>(
  (input) => typeof input === 'string' && input[10] === 'T' && !Number.isNaN(Date.parse(input)),
);
const valueText = v.custom<string>(
  (input) => typeof input === 'string' && readValueText(input) !== undefined,
);

// One check over the whole list, since a schema for each of 100,000 items would hold up the launch.
const numbers = v.pipe(
  v.custom<readonly number[]>(
    (input) => Array.isArray(input) && input.every(Number.isFinite),
    'Only real, finite numbers can be saved',
  ),
  v.minLength(1, 'There are no values to save'),
  v.maxLength(MAX_LIST_LENGTH, 'A dataset holds at most 100,000 values'),
);

export const variableSchema = v.object({
  id,
  name,
  valueText,
  valueKind: v.picklist(['number', 'matrix', 'list']),
  updatedAt: timestampSchema,
});

export const functionSchema = v.object({
  id,
  name,
  params: v.pipe(v.array(name), v.readonly()),
  body: v.string(),
  isRecursive: v.boolean(),
  source: v.picklist(['user', 'fit']),
  updatedAt: timestampSchema,
});

export const historyEntrySchema = v.object({
  id,
  input: v.string(),
  resultText: v.string(),
  kind: v.picklist(HISTORY_KINDS),
  pinned: v.boolean(),
  createdAt: timestampSchema,
  angleUnit: v.optional(angleUnit),
  /** The line reached a word that follows the angle unit. */
  usesAngles: v.optional(v.boolean()),
  /** The input was too long to keep whole, so it can't be run again. */
  inputCut: v.optional(v.boolean()),
});

export const datasetSchema = v.pipe(
  v.object({ id, name, values: numbers, pairedY: v.optional(numbers), updatedAt: timestampSchema }),
  v.check(({ values, pairedY }) => !pairedY || pairedY.length === values.length, 'Each x needs one y'),
);

export const matrixSchema = v.pipe(
  v.object({
    id,
    name,
    rows: wholeNumber(1, MAX_MATRIX_SIDE),
    cols: wholeNumber(1, MAX_MATRIX_SIDE),
    cells: numbers,
    updatedAt: timestampSchema,
  }),
  v.check(({ rows, cols, cells }) => cells.length === rows * cols, 'Every cell needs a value'),
);

export const quizSessionSchema = v.pipe(
  v.object({
    id,
    ops: v.pipe(v.array(v.string()), v.readonly()),
    difficulty: wholeNumber(1, 3),
    total: wholeNumber(1),
    correct: wholeNumber(0),
    durationMs: wholeNumber(0),
    createdAt: timestampSchema,
  }),
  v.check(({ correct, total }) => correct <= total),
);

export const settingsSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark', 'high-contrast']),
  buttonSize: v.picklist(['S', 'M', 'L']),
  textScale: wholeNumber(TEXT_SCALE_RANGE.min, TEXT_SCALE_RANGE.max),
  angleUnit,
  digits: wholeNumber(DIGITS_RANGE.min, DIGITS_RANGE.max),
  notation: v.picklist(['auto', 'sci', 'fixed']),
  macrosEnabled: v.literal(false),
  haptics: v.boolean(),
});

export const lastAnswerSchema = v.object({ valueText: v.optional(valueText) });

export type Variable = Readonly<v.InferOutput<typeof variableSchema>>;
export type UserFunction = Readonly<v.InferOutput<typeof functionSchema>>;
export type HistoryEntry = Readonly<v.InferOutput<typeof historyEntrySchema>>;
export type HistoryKind = HistoryEntry['kind'];
export type Dataset = Readonly<v.InferOutput<typeof datasetSchema>>;
export type SavedMatrix = Readonly<v.InferOutput<typeof matrixSchema>>;
export type QuizSession = Readonly<v.InferOutput<typeof quizSessionSchema>>;
export type Settings = Readonly<v.InferOutput<typeof settingsSchema>>;

/** The records that a line can use by name. They share one name space. */
export type NamedRecord = Variable | UserFunction | Dataset | SavedMatrix;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  buttonSize: 'M',
  textScale: 100,
  angleUnit: 'rad',
  digits: 10,
  notation: 'auto',
  macrosEnabled: false,
  haptics: true,
};

export function newId(): string {
  return Date.now().toString(36) + Math.random().toString(36).slice(2, 10);
}
