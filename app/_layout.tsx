import AsyncStorage from '@react-native-async-storage/async-storage';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppRoot } from '@/components/root/app-root';
import { evaluate, type Engine } from '@/engine';

const ENGINE: Engine = { evaluate };

void preventAutoHideAsync();

export default function Root(): ReactNode {
  return <AppRoot storage={AsyncStorage} engine={ENGINE} />;
}
