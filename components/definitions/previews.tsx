import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ExpressionField } from '@/components/ui/expression-field';
import { FittedText } from '@/components/ui/fitted-text';
import { CORNER, SPACE } from '@/constants/theme';
import type { Outcome } from '@/engine';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLiveOutcome } from '@/hooks/use-live-outcome';
import { themedStyles } from '@/hooks/use-theme';
import { paramsOf, type DefinitionForm } from '@/lib/definitions/form';
import { shortenResult } from '@/lib/result-text';

interface ValuePreviewProps {
  /** What has the value: a name or a call. */
  readonly label: string;
  readonly outcome?: Outcome;
}

const PREVIEW_LENGTH = 120;

export function ValuePreview({ label, outcome }: ValuePreviewProps): ReactNode {
  const styles = useStyles();
  const text = outcome?.ok ? shortenResult(outcome.text, PREVIEW_LENGTH) : undefined;
  useAnnouncement(text);
  return (
    <View accessible role="status" style={styles.preview}>
      <AppText variant="caption" tone="muted">
        {outcome?.ok ? `${label} =` : 'Preview'}
      </AppText>
      <FittedText variant="figure" tone={outcome?.ok ? 'accent' : 'muted'}>
        {text ?? '…'}
      </FittedText>
    </View>
  );
}

/** Calls the function as it stands in the form, on arguments that can be changed. */
export function FunctionTrial({
  form,
  line,
}: {
  readonly form: DefinitionForm;
  readonly line?: string;
}): ReactNode {
  const [typed, setTyped] = useState('');
  const suggested = paramsOf(form)
    .map((_, position) => position + 2)
    .join(', ');
  const call = `${form.name.trim()}(${typed.trim() || suggested})`;
  const trial = line && `${line}; ${call}`;
  const live = useLiveOutcome(trial);
  const outcome = live?.line === trial ? live?.outcome : undefined;
  return (
    <>
      <ValuePreview label={call} outcome={outcome} />
      <ExpressionField
        label="Try it with"
        placeholder={suggested}
        value={typed}
        onChangeText={setTyped}
        hint={outcome?.ok === false ? `${call} fails: ${outcome.error.message}` : undefined}
      />
    </>
  );
}

const useStyles = themedStyles(({ accent }) => ({
  preview: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: accent.line,
    backgroundColor: accent.tint,
  },
}));
