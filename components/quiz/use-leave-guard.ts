import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { confirm } from '@/stores/confirm';
import { closeQuiz } from '@/stores/quiz';

import { useUnloadGuard } from './use-unload-guard';

export async function askToEndQuiz(): Promise<boolean> {
  const confirmed = await confirm({
    title: 'End this quiz?',
    message: "It isn't finished, so your answers won't be saved.",
    confirmLabel: 'End quiz',
    cancelLabel: 'Keep playing',
    destructive: true,
  });
  if (confirmed) closeQuiz();
  return confirmed;
}

/** Asks before Back, a swipe or a closing tab takes the player out of a quiz. */
export function useLeaveGuard(underWay: boolean): void {
  const navigation = useNavigation();
  useUnloadGuard(underWay);
  usePreventRemove(underWay, async ({ data }) => {
    if (await askToEndQuiz()) navigation.dispatch(data.action);
  });
}
