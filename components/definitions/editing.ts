import type { Success } from '@/engine';
import {
  formFor,
  isEdited,
  type DefinitionForm,
  type DefinitionKind,
  type DefinitionRecord,
} from '@/lib/definitions/form';
import { valueOfVariable } from '@/lib/definitions/stored';
import { confirm } from '@/stores/confirm';
import { currentContext } from '@/stores/context';
import { deleteWithCare } from '@/stores/dependents';
import { createDraft } from '@/stores/drafts';
import { deleteFunction, saveFunction } from '@/stores/functions';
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

export async function deleteDefinition(record: DefinitionRecord): Promise<void> {
  const { id, name } = record;
  await deleteWithCare(name, 'body' in record ? deleteFunction : deleteVariable);
  const isGone = !currentContext().definitions.has(name);
  if (isGone && useEditing.getState().form?.original?.id === id) closeUneditedForm();
}
