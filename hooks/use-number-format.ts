import { useShallow } from 'zustand/react/shallow';

import type { NumberFormat } from '@/engine';
import { useSettings } from '@/stores/settings';

export function useNumberFormat(): NumberFormat {
  return useSettings(useShallow(({ digits, notation }) => ({ digits, notation })));
}
