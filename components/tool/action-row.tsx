import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

interface ActionRowProps {
  /** Sets it apart as the foot of its card. */
  readonly ruled?: boolean;
  readonly children: ReactNode;
}

/** Quiet actions, under what they act on. */
export function ActionRow({ ruled, children }: ActionRowProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.row, ruled && styles.ruled]}>{children}</View>;
}

interface ActionProps extends Omit<TouchableProps, 'children' | 'style'> {
  readonly label: string;
  readonly icon: IconName;
}

export function Action({ label, icon, ...props }: ActionProps): ReactNode {
  return (
    <Touchable aria-label={label} style={useStyles().action} {...props}>
      <Icon name={icon} tone="accent" />
      <AppText variant="caption">{label}</AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md, marginBottom: -SPACE.xs },
  ruled: { paddingTop: SPACE.md, borderTopWidth: 1, borderColor: colors.line },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACE.xs,
    borderRadius: CORNER.md,
  },
}));
