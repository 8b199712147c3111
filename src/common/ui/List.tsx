import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { SCROLLING } from './Scroller';

// Otherwise a row that arrives at the top is scrolled out of sight.
const UNANCHORED = { disabled: true };

/** The app's FlashList. Its parent must have a height of its own. */
export function List<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }): ReactElement {
  return <FlashList {...SCROLLING} maintainVisibleContentPosition={UNANCHORED} {...props} />;
}
