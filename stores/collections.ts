import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { DEFAULT_SETTINGS } from '@/lib/records';
import type { Dataset, HistoryEntry, QuizSession, SavedMatrix, UserFunction, Variable } from '@/lib/records';
import type { LastAnswer, Records } from '@/lib/storage/formats';
import type { CollectionName } from '@/lib/storage/storage';
import type { StoredData } from '@/lib/storage/stored-data';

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
export const useSettings = create(() => DEFAULT_SETTINGS);
export const useLastAnswer = create<LastAnswer>(() => ({}));

const STORES: { readonly [Name in CollectionName]: StoreApi<StoredData[Name]> } = {
  variables: useVariables,
  functions: useFunctions,
  datasets: useDatasets,
  matrices: useMatrices,
  history: useHistory,
  quizSessions: useQuizSessions,
  settings: useSettings,
  ans: useLastAnswer,
};

export function storeOf<Name extends CollectionName>(name: Name): StoreApi<StoredData[Name]> {
  return STORES[name];
}
