import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KeyGrid } from '@/components/calculator/keypad/key-grid';
import { OptionCard } from '@/components/ui/option-card';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { KEYPADS } from '@/constants/keypads';
import { CORNER } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { updateSettings, useSettings } from '@/stores/settings';

const SIZES = [
  { value: 'S', label: 'Small' },
  { value: 'M', label: 'Medium' },
  { value: 'L', label: 'Large' },
] as const;

const SAMPLE_ROWS = [KEYPADS.basic[2]];

/** The sample keys are for the feel of their size and vibration. */
function typeNothing(): void {}

export function KeysSection(): ReactNode {
  const size = useSettings((settings) => settings.buttonSize);
  return (
    <Section title="Button size">
      <Segmented
        role="radio"
        label="Button size"
        choices={SIZES}
        value={size}
        onChange={(buttonSize) => updateSettings({ buttonSize })}
      />
      <KeyGrid label="Sample keys" rows={SAMPLE_ROWS} onKey={typeNothing} />
    </Section>
  );
}

export function TouchSection(): ReactNode {
  const styles = useStyles();
  const haptics = useSettings((settings) => settings.haptics);
  return (
    <Section title="Touch">
      <OptionCard
        role="switch"
        aria-checked={haptics}
        icon="radio-outline"
        title="Haptics"
        description="A tick at each press"
        onPress={() => updateSettings({ haptics: !haptics })}
        trailing={
          <View style={[styles.track, haptics && styles.trackOn]}>
            <View style={[styles.thumb, haptics && styles.thumbOn]} />
          </View>
        }
      />
    </Section>
  );
}

const useStyles = themedStyles(({ colors, accent }) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: colors.strongLine,
    backgroundColor: colors.well,
  },
  trackOn: { alignItems: 'flex-end', borderColor: accent.solid, backgroundColor: accent.solid },
  thumb: { width: 20, height: 20, borderRadius: CORNER.round, backgroundColor: colors.strongLine },
  thumbOn: { backgroundColor: accent.onSolid },
}));
