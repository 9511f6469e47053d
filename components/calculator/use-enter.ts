import { useCallback } from 'react';

import { vibrate } from '@/hooks/feedback';
import { useEvaluate } from '@/hooks/use-evaluate';
import { enterLine } from '@/stores/entered-lines';

/** What Enter does, on the keypad or a keyboard. */
export function useEnter(): () => void {
  const evaluate = useEvaluate();
  return useCallback(async () => {
    const outcome = await enterLine(evaluate);
    if (outcome?.ok === false) vibrate('wrong');
  }, [evaluate]);
}
