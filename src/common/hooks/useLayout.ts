import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';
import { LARGEST_TEXT_SCALE } from '../../theme';

export interface Layout {
  /** A tablet in landscape: a sidebar, and lists beside their detail. */
  wide: boolean;
  /** A phone, or half of a split view. */
  narrow: boolean;
  /** How much the device's setting enlarges text. */
  textScale: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const textScale = clamp(fontScale, 1, LARGEST_TEXT_SCALE);
  // Large text fits as few words in a line as a smaller screen does, and in the end needs its layout.
  const room = width / textScale;
  return { wide: width >= 1_000 && room >= 860, narrow: room < 680, textScale };
}
