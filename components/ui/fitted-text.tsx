import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TYPE_SCALE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useWidth } from '@/hooks/use-width';

import { AppText, type AppTextProps } from './app-text';

/** A little over the width of a tabular figure, as a share of the font size. */
const FIGURE_WIDTH = 0.64;
/** Text with spaces shrinks to this share of its size before it wraps. */
const WRAP_SHARE = 0.6;
const SMALLEST_SIZE = 10;

/** Shrinks until no number in it has to break, and wraps only at spaces. */
export function FittedText({
  children,
  variant = 'answer',
  style,
  ...props
}: AppTextProps & { readonly children: string }): ReactNode {
  const [width, measure] = useWidth();
  const { size, leading } = TYPE_SCALE[variant];
  const full = size * useTheme().textScale;
  const sizeFor = (characters: number): number => width / (characters * FIGURE_WIDTH);
  const longestWord = children.split(' ').reduce((most, word) => Math.max(most, word.length), 1);
  const onOneLine = Math.max(sizeFor(children.length), full * WRAP_SHARE);
  const fontSize =
    width === 0 ? full : Math.max(SMALLEST_SIZE, Math.min(full, onOneLine, sizeFor(longestWord)));
  return (
    <View onLayout={measure} style={{ alignSelf: 'stretch' }}>
      <AppText
        variant={variant}
        style={[{ fontSize, lineHeight: Math.ceil(fontSize * leading) }, style]}
        {...props}
      >
        {children}
      </AppText>
    </View>
  );
}
