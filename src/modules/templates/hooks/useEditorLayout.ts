import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../../common/hooks/useLayout';

/** Below this height, a panel under the page would leave no room for either. */
const STACKING_HEIGHT = 560;

/** `beside`: the tools and the panel flank the page. Otherwise they are above and under it. */
export function useEditorLayout(): { beside: boolean; narrow: boolean } {
  const { wide, narrow, textScale } = useLayout();
  const { height } = useWindowDimensions();
  return { beside: wide || (!narrow && height < STACKING_HEIGHT * textScale), narrow };
}
