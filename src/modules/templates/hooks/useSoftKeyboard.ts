import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function watchKeyboard(notify: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', notify),
    Keyboard.addListener('keyboardDidHide', notify),
  ];
  return () => listeners.forEach(listener => listener.remove());
}

/** Whether the on-screen keyboard is showing. A browser never says so. */
export function useSoftKeyboard(): boolean {
  return useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
}
