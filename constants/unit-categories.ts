import type { UnitCategoryName } from '@/engine';

import type { IconName } from './icons';

interface CategoryPreset {
  readonly icon: IconName;
  /** The ids of the units that the category opens with. */
  readonly from: string;
  readonly to: string;
}

export const CATEGORY_PRESETS: Record<UnitCategoryName, CategoryPreset> = {
  Length: { icon: 'resize-outline', from: 'm', to: 'ft' },
  Mass: { icon: 'barbell-outline', from: 'kg', to: 'lb' },
  Time: { icon: 'hourglass-outline', from: 'h', to: 's' },
  Temperature: { icon: 'thermometer-outline', from: '°C', to: '°F' },
  Area: { icon: 'crop-outline', from: 'm²', to: 'ft²' },
  Volume: { icon: 'flask-outline', from: 'L', to: 'gal' },
  Speed: { icon: 'speedometer-outline', from: 'km/h', to: 'mph' },
  Energy: { icon: 'flame-outline', from: 'kcal', to: 'kJ' },
  Pressure: { icon: 'contract-outline', from: 'bar', to: 'psi' },
  Force: { icon: 'magnet-outline', from: 'N', to: 'lbf' },
  Power: { icon: 'flash-outline', from: 'kW', to: 'hp' },
  Torque: { icon: 'build-outline', from: 'N·m', to: 'lbf·ft' },
  Angle: { icon: 'compass-outline', from: 'deg', to: 'rad' },
  'Data size': { icon: 'server-outline', from: 'GB', to: 'GiB' },
};
