import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// The layout moves on these: iOS tells before the keyboard slides, and Android only after.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Whether the on-screen keyboard is showing. A browser never says so. */
export function useSoftKeyboard(): boolean {
  const [shown, setShown] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setShown(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setShown(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return shown;
}
