import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/**
 * The part of the window that the keyboard leaves free. Neither iOS nor edge-to-edge Android resizes
 * a window for it. React Native measures this view against its parent, so it is right only at the
 * root of a window: the app has one and each `Overlay` has one, and a screen needs none.
 */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {/* What is positioned absolutely would ignore the padding. */}
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: 'box-none' } });
