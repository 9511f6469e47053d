import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { updateSettings, useSettings } from '@/stores/settings';

/** For the header of a tool whose formulas follow the angle unit. */
export function AngleSwitch(): ReactNode {
  const inDegrees = useSettings((settings) => settings.angleUnit === 'deg');
  return (
    <Chip
      label={inDegrees ? 'DEG' : 'RAD'}
      aria-label={inDegrees ? 'DEG, switch to radians' : 'RAD, switch to degrees'}
      onPress={() => updateSettings({ angleUnit: inDegrees ? 'rad' : 'deg' })}
    />
  );
}
