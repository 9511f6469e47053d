import { joinWithAnd } from '@/lib/phrases';

/** What the app needs of a device's storage. AsyncStorage fits. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Everything that is stored, and what a message calls it. */
export const COLLECTION_LABELS = {
  variables: 'variables',
  functions: 'functions',
  datasets: 'datasets',
  matrices: 'matrices',
  history: 'history',
  quizSessions: 'quiz sessions',
  settings: 'settings',
  ans: 'last answer',
} as const;

export type CollectionName = keyof typeof COLLECTION_LABELS;

export const COLLECTION_NAMES = Object.keys(COLLECTION_LABELS) as readonly CollectionName[];

export function storageKey(collection: CollectionName): string {
  return `calc.v1.${collection}`;
}

export function listCollections(names: readonly CollectionName[]): string {
  return joinWithAnd(names.map((name) => COLLECTION_LABELS[name]));
}
