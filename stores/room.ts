import { collectionBytes, formatMegabytes, MAX_COLLECTION_BYTES, MAX_SHARED_BYTES } from '@/lib/storage/size';
import { COLLECTION_LABELS } from '@/lib/storage/storage';

import { useDatasets, useFunctions, useMatrices, useQuizSessions, useVariables } from './collections';

const SHARING_STORES = {
  variables: useVariables,
  functions: useFunctions,
  datasets: useDatasets,
  matrices: useMatrices,
  quizSessions: useQuizSessions,
};

export type SharingCollection = keyof typeof SHARING_STORES;

/** Why storage can't hold these collections' new records, if it can't. */
export function roomProblem(
  planned: Partial<Record<SharingCollection, readonly object[]>>,
): string | undefined {
  let total = 0;
  for (const name of Object.keys(SHARING_STORES) as SharingCollection[]) {
    const bytes = collectionBytes(planned[name] ?? SHARING_STORES[name].getState().records);
    if (planned[name] && bytes > MAX_COLLECTION_BYTES) {
      return `Too large to save: ${COLLECTION_LABELS[name]} can take ${formatMegabytes(MAX_COLLECTION_BYTES)} in all. Save less, or delete some that you no longer need.`;
    }
    total += bytes;
  }
  if (total <= MAX_SHARED_BYTES) return undefined;
  return `Too large to save: definitions, datasets and matrices can take ${formatMegabytes(MAX_SHARED_BYTES)} in all. Delete a large dataset or variable first.`;
}
