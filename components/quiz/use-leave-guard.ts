import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { useUnloadGuard } from '@/hooks/use-unload-guard';
import { isFinished } from '@/lib/quiz/play';
import { confirm } from '@/stores/confirm';
import { closeQuiz, useQuiz } from '@/stores/quiz';
import { dismissToast, showToast } from '@/stores/toast';

const PAUSED = 'Quiz paused';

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

/** The router can't hold up a browser's own Back button, so a quiz left that way waits to be taken up again. */
function offerToResume(): void {
  const { quiz } = useQuiz.getState();
  if (!quiz || isFinished(quiz)) return;
  showToast({ message: PAUSED, action: { label: 'Resume', run: () => router.navigate('/tools/quiz') } });
}

/** Asks before Back, a swipe or a closing tab takes the player out of a quiz. */
export function useLeaveGuard(underWay: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    dismissToast(PAUSED);
    return offerToResume;
  }, []);
  useUnloadGuard(underWay);
  usePreventRemove(underWay, async ({ data }) => {
    if (await askToEndQuiz()) navigation.dispatch(data.action);
  });
}
