import type { IconName } from '@/constants/icons';

export interface Choice<Key> {
  readonly value: Key;
  readonly label: string;
  readonly icon?: IconName;
  /** For a screen reader, where the label is a symbol. */
  readonly spokenLabel?: string;
}

/** One choice out of several. */
export interface ChoiceProps<Key> {
  /** Names the group for a screen reader. */
  readonly label: string;
  readonly choices: readonly Choice<Key>[];
  readonly value: Key;
  readonly onChange: (value: Key) => void;
}
