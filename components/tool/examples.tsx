import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { useLayout } from '@/hooks/use-layout';
import { confirm } from '@/stores/confirm';

export interface Example<Form> {
  readonly label: string;
  readonly fields: Partial<Form>;
}

export interface ExamplesProps<Form> {
  readonly examples: readonly Example<Form>[];
  readonly form: Form;
  /** The fields that hold the user's work, which an example replaces only after asking. */
  readonly guarded: readonly (keyof Form)[];
  readonly onPick: (fields: Partial<Form>) => void;
}

/** What examples have filled in, and the next may replace freely. */
const filledIn = new Set<unknown>();

function holdsText(value: unknown): boolean {
  return typeof value === 'string' ? /\S/.test(value) : Object.values(value ?? {}).some(holdsText);
}

export function Examples<Form>({ examples, form, guarded, onPick }: ExamplesProps<Form>): ReactNode {
  const { isTablet } = useLayout();

  async function pick({ label, fields }: Example<Form>): Promise<void> {
    const losesWork = guarded.some(
      (key) => key in fields && fields[key] !== form[key] && !filledIn.has(form[key]) && holdsText(form[key]),
    );
    const question = {
      title: 'Replace what you entered?',
      message: `The example “${label}” will take its place.`,
      confirmLabel: 'Replace',
    };
    if (losesWork && !(await confirm(question))) return;
    for (const key of guarded) filledIn.add(fields[key]);
    onPick(fields);
  }

  return (
    <ChipRow role="group" aria-label="Examples" scroll={!isTablet}>
      {examples.map((example) => (
        <Chip
          key={example.label}
          label={example.label}
          aria-label={`Example: ${example.label}`}
          icon="bulb-outline"
          onPress={() => void pick(example)}
        />
      ))}
    </ChipRow>
  );
}
