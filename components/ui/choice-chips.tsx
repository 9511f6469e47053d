import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Chip, ChipRow, type ChipRowProps } from './chip';
import type { ChoiceProps } from './choice';

interface ChoiceChipsProps<Key> extends ChoiceProps<Key>, Pick<ChipRowProps, 'scroll'> {
  /** Shows the label above the chips, as a field's is. */
  readonly showLabel?: boolean;
}

export function ChoiceChips<Key>({
  label,
  choices,
  value,
  onChange,
  scroll,
  showLabel,
}: ChoiceChipsProps<Key>): ReactNode {
  return (
    <View>
      {showLabel && (
        <AppText variant="label" tone="muted">
          {label}
        </AppText>
      )}
      <ChipRow role="radiogroup" aria-label={label} scroll={scroll}>
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            role="radio"
            label={choice.label}
            aria-label={choice.spokenLabel ?? choice.label}
            icon={choice.icon}
            checked={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
