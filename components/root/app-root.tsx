import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { MessageLayer } from '@/components/ui/message-layer';
import type { Engine } from '@/engine';
import { ActiveEngine } from '@/hooks/use-evaluate';
import { useUnloadGuard } from '@/hooks/use-unload-guard';
import { measureAhead } from '@/lib/storage/size';
import type { KeyValueStorage } from '@/lib/storage/storage';
import { useHistory } from '@/stores/history';
import { loadStores, useSaveFailed } from '@/stores/load';

import { ChosenTheme } from './chosen-theme';

const FONT_FILES = {
  SpaceGrotesk_400Regular,
  SpaceGrotesk_500Medium,
  SpaceGrotesk_600SemiBold,
  SpaceGrotesk_700Bold,
  ...Ionicons.font,
};

interface AppRootProps {
  readonly storage: KeyValueStorage;
  readonly engine: Engine;
}

/** Draws nothing until the settings are read, so the first frame is already the user's own. */
export function AppRoot({ storage, engine }: AppRootProps): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [storesLoaded, setStoresLoaded] = useState(false);
  const ready = storesLoaded && (fontsLoaded || fontError !== null);
  useUnloadGuard(useSaveFailed());

  useEffect(() => {
    void loadStores(storage).then(() => setStoresLoaded(true));
  }, [storage]);

  useEffect(() => {
    if (!ready) return;
    hideSplash();
    measureAhead(useHistory.getState().records);
  }, [ready]);

  if (!ready) return null;
  return (
    <ActiveEngine value={engine}>
      <ChosenTheme>
        <Stack screenOptions={{ headerShown: false }} />
        <MessageLayer />
      </ChosenTheme>
    </ActiveEngine>
  );
}
