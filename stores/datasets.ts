import { datasetSchema } from '@/lib/records';

import { useDatasets } from './collections';
import { namedRecordActions } from './named-records';

export { useDatasets };

export const {
  save: saveDataset,
  rename: renameDataset,
  remove: deleteDataset,
} = namedRecordActions('datasets', useDatasets, datasetSchema);
