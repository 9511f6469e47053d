import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { CORNER, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Quiet actions under a rule, at the foot of what they act on. */
export function ActionRow(props: ViewProps): ReactNode {
  return <View style={[styles.row, { borderColor: useTheme().colors.line }]} {...props} />;
}

interface ActionProps extends Omit<TouchableProps, 'children' | 'style'> {
  readonly label: string;
  readonly icon: IconName;
}

export function Action({ label, icon, ...props }: ActionProps): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.action} {...props}>
      <Icon name={icon} tone="accent" />
      <AppText variant="caption">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.md,
    marginBottom: -SPACE.sm,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
  },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACE.xs,
    borderRadius: CORNER.md,
  },
});
