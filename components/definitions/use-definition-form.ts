import { useState } from 'react';

import type { Success } from '@/engine';
import { useEvaluate } from '@/hooks/use-evaluate';
import { useLiveOutcome } from '@/hooks/use-live-outcome';
import {
  placeError,
  readForm,
  type DefinitionForm,
  type FormField,
  type FormProblems,
  type FormReading,
} from '@/lib/definitions/form';
import { useEngineContext } from '@/stores/context';
import { confirmIfUsed } from '@/stores/dependents';
import { nameProblem } from '@/stores/names';
import { showToast } from '@/stores/toast';

import { storeDefinition, useEditing } from './editing';

interface FieldState {
  readonly value: string;
  readonly error?: string;
  readonly hint?: string;
  readonly onChangeText: (text: string) => void;
  readonly onSubmitEditing: () => void;
}

interface DefinitionFormState extends FormReading {
  /** The props of a field, which shows `advice` while it has nothing else to say. */
  readonly field: (name: FormField, advice?: string) => FieldState;
  /** What the definition comes to as it stands. */
  readonly preview?: Success;
  readonly save: () => void;
}

export function useDefinitionForm(form: DefinitionForm): DefinitionFormState {
  const evaluate = useEvaluate();
  const ownName = form.original?.name;
  const reading = readForm(form, nameProblem(form.name.trim(), ownName), useEngineContext());
  const live = useLiveOutcome(reading.line);
  const outcome = live?.line === reading.line ? live?.outcome : undefined;
  // The last press of Save, which counts until the form changes.
  const [attempt, setAttempt] = useState<{ form: DefinitionForm; problems?: FormProblems }>();
  const submitted = attempt?.form === form;
  const problems = {
    ...reading.problems,
    ...(outcome?.ok === false && placeError(form, outcome.error)),
    ...(submitted && attempt.problems),
  };

  async function store(line: string): Promise<FormProblems | undefined> {
    const made = await evaluate(line);
    if (!made.ok) return placeError(form, made.error);
    const [definition] = made.definitions;
    const isOpen = (): boolean => useEditing.getState().form === form;
    const renames = ownName !== undefined && ownName !== definition.name;
    if (renames && isOpen() && !(await confirmIfUsed(ownName, 'rename'))) return undefined;
    if (!isOpen()) return undefined;
    const message = storeDefinition(form, definition);
    if (message) return { text: { message, unfinished: false } };
    useEditing.setState({ form: undefined, tab: form.kind, query: '' });
    showToast({ message: `Saved '${definition.name}'` });
    return undefined;
  }

  async function save(): Promise<void> {
    setAttempt({ form, problems: reading.line === undefined ? undefined : await store(reading.line) });
  }

  function field(name: FormField, advice?: string): FieldState {
    const problem = problems[name];
    return {
      value: form[name],
      error: submitted || !problem?.unfinished ? problem?.message : undefined,
      hint: problem && form[name] !== '' ? problem.message : advice,
      onChangeText: (text) => useEditing.setState({ form: { ...form, [name]: text } }),
      onSubmitEditing: save,
    };
  }

  return { ...reading, field, preview: outcome?.ok ? outcome : undefined, save };
}
