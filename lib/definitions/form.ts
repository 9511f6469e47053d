import { inspectExpression, type Context, type EvaluationError } from '@/engine';

import type { UserFunction, Variable } from '../records';
import { describeError } from '../tools/form';

export type DefinitionKind = 'variable' | 'function';
export type DefinitionRecord = Variable | UserFunction;

export interface DefinitionForm {
  readonly kind: DefinitionKind;
  /** The record being edited; absent for a new one. */
  readonly original?: DefinitionRecord;
  readonly name: string;
  readonly params: string;
  /** A variable's value or a function's body. */
  readonly text: string;
}

export type FormField = 'name' | 'params' | 'text';

interface FormProblem {
  readonly message: string;
  /** More typing could mend it, so it isn't an error until the form is saved. */
  readonly unfinished: boolean;
}

export type FormProblems = Partial<Record<FormField, FormProblem>>;

export interface FormReading {
  readonly problems: FormProblems;
  /** The line that makes the definition, once no field has a problem. */
  readonly line?: string;
  /** Names that a function's body uses and nothing defines yet. */
  readonly missing: readonly string[];
}

/** A longer value would choke a text field, so the field starts empty and empty keeps the value. */
const MAX_EDITABLE_LENGTH = 5_000;

export function isTooLongToEdit(record: DefinitionRecord | undefined): record is Variable {
  return record !== undefined && 'valueText' in record && record.valueText.length > MAX_EDITABLE_LENGTH;
}

export function formFor(kind: DefinitionKind, original?: DefinitionRecord): DefinitionForm {
  const form = { kind, original, name: original?.name ?? '', params: 'x', text: '' };
  if (!original) return form;
  if ('body' in original) return { ...form, params: original.params.join(', '), text: original.body };
  return original.valueText.length > MAX_EDITABLE_LENGTH ? form : { ...form, text: original.valueText };
}

export function isEdited(form: DefinitionForm): boolean {
  const opened = formFor(form.kind, form.original);
  return form.name !== opened.name || form.params !== opened.params || form.text !== opened.text;
}

export function paramsOf({ kind, params }: DefinitionForm): string[] {
  return kind === 'function' ? params.split(/[\s,;()]+/).filter(Boolean) : [];
}

/** What stands left of the `=`: `a`, or `f(x, y)`. */
function headOf(form: DefinitionForm): string {
  return form.kind === 'function' ? `${form.name.trim()}(${paramsOf(form).join(', ')})` : form.name.trim();
}

function problemOf(
  message: string | undefined | false,
  unfinished: boolean = false,
): FormProblem | undefined {
  return message ? { message, unfinished } : undefined;
}

function readText(form: DefinitionForm): { problem?: FormProblem; closedText?: string; names: string[] } {
  const { kind, original, text } = form;
  if (text.trim() === '') {
    if (isTooLongToEdit(original)) return { closedText: original.name, names: [] };
    return { problem: problemOf(kind === 'function' ? 'Enter a formula' : 'Enter a value', true), names: [] };
  }
  const inspection = inspectExpression(text, paramsOf(form));
  if (!inspection.ok) {
    const { error } = inspection;
    return { problem: problemOf(describeError(error), error.kind === 'unfinished'), names: [] };
  }
  const names = kind === 'function' ? inspection.names.filter((name) => name !== form.name.trim()) : [];
  const oldName = names.find((name) => name === original?.name);
  const problem = problemOf(oldName && `It still calls itself by its old name, '${oldName}'`);
  return { problem, closedText: inspection.closedText, names };
}

/** Checks all that can be checked without evaluating. `nameMessage` is what is wrong with the name, if anything. */
export function readForm(
  form: DefinitionForm,
  nameMessage: string | undefined,
  context: Context,
): FormReading {
  const badParam = paramsOf(form).find((param) => !/^[A-Za-z_]\w*$/.test(param));
  const { problem, closedText, names } = readText(form);
  const problems = {
    name: problemOf(nameMessage, form.name.trim() === ''),
    params: problemOf(
      badParam && `'${badParam}' isn't a name. Use letters, digits and _, with no digit first.`,
    ),
    text: problem,
  };
  return {
    problems,
    line: Object.values(problems).some(Boolean) ? undefined : `${headOf(form)} = ${closedText}`,
    missing: names.filter((name) => !context.definitions.has(name) && name !== form.original?.name),
  };
}

/** Puts an error from evaluating the form's line under the field that caused it. */
export function placeError(form: DefinitionForm, error: EvaluationError): FormProblems {
  const inHead = error.span !== undefined && error.span.end <= headOf(form).length;
  return { [form.kind === 'function' && inHead ? 'params' : 'text']: problemOf(describeError(error)) };
}
