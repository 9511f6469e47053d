import type { Success } from '@/engine';
import {
  formFor,
  isEdited,
  type DefinitionForm,
  type DefinitionKind,
  type DefinitionRecord,
} from '@/lib/definition-form';
import { valueOfVariable } from '@/lib/definitions';
import { confirm } from '@/stores/confirm';
import { confirmIfUsed } from '@/stores/dependents';
import { createDraft } from '@/stores/drafts';
import { deleteFunction, saveFunction } from '@/stores/functions';
import { nameProblem } from '@/stores/names';
import { showToast } from '@/stores/toast';
import { deleteVariable, saveVariable } from '@/stores/variables';

/** The open form lives outside the screen, so that rotating or leaving loses nothing typed. */
export const useEditing = createDraft<{ tab: DefinitionKind; query: string; form?: DefinitionForm }>({
  tab: 'variable',
  query: '',
});

async function replaceForm(next: DefinitionForm | undefined): Promise<void> {
  const { form } = useEditing.getState();
  const mayGo =
    !form ||
    !isEdited(form) ||
    (await confirm({
      title: 'Discard your changes?',
      message: `What you typed for this ${form.kind} hasn't been saved.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }));
  if (mayGo) useEditing.setState({ form: next });
}

export function addDefinition(): void {
  void replaceForm(formFor(useEditing.getState().tab));
}

export function editDefinition(record: DefinitionRecord): void {
  if (useEditing.getState().form?.original === record) return;
  void replaceForm(formFor('body' in record ? 'function' : 'variable', record));
}

export function closeForm(): void {
  void replaceForm(undefined);
}

export function closeUneditedForm(): void {
  useEditing.setState(({ form }) => ({ form: form && isEdited(form) ? form : undefined }));
}

/** Stores the definition that the form's line made. Gives a message if that is refused. */
export function storeDefinition(
  { original, text }: DefinitionForm,
  definition: Success['definitions'][number],
): string | undefined {
  if (definition.kind === 'variable') {
    // Evaluating a value's text again could drop a last bit as rounding noise.
    const isSame = original && 'valueText' in original && original.valueText === text;
    const value = isSame ? valueOfVariable(original) : definition.value;
    return saveVariable({ name: definition.name, value }, original?.name);
  }
  // A comment is worth keeping as typed, and a fit stays a fit until its formula is changed.
  const body = text.includes('#') ? text.trim() : definition.body;
  const source =
    original && 'body' in original && original.body === definition.body ? original.source : 'user';
  return saveFunction({ ...definition, body, source }, original?.name);
}

function putBack(record: DefinitionRecord): void {
  const { name } = record;
  const problem =
    nameProblem(name) ??
    ('body' in record ? saveFunction(record) : saveVariable({ name, value: valueOfVariable(record) }));
  if (problem) showToast({ message: problem, tone: 'error' });
}

export async function deleteDefinition(record: DefinitionRecord): Promise<void> {
  if (!(await confirmIfUsed(record.name, 'delete'))) return;
  ('body' in record ? deleteFunction : deleteVariable)(record.name);
  if (useEditing.getState().form?.original?.id === record.id) closeUneditedForm();
  showToast({ message: `Deleted '${record.name}'`, action: { label: 'Undo', run: () => putBack(record) } });
}
