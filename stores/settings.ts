import type { Settings } from '@/lib/records';

import { useSettings } from './collections';

export { useSettings };

export function updateSettings(patch: Partial<Settings>): void {
  useSettings.setState(patch);
}
