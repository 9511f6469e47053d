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
import { FONTS_SETTLED } from './fonts';

/** Work that can wait leaves this long for the first frame to be drawn. */
const FIRST_FRAME_MS = 100;

interface AppRootProps {
  readonly storage: KeyValueStorage;
  readonly engine: Engine;
}

/** Draws nothing until the settings are read, so the first frame is already the user's own. */
export function AppRoot({ storage, engine }: AppRootProps): ReactNode {
  const [ready, setReady] = useState(false);
  useUnloadGuard(useSaveFailed());

  useEffect(() => {
    void Promise.all([FONTS_SETTLED, loadStores(storage)]).then(() => setReady(true));
  }, [storage]);

  useEffect(() => {
    if (!ready) return undefined;
    hideSplash();
    const timer = setTimeout(() => measureAhead(useHistory.getState().records), FIRST_FRAME_MS);
    return () => clearTimeout(timer);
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
