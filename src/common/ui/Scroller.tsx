import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

export const SCROLLING = {
  // Otherwise the first tap on a button only closes the keyboard.
  keyboardShouldPersistTaps: 'handled',
  // Otherwise Android gives every drag to the page around it, whenever that page overflows.
  nestedScrollEnabled: true,
} as const;

/** The app's ScrollView. */
export function Scroller(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return <ScrollView {...SCROLLING} {...props} />;
}
