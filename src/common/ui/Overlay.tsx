import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { makeStyles } from '../../theme';
import { useTakesTaps } from '../hooks/useTakesTaps';
import { AboveKeyboard } from './AboveKeyboard';
import { IconsOnly } from './Button';
import { ToastHost } from './Toast';

interface Props {
  label: string;
  /** Called for Escape, Android's Back and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

/** Dims the app and keeps its children clear of the keyboard. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const takesTaps = useTakesTaps();
  // It would never learn of a keyboard that was already up for a field behind it.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
  return (
    <Modal
      // A link or a browser's Back can show another screen. This then waits with its own.
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => takesTaps}
        onResponderRelease={onClose}
      />
      <AboveKeyboard>
        <IconsOnly value={false}>{children}</IconsOnly>
        <ToastHost />
      </AboveKeyboard>
    </Modal>
  );
}

const useStyles = makeStyles(theme => ({ scrim: { backgroundColor: theme.scrim } }));
