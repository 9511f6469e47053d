import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';

/** The display's gradient card. */
export function DisplayGround({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const { display } = useTheme();
  return (
    <LinearGradient
      colors={display.gradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.ground, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ name, display }) => ({
  ground: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.xl,
    borderWidth: name === 'high-contrast' ? 2 : 0,
    borderColor: display.line,
    overflow: 'hidden',
  },
}));
