import * as records from '@/lib/records';

import { lastAnswerFormat, logFormat, recordsFormat, settingsFormat } from './formats';
import type { Format, LastAnswer, Records } from './formats';
import type { CollectionName } from './storage';

/** Everything that the app keeps, as its stores hold it. */
export interface StoredData {
  readonly variables: Records<records.Variable>;
  readonly functions: Records<records.UserFunction>;
  readonly datasets: Records<records.Dataset>;
  readonly matrices: Records<records.SavedMatrix>;
  readonly history: Records<records.HistoryEntry>;
  readonly quizSessions: Records<records.QuizSession>;
  readonly settings: records.Settings;
  readonly ans: LastAnswer;
}

const FORMATS: { readonly [Name in CollectionName]: Format<StoredData[Name]> } = {
  variables: recordsFormat(records.variableSchema),
  functions: recordsFormat(records.functionSchema),
  datasets: recordsFormat(records.datasetSchema),
  matrices: recordsFormat(records.matrixSchema),
  history: logFormat(records.historyEntrySchema),
  quizSessions: logFormat(records.quizSessionSchema),
  settings: settingsFormat,
  ans: lastAnswerFormat,
};

export function formatOf<Name extends CollectionName>(name: Name): Format<StoredData[Name]> {
  return FORMATS[name];
}
