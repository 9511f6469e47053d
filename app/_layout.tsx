import AsyncStorage from '@react-native-async-storage/async-storage';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppRoot } from '@/components/root/app-root';
// Starts the fonts loading while the router sets itself up.
import '@/components/root/fonts';
import { evaluate, type Engine } from '@/engine';

// Wrapped, so that the evaluator loads with the first line rather than before the first frame.
const ENGINE: Engine = { evaluate: (...request) => evaluate(...request) };

void preventAutoHideAsync();

export default function Root(): ReactNode {
  return <AppRoot storage={AsyncStorage} engine={ENGINE} />;
}
