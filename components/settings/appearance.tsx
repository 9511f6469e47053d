import type { ReactNode } from 'react';

import { Grid } from '@/components/ui/grid';
import { OptionCard } from '@/components/ui/option-card';
import { Section } from '@/components/ui/section';
import { Stepper } from '@/components/ui/stepper';
import { SPACE } from '@/constants/theme';
import { TEXT_SCALE_RANGE } from '@/lib/records';
import { updateSettings, useSettings } from '@/stores/settings';

const THEMES = [
  { theme: 'system', title: 'System', description: 'Follows your device', icon: 'phone-portrait-outline' },
  { theme: 'light', title: 'Light', description: 'For bright rooms', icon: 'sunny-outline' },
  { theme: 'dark', title: 'Dark', description: 'Easier at night', icon: 'moon-outline' },
  {
    theme: 'high-contrast',
    title: 'High contrast',
    description: 'White and yellow on black',
    icon: 'contrast-outline',
  },
] as const;

export function ThemeSection(): ReactNode {
  const chosen = useSettings((settings) => settings.theme);
  return (
    <Section title="Theme">
      <Grid role="radiogroup" aria-label="Theme" minColumnWidth={260} gap={SPACE.sm}>
        {THEMES.map(({ theme, ...option }) => (
          <OptionCard
            key={theme}
            {...option}
            checked={theme === chosen}
            onPress={() => updateSettings({ theme })}
          />
        ))}
      </Grid>
    </Section>
  );
}

export function TextSizeSection(): ReactNode {
  return (
    <Section title="Text size">
      <Stepper
        labels={['Smaller text', 'Larger text']}
        value={useSettings((settings) => settings.textScale)}
        {...TEXT_SCALE_RANGE}
        step={10}
        describe={(percent) => `${percent}%`}
        onChange={(textScale) => updateSettings({ textScale })}
      />
    </Section>
  );
}
