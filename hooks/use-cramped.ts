import { useEffect, useState } from 'react';
import { Dimensions, Keyboard } from 'react-native';

/** A title, a field, a row of buttons and the symbol keys. */
const COMFORTABLE_HEIGHT = 280;

/** True while the keyboard leaves room for little more than a field, as it does on a phone's side. */
export function useCramped(): boolean {
  const [cramped, setCramped] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setCramped(Dimensions.get('window').height - endCoordinates.height < COMFORTABLE_HEIGHT),
      ),
      Keyboard.addListener('keyboardDidHide', () => setCramped(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return cramped;
}
