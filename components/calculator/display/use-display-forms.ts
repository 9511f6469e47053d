import { useMemo, useState } from 'react';

import { otherForms, type OtherForm, type Outcome } from '@/engine';
import { useNumberFormat } from '@/hooks/use-number-format';
import { useSettings } from '@/stores/settings';

export interface DisplayForms {
  /** The outcome, with its text in the chosen form. */
  readonly shown?: Outcome;
  readonly others: readonly OtherForm[];
  readonly choose: (form: string) => void;
}

const ORIGINAL = 'original';

/** Lets one result be read in its other forms. The choice lasts until the next result. */
export function useDisplayForms(outcome: Outcome | undefined): DisplayForms {
  const format = useNumberFormat();
  const angleUnit = useSettings((settings) => settings.angleUnit);
  const [choice, setChoice] = useState<{ readonly outcome?: Outcome; readonly form: string }>();
  return useMemo(() => {
    const choose = (form: string): void => setChoice({ outcome, form });
    if (!outcome?.ok || outcome.value === undefined) return { shown: outcome, others: [], choose };
    const original = { form: ORIGINAL, text: outcome.text };
    const forms = [
      original,
      ...otherForms(outcome.value, format, angleUnit).filter(({ text }) => text !== original.text),
    ];
    const chosen = forms.find(({ form }) => choice?.outcome === outcome && choice.form === form) ?? original;
    return {
      shown: { ...outcome, text: chosen.text },
      others: forms.filter((form) => form !== chosen),
      choose,
    };
  }, [outcome, choice, format, angleUnit]);
}
