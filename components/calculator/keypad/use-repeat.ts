import { useEffect, useState } from 'react';
import type { PressableProps } from 'react-native';

const HOLD_MS = 400;
const REPEAT_MS = 70;

/** Props that make a control act again and again for as long as it is held. */
export function useRepeat(
  act: () => void,
): Pick<PressableProps, 'delayLongPress' | 'onLongPress' | 'onPressOut'> {
  const [held, setHeld] = useState(false);
  useEffect(() => {
    if (!held) return undefined;
    const timer = setInterval(act, REPEAT_MS);
    return () => clearInterval(timer);
  }, [held, act]);
  return {
    delayLongPress: HOLD_MS,
    onLongPress: () => {
      act();
      setHeld(true);
    },
    onPressOut: () => setHeld(false),
  };
}
