import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const LABEL_TONES = { solid: 'onAccent', tinted: 'accent', outline: 'text', danger: 'danger' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  readonly icon?: IconName;
  /** `solid` is for a screen's one main action. */
  readonly look?: keyof typeof LABEL_TONES;
  /** Shares out the spare width of its row. */
  readonly grow?: boolean;
}

export function Button({ label, icon, look = 'solid', grow, style, ...props }: ButtonProps): ReactNode {
  const styles = useStyles();
  const tone = LABEL_TONES[look];
  return (
    <Touchable aria-label={label} style={[styles.pill, styles[look], grow && styles.grow, style]} {...props}>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText variant={look === 'solid' ? 'heading' : 'label'} tone={tone} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, accent }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.round,
    borderWidth: 1,
  },
  solid: {
    minHeight: 48,
    paddingHorizontal: SPACE.xl,
    backgroundColor: accent.solid,
    borderColor: accent.solid,
  },
  tinted: { backgroundColor: accent.tint, borderColor: accent.line },
  outline: { backgroundColor: colors.card, borderColor: colors.line },
  danger: { backgroundColor: colors.dangerTint, borderColor: colors.danger },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
}));
