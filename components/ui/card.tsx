import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useCardStyles().card, style]} {...props} />;
}

/** For controls that look like a card. */
export const useCardStyles = themedStyles(({ colors, accent }) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: CORNER.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: accent.solid, backgroundColor: accent.tint },
}));
