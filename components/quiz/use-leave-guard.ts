import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useUnloadGuard } from '@/hooks/use-unload-guard';
import { confirm } from '@/stores/confirm';
import { closeQuiz } from '@/stores/quiz';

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
