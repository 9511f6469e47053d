import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  readonly icon?: IconName;
  /** With this it is a checkbox, unless `role` says radio; without, a button. */
  readonly checked?: boolean;
}

export function Chip({ label, icon, checked, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      style={styles.target}
      {...props}
    >
      <View style={[styles.face, checked && styles.checked]}>
        {icon && <Icon name={icon} size={16} tone={checked ? 'onAccent' : 'muted'} />}
        <AppText variant="label" tone={checked ? 'onAccent' : 'text'} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export interface ChipRowProps extends Omit<ViewProps, 'style'> {
  /** One line that scrolls sideways, where it would otherwise wrap. */
  readonly scroll?: boolean;
}

export function ChipRow({ scroll, ...props }: ChipRowProps): ReactNode {
  const styles = useStyles();
  if (!scroll) return <View style={[styles.row, styles.wrap]} {...props} />;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      <View style={[styles.row, styles.inset]} {...props} />
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, accent }) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACE.xs },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  checked: { backgroundColor: accent.solid, borderColor: accent.solid },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', columnGap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  // Runs through the padding of its pane or card, so chips scroll out at the edge.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  inset: { paddingHorizontal: SPACE.lg },
}));
