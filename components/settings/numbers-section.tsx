import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DisplayGround } from '@/components/calculator/display/display-ground';
import { DisplayText } from '@/components/calculator/display/display-text';
import { AppText } from '@/components/ui/app-text';
import { FittedText } from '@/components/ui/fitted-text';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { Stepper } from '@/components/ui/stepper';
import { SPACE, TYPE_SCALE } from '@/constants/theme';
import { useLiveOutcome } from '@/hooks/use-live-outcome';
import { themedStyles } from '@/hooks/use-theme';
import { DIGITS_RANGE } from '@/lib/records';
import { updateSettings, useSettings } from '@/stores/settings';

const ANGLE_UNITS = [
  { value: 'rad', label: 'Radians' },
  { value: 'deg', label: 'Degrees' },
] as const;

const NOTATIONS = [
  { value: 'auto', label: 'Auto' },
  { value: 'sci', label: 'Scientific' },
  { value: 'fixed', label: 'Fixed' },
] as const;

export function NumbersSection(): ReactNode {
  const styles = useStyles();
  const settings = useSettings();
  return (
    <Section title="Numbers">
      <DisplayGround style={styles.preview}>
        <Sample line="sin(30)" />
        <Sample line="20000 ÷ 3" />
      </DisplayGround>
      <Label>Angle unit</Label>
      <Segmented
        role="radio"
        label="Angle unit"
        choices={ANGLE_UNITS}
        value={settings.angleUnit}
        onChange={(angleUnit) => updateSettings({ angleUnit })}
      />
      <Label>Notation</Label>
      <Segmented
        role="radio"
        label="Notation"
        choices={NOTATIONS}
        value={settings.notation}
        onChange={(notation) => updateSettings({ notation })}
      />
      <Label>Display digits</Label>
      <Stepper
        labels={['Fewer digits', 'More digits']}
        value={settings.digits}
        {...DIGITS_RANGE}
        describe={(digits) => `${digits} ${settings.notation === 'fixed' ? 'decimals' : 'digits'}`}
        onChange={(digits) => updateSettings({ digits })}
      />
    </Section>
  );
}

/** For the eye alone: each control names itself to a screen reader. */
function Label({ children }: { readonly children: string }): ReactNode {
  return (
    <AppText aria-hidden variant="label" tone="muted">
      {children}
    </AppText>
  );
}

function Sample({ line }: { readonly line: string }): ReactNode {
  const styles = useStyles();
  const outcome = useLiveOutcome(line, 0)?.outcome;
  return (
    <View accessible>
      <DisplayText>{line}</DisplayText>
      <FittedText variant="figure" style={styles.result}>
        {outcome?.ok ? outcome.text : '…'}
      </FittedText>
    </View>
  );
}

const useStyles = themedStyles(({ display, textScale }) => ({
  preview: { gap: SPACE.sm, paddingVertical: SPACE.md },
  // A steady height, so that the controls below stay put when a long result shrinks.
  result: { color: display.text, lineHeight: TYPE_SCALE.figure.size * TYPE_SCALE.figure.leading * textScale },
}));
