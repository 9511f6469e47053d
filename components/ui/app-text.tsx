import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { TYPE_SCALE, TYPEFACE, type Theme } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export type TextVariant = keyof typeof TYPE_SCALE;
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'success' | 'warning' | 'danger';

export interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly tone?: Tone;
  readonly centered?: boolean;
  /** Makes it a heading: 1 for a screen's title, 2 for a section's. */
  readonly headingLevel?: 1 | 2 | 3;
}

function variantStyle(variant: TextVariant, { textScale }: Theme): TextStyle {
  const { size, leading, weight } = TYPE_SCALE[variant];
  return {
    fontFamily: TYPEFACE[weight],
    fontSize: size * textScale,
    lineHeight: Math.round(size * textScale * leading),
    fontVariant: ['tabular-nums'],
    ...(variant === 'overline' && { letterSpacing: 1, textTransform: 'uppercase' }),
  };
}

const useVariants = themedStyles((theme) =>
  Object.fromEntries(
    Object.keys(TYPE_SCALE).map((variant) => [variant, variantStyle(variant as TextVariant, theme)]),
  ),
);

export const useTones = themedStyles(({ colors, accent }) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: accent.solid },
  onAccent: { color: accent.onSolid },
  success: { color: colors.success },
  warning: { color: colors.warning },
  danger: { color: colors.danger },
}));

const CENTERED: TextStyle = { textAlign: 'center' };

export function AppText({
  variant = 'body',
  tone = 'text',
  centered,
  headingLevel,
  style,
  ...props
}: AppTextProps): ReactNode {
  const variants = useVariants();
  const tones = useTones();
  return (
    <Text
      // The theme's text scale already includes the system's.
      allowFontScaling={false}
      style={[variants[variant], tones[tone], centered && CENTERED, style]}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
    />
  );
}
