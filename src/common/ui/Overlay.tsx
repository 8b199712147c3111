import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { makeStyles } from '../../theme';
import { IconsOnly } from './Button';

interface Props {
  label: string;
  /** Called for Escape, Android's Back and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

/** Dims the app and keeps its children clear of the keyboard. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <IconsOnly value={false}>{children}</IconsOnly>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(theme => ({
  scrim: { backgroundColor: theme.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
