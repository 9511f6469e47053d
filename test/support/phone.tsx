import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppRoot } from '@/components/root/app-root';
import { evaluate, type Engine } from '@/engine';
import { useQuestions } from '@/stores/confirm';
import { resetDrafts } from '@/stores/drafts';
import { useLine } from '@/stores/line';
import { useToasts } from '@/stores/toast';

import { createMemoryStorage } from './memory-storage';

/** Lets timers and promises run. The router's test renderer uses fake timers. */
export const settle = (ms = 300) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the whole app at a route. `stored` seeds collections by name; `storage` restarts on an earlier one. */
export async function launchApp(
  path = '/',
  {
    stored = {} as Record<string, unknown>,
    storage = createMemoryStorage(
      Object.fromEntries(Object.entries(stored).map(([name, value]) => [`calc.v1.${name}`, value])),
    ),
    engine = { evaluate } as Engine,
  } = {},
) {
  resetDrafts();
  useLine.setState(useLine.getInitialState(), true);
  useToasts.setState({ toasts: [] });
  useQuestions.setState({ questions: [] });
  const Layout = () => <AppRoot storage={storage} engine={engine} />;
  renderRouter({ appDir: 'app', overrides: { _layout: Layout } }, { initialUrl: path });
  await settle();
  return storage;
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}
