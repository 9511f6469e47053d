import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon } from './icon';

interface BlankSlateProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message?: string;
  readonly action?: { readonly label: string; readonly icon?: IconName; readonly onPress: () => void };
}

/** What an empty list shows, with what to do next. */
export function BlankSlate({ icon, title, message, action }: BlankSlateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.slate}>
      <View style={styles.halo}>
        <View style={styles.disc}>
          <Icon name={icon} size={30} tone="accent" />
        </View>
      </View>
      <AppText variant="title" centered style={styles.words}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="muted" centered style={styles.words}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles(({ accent, textScale }) => ({
  slate: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xl, paddingHorizontal: SPACE.lg },
  halo: { padding: SPACE.md, borderRadius: CORNER.round, backgroundColor: accent.glow },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: accent.line,
    backgroundColor: accent.tint,
  },
  words: { width: '100%', maxWidth: 300 * textScale },
  action: { marginTop: SPACE.sm },
}));
