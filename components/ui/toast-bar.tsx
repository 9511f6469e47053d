import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { themedStyles } from '@/hooks/use-theme';
import { dismissToast, type Toast } from '@/stores/toast';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Row } from './row';

/** Under the header, where it covers neither navigation, the keys nor the keyboard. */
const DROP = 64;

function readingTimeMs({ message, tone, action }: Toast): number {
  return (action || tone === 'error' ? 8000 : 1500) + 60 * message.length;
}

export function ToastBar({ toast }: { readonly toast: Toast }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { message, action } = toast;
  const isError = toast.tone === 'error';
  const isPassing = !isError && !action && !toast.lasting;
  useAnnouncement(message);

  useEffect(() => {
    if (toast.lasting) return undefined;
    const timer = setTimeout(() => dismissToast(toast.message), readingTimeMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  const act = (): void => {
    dismissToast(message);
    action?.run();
  };

  return (
    <View style={[styles.stage, isPassing ? styles.untouchable : styles.touchable, { top: top + DROP }]}>
      <Row role={isError ? 'alert' : 'status'} style={[styles.toast, isError && styles.error]}>
        <Icon name={isError ? 'alert-circle' : 'information-circle'} tone={isError ? 'danger' : 'accent'} />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
        {action && <Button label={action.label} look="tinted" onPress={act} />}
        {!isPassing && (
          <IconButton icon="close" label="Dismiss" look="bare" onPress={() => dismissToast(message)} />
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ colors, accent }) => ({
  stage: { position: 'absolute', left: SPACE.md, right: SPACE.md, alignItems: 'center' },
  touchable: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    padding: SPACE.xs,
    paddingLeft: SPACE.md,
    borderRadius: CORNER.xl,
    borderWidth: 1,
    borderColor: accent.solid,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px -10px ${colors.scrim}`,
  },
  error: { borderColor: colors.danger },
  message: { flexShrink: 1, maxWidth: 440, paddingVertical: SPACE.sm, paddingRight: SPACE.md },
}));
