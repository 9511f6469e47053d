import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BrandMark } from '@/components/ui/brand-mark';
import { IconButton } from '@/components/ui/icon-button';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

const DESTINATIONS = [
  { label: 'History', icon: 'time-outline', route: '/history' },
  { label: 'Definitions', icon: 'code-slash-outline', route: '/definitions' },
  { label: 'Tools', icon: 'grid-outline', route: '/tools' },
  { label: 'Help', icon: 'help-circle-outline', route: '/help' },
  { label: 'Settings', icon: 'settings-outline', route: '/settings' },
] as const;

/** Narrower than this, the mark stands without its word. */
const WORDMARK_FROM_WIDTH = 356;

export function HomeHeader({ width }: { readonly width: number }): ReactNode {
  const { isTablet } = useLayout();
  return (
    <View style={[styles.bar, isTablet && styles.roomy]}>
      <View accessible role="heading" aria-level={1} aria-label="Mantissa" style={styles.brand}>
        <BrandMark size={30} />
        {width >= WORDMARK_FROM_WIDTH && (
          <AppText variant="title" style={styles.wordmark}>
            Mantissa
          </AppText>
        )}
      </View>
      {DESTINATIONS.map(({ label, icon, route }) => (
        <IconButton key={route} icon={icon} label={label} onPress={() => router.navigate(route)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingLeft: SPACE.sm, paddingRight: 5, paddingVertical: SPACE.xs },
  roomy: { paddingLeft: SPACE.lg, paddingRight: 13 },
  brand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, overflow: 'hidden' },
  // A logo, so it keeps its size whatever the text size.
  wordmark: { fontSize: 19, lineHeight: 26, letterSpacing: -0.3 },
});
