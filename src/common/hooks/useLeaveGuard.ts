import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

interface Question {
  onKeep: () => void;
  onDiscard: () => void;
}

/** Holds the screen while it has unsaved edits. Gives the question to ask, when there is one. */
export function useLeaveGuard(unsaved: boolean): Question | null {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => {
    setLeaving(data.action);
    // A browser's history can close a screen in another tab, where the question would go unseen.
    if (!navigation.isFocused()) {
      navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
    }
  });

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
