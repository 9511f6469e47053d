import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { themedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';

const ICON_TONES = { tinted: 'accent', solid: 'onAccent', plain: 'muted' } as const;

interface IconSquareProps {
  readonly icon: IconName;
  readonly size?: number;
  readonly look?: keyof typeof ICON_TONES;
}

export function IconSquare({ icon, size = 40, look = 'tinted' }: IconSquareProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.square, styles[look], { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name={icon} size={size / 2} tone={ICON_TONES[look]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, accent }) => ({
  square: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  tinted: { backgroundColor: accent.tint, borderColor: accent.line },
  solid: { backgroundColor: accent.solid, borderColor: accent.solid },
  plain: { backgroundColor: colors.page, borderColor: colors.line },
}));
