import { create, type StoreApi, type UseBoundStore } from 'zustand';

import {
  datasetSchema,
  DEFAULT_SETTINGS,
  functionSchema,
  historyEntrySchema,
  matrixSchema,
  quizSessionSchema,
  variableSchema,
} from '@/lib/records';
import type {
  Dataset,
  HistoryEntry,
  QuizSession,
  SavedMatrix,
  Settings,
  UserFunction,
  Variable,
} from '@/lib/records';
import { lastAnswerFormat, logFormat, recordsFormat, settingsFormat } from '@/lib/storage/formats';
import type { Format, LastAnswer, Records } from '@/lib/storage/formats';
import type { CollectionName } from '@/lib/storage/storage';

export type RecordStore<Item> = UseBoundStore<StoreApi<Records<Item>>>;

function createRecordStore<Item>(): RecordStore<Item> {
  return create<Records<Item>>(() => ({ records: [] }));
}

// The stores are made together, apart from their actions, because a save looks at the others' names and sizes.
export const useVariables = createRecordStore<Variable>();
export const useFunctions = createRecordStore<UserFunction>();
export const useDatasets = createRecordStore<Dataset>();
export const useMatrices = createRecordStore<SavedMatrix>();
export const useHistory = createRecordStore<HistoryEntry>();
export const useQuizSessions = createRecordStore<QuizSession>();
export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);
export const useLastAnswer = create<LastAnswer>(() => ({}));

/** A store, with the name and format that it is kept under. */
export interface Collection {
  readonly name: CollectionName;
  readonly store: StoreApi<object>;
  readonly format: Format<object>;
}

function collection<State extends object>(
  name: CollectionName,
  store: StoreApi<State>,
  format: Format<State>,
): Collection {
  return { name, store, format };
}

export const COLLECTIONS: readonly Collection[] = [
  collection('variables', useVariables, recordsFormat(variableSchema)),
  collection('functions', useFunctions, recordsFormat(functionSchema)),
  collection('datasets', useDatasets, recordsFormat(datasetSchema)),
  collection('matrices', useMatrices, recordsFormat(matrixSchema)),
  collection('history', useHistory, logFormat(historyEntrySchema)),
  collection('quizSessions', useQuizSessions, logFormat(quizSessionSchema)),
  collection('settings', useSettings, settingsFormat),
  collection('ans', useLastAnswer, lastAnswerFormat),
];
