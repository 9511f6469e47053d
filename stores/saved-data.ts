import type { Fields } from '@/lib/definitions/stored';
import type { Dataset, SavedMatrix } from '@/lib/records';

import { confirm } from './confirm';
import { currentContext } from './context';
import { deleteDataset, renameDataset, saveDataset } from './datasets';
import { confirmIfUsed, deleteWithCare } from './dependents';
import { deleteMatrix, renameMatrix, saveMatrix } from './matrices';
import { nameProblem } from './names';
import { showToast } from './toast';

export type NamedData = Fields<Dataset> | Fields<SavedMatrix>;

function save(data: NamedData): string | undefined {
  return 'cells' in data ? saveMatrix(data) : saveDataset(data);
}

/** Saves a dataset or matrix, asking before it replaces one. Gives a message if nothing was saved. */
export async function saveData(data: NamedData): Promise<string | undefined> {
  const { name } = data;
  const kind = 'cells' in data ? 'matrix' : 'dataset';
  if (currentContext().definitions.get(name)?.kind === kind) {
    const replace = await confirm({
      title: `Replace '${name}'?`,
      message: `The ${kind} now saved as '${name}' will be lost.`,
      confirmLabel: 'Replace',
      destructive: true,
    });
    if (!replace) return nameProblem(name);
  }
  const problem = save(data);
  if (!problem) showToast({ message: `Saved as ${name}` });
  return problem;
}

/** Gives a message if the name is refused. */
export async function renameData(data: NamedData, newName: string): Promise<string | undefined> {
  const problem = nameProblem(newName, data.name);
  if (problem || newName === data.name || !(await confirmIfUsed(data.name, 'rename'))) return problem;
  return ('cells' in data ? renameMatrix : renameDataset)(data.name, newName);
}

export function deleteData(data: NamedData): Promise<void> {
  return deleteWithCare(data.name, 'cells' in data ? deleteMatrix : deleteDataset);
}
