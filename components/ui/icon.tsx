import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';

import { useTones, type Tone } from './app-text';

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly tone?: Tone;
  /** A theme colour that no tone covers. */
  readonly color?: string;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 20, tone = 'text', color }: IconProps): ReactNode {
  const tones = useTones();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? tones[tone].color} />;
}
