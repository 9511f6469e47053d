import { matrixSchema } from '@/lib/records';

import { useMatrices } from './collections';
import { namedRecordActions } from './named-records';

export { useMatrices };

export const {
  save: saveMatrix,
  rename: renameMatrix,
  remove: deleteMatrix,
} = namedRecordActions('matrices', useMatrices, matrixSchema);
