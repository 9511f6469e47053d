import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Fill } from './row';

const ICONS = {
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} as const;

interface NoticeProps {
  readonly tone: keyof typeof ICONS;
  readonly message: string;
  readonly hint?: string;
}

export function Notice({ tone, message, hint }: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.notice, styles[tone]]}>
      <Icon name={ICONS[tone]} tone={tone} />
      <Fill>
        <AppText variant="label" tone={tone}>
          {message}
        </AppText>
        {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
      </Fill>
    </View>
  );
}

const useStyles = themedStyles(({ colors, accent }) => ({
  notice: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderRadius: CORNER.md, borderWidth: 1 },
  accent: { backgroundColor: accent.tint, borderColor: accent.line },
  success: { backgroundColor: colors.successTint, borderColor: colors.success },
  warning: { backgroundColor: colors.warningTint, borderColor: colors.warning },
  danger: { backgroundColor: colors.dangerTint, borderColor: colors.danger },
}));
