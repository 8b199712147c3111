import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

interface Question {
  onKeep: () => void;
  onDiscard: () => void;
}

/** Holds the screen while it has unsaved edits. Gives the question to ask, when there is one. */
export function useLeaveGuard(unsaved: boolean): Question | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return (
    leaving && {
      onKeep: () => setLeaving(null),
      onDiscard() {
        setLeaving(null);
        navigation.dispatch(leaving);
      },
    }
  );
}
