import {
  collectionBytes,
  formatMegabytes,
  MAX_COLLECTION_BYTES,
  MAX_SHARED_BYTES,
  SHARING_COLLECTIONS,
  type SharingCollection,
} from '@/lib/storage/size';
import { COLLECTION_LABELS } from '@/lib/storage/storage';

import { storeOf } from './collections';

/** Why storage can't hold these collections' new records, if it can't. */
export function roomProblem(
  planned: Partial<Record<SharingCollection, readonly object[]>>,
): string | undefined {
  let total = 0;
  for (const name of SHARING_COLLECTIONS) {
    const bytes = collectionBytes(planned[name] ?? storeOf(name).getState().records);
    if (planned[name] && bytes > MAX_COLLECTION_BYTES) {
      return `Too large to save: ${COLLECTION_LABELS[name]} can take ${formatMegabytes(MAX_COLLECTION_BYTES)} in all. Save less, or delete some that you no longer need.`;
    }
    total += bytes;
  }
  if (total <= MAX_SHARED_BYTES) return undefined;
  return `Too large to save: definitions, datasets and matrices can take ${formatMegabytes(MAX_SHARED_BYTES)} in all. Delete a large dataset or variable first.`;
}
