import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export interface SystemKeyboard {
  /** The user has asked for it in place of the keypad. */
  readonly isWanted: boolean;
  readonly toggle: () => void;
}

export function useSystemKeyboard(): SystemKeyboard {
  const [isWanted, setWanted] = useState(false);

  // Putting the keyboard away, as Android's Back does, brings the keypad back.
  useEffect(() => {
    if (!isWanted) return undefined;
    let hasShown = false;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => (hasShown = true)),
      Keyboard.addListener('keyboardDidHide', () => hasShown && setWanted(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isWanted]);

  return { isWanted, toggle: () => setWanted(!isWanted) };
}
