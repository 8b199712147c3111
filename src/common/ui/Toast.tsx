import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { corner, FLOATING, makeStyles, space } from '../../theme';
import { Txt } from './Txt';

const SHOWN_MS = 3_500;

const useToast = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

/** Briefly reports that something worked. Failures stay on screen, in a Notice. */
export function announce(message: string): void {
  useToast.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toast } = useToast();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { top: top + space.md }]}>
      {toast && (
        <View style={styles.toast}>
          <Txt kind="strong" ink="card">
            {toast.message}
          </Txt>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...FLOATING,
    paddingHorizontal: space.lg,
    paddingVertical: space.ms,
    borderRadius: corner.xl,
    backgroundColor: theme.text,
  },
}));
