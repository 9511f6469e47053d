import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { TYPE_SCALE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useWidth } from '@/hooks/use-width';

import { AppText, type AppTextProps } from './app-text';

/** A little over the width of a tabular figure, as a share of the font size. */
const FIGURE_WIDTH = 0.64;
/** Text with spaces shrinks to this share of its size before it wraps. */
const WRAP_SHARE = 0.6;
const SMALLEST_SIZE = 10;
/** The gap between groups of digits, in figures. */
const GROUP_GAP = 0.3;

interface FittedTextProps extends AppTextProps {
  readonly children: string;
  /** In place of the variant's font size. */
  readonly size?: number;
  /** The width that it will have, if known, so that even its first frame fits. */
  readonly width?: number;
  /** Sets a long whole part in threes. The gaps are only drawn: the text itself gains no separator. */
  readonly grouped?: boolean;
}

function digitGroups(text: string): string[] {
  const [, whole, rest = ''] = /^(-?\d{5,})([. ].*)?$/.exec(text) ?? [];
  return whole ? (whole.replace(/\d(?=(\d{3})+$)/g, '$&\n') + rest).split('\n') : [text];
}

function spaced(groups: readonly string[], letterSpacing: number): ReactNode[] {
  return groups.flatMap((group, index) =>
    index === groups.length - 1
      ? group
      : [
          group.slice(0, -1),
          <Text key={index} style={{ letterSpacing }}>
            {group.slice(-1)}
          </Text>,
        ],
  );
}

/** Shrinks until no number in it has to break, and wraps only at spaces. */
export function FittedText({
  children,
  variant = 'answer',
  size = TYPE_SCALE[variant].size,
  width: knownWidth = 0,
  grouped,
  style,
  ...props
}: FittedTextProps): ReactNode {
  const [measuredWidth, measure] = useWidth();
  const width = measuredWidth || knownWidth;
  const { leading } = TYPE_SCALE[variant];
  const groups = grouped ? digitGroups(children) : [children];
  const gaps = (groups.length - 1) * GROUP_GAP;
  const full = size * useTheme().textScale;
  const sizeFor = (characters: number): number => width / ((characters + gaps) * FIGURE_WIDTH);
  const longestWord = children.split(/[ \n]/).reduce((most, word) => Math.max(most, word.length), 1);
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
        {gaps > 0 ? spaced(groups, fontSize * FIGURE_WIDTH * GROUP_GAP) : children}
      </AppText>
    </View>
  );
}
