import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

interface BoxActionProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  readonly verb: string;
  /** The label of the box, which tells its buttons from those of another. */
  readonly box: string;
  readonly icon: IconName;
}

/** A narrow button, so that four fit under a box on a small phone. */
export function BoxAction({ verb, box, icon, ...props }: BoxActionProps): ReactNode {
  return (
    <Touchable aria-label={`${verb} ${box}`} style={useStyles().action} {...props}>
      <Icon name={icon} size={18} tone="accent" />
      <AppText variant="caption">{verb}</AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
