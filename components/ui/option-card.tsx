import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';

import { AppText } from './app-text';
import { useCardStyles } from './card';
import { Icon } from './icon';
import { IconSquare } from './icon-square';
import { Fill } from './row';
import { Touchable, type TouchableProps } from './touchable';

interface OptionCardProps extends Omit<TouchableProps, 'children'> {
  readonly title: string;
  readonly description?: string;
  readonly icon?: IconName;
  /** With this it is a radio; without, a button. */
  readonly checked?: boolean;
  readonly trailing?: ReactNode;
}

/** A tappable card: one option of several, or an action in a list. */
export function OptionCard({
  title,
  description,
  icon,
  checked,
  trailing,
  style,
  ...props
}: OptionCardProps): ReactNode {
  const { card, chosen } = useCardStyles();
  const isAction = checked === undefined;
  const optionLook = checked ? 'solid' : 'plain';
  return (
    <Touchable
      role={isAction ? 'button' : 'radio'}
      aria-checked={checked}
      style={[card, styles.option, checked && chosen, style]}
      {...props}
    >
      {icon && <IconSquare icon={icon} look={isAction ? 'tinted' : optionLook} />}
      <Fill>
        <AppText variant="heading" tone={checked ? 'accent' : 'text'}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" tone="muted">
            {description}
          </AppText>
        )}
      </Fill>
      {trailing}
      {checked && <Icon name="checkmark-circle" size={22} tone="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
});
