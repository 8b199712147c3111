import { useWindowDimensions } from 'react-native';

export interface Layout {
  /** A tablet in landscape: a sidebar, and lists beside their detail. */
  wide: boolean;
  /** A phone, or half of a split view. */
  narrow: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { wide: width >= 1_000, narrow: width < 680 };
}
