import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { CORNER } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const ICON_TONES = { outline: 'muted', tinted: 'accent', solid: 'onAccent', bare: 'muted' } as const;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: IconName;
  /** What a screen reader calls it. */
  readonly label: string;
  readonly look?: keyof typeof ICON_TONES;
}

/** The face is smaller than the target, so neighbours need no gap. */
export function IconButton({ icon, label, look = 'outline', style, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.centered, style]} {...props}>
      <View style={[styles.centered, styles.face, styles[look]]}>
        <Icon name={icon} tone={ICON_TONES[look]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, accent }) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  face: { width: 38, height: 38, borderRadius: CORNER.md, borderWidth: 1 },
  outline: { borderColor: colors.line },
  tinted: { backgroundColor: accent.tint, borderColor: accent.line },
  solid: { backgroundColor: accent.solid, borderColor: accent.solid },
  bare: { borderWidth: 0 },
}));
