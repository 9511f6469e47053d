import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { shortenResult } from '@/lib/result-text';

import { AppText, type AppTextProps } from './app-text';
import { useCardStyles } from './card';
import { FittedText } from './fitted-text';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Omit<TouchableProps, 'style'> {
  readonly chosen?: boolean;
  /** Buttons at its end, beside the part that is pressed. */
  readonly actions?: ReactNode;
}

/** A card in a virtualised list. */
export function ListRow({ chosen, actions, ...props }: ListRowProps): ReactNode {
  const cardStyles = useCardStyles();
  return (
    <View style={styles.cell}>
      <View style={[cardStyles.card, styles.card, chosen && cardStyles.chosen]}>
        <Touchable style={styles.body} {...props} />
        {actions}
      </View>
    </View>
  );
}

/** A figure this long may not fit a row's width at large text. */
const LONG_FIGURE = /^[-\d.e]{15,25}$/;

const MAX_VALUE_LENGTH = 90;

/** A row's value or formula. A long figure shrinks; other text wraps, and stops after a whole number. */
export function RowValue({ children, ...props }: AppTextProps & { readonly children: string }): ReactNode {
  const ValueText = LONG_FIGURE.test(children) ? FittedText : AppText;
  return <ValueText {...props}>{shortenResult(children, MAX_VALUE_LENGTH)}</ValueText>;
}

const styles = StyleSheet.create({
  // A gap or a margin would throw the list's measurements off.
  cell: { paddingBottom: SPACE.sm },
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    paddingRight: SPACE.xs,
  },
});
