import intersection from 'lodash/intersection';
import without from 'lodash/without';
import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { corner, FLOATING, makeStyles, space } from '../../theme';
import { useLayout } from '../hooks/useLayout';
import { Txt } from './Txt';

const SHOWN_MS = 3_500;

// It floats above the buttons that a screen pins to its foot, and the tabs under those.
const PINNED_BUTTONS_HEIGHT = 112;
const BOTTOM_TABS_HEIGHT = 64;

interface Toasts {
  /** The app's, and then one for each open dialog. */
  hosts: string[];
  /** It remembers the hosts of its moment, so that it never covers a dialog opened later. */
  toast: { message: string; hosts: string[] } | null;
}

const useToast = create<Toasts>(() => ({ hosts: [], toast: null }));

/** Briefly reports that something worked. Failures stay on screen, in a Notice. */
export function announce(message: string): void {
  useToast.setState(({ hosts }) => ({ toast: { message, hosts } }));
  AccessibilityInfo.announceForAccessibility(message);
}

/** Nothing can be drawn over a modal, so each has a host, and the topmost shows the toast. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const tabsHeight = useLayout().wide ? 0 : BOTTOM_TABS_HEIGHT;
  const bottom = useSafeAreaInsets().bottom + tabsHeight + PINNED_BUTTONS_HEIGHT;
  const id = useId();
  useEffect(() => {
    useToast.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useToast.setState(({ hosts }) => ({ hosts: without(hosts, id) }));
  }, [id]);
  const toast = useToast(({ hosts, toast: latest }) =>
    intersection(hosts, latest?.hosts).at(-1) === id ? latest : null,
  );
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { bottom }]}>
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
    maxWidth: 560,
    paddingHorizontal: space.lg,
    paddingVertical: space.ms,
    borderRadius: corner.xl,
    backgroundColor: theme.text,
  },
}));
