import type { CSSProperties, ReactElement } from 'react';
import type { BitmapProps } from '../bitmap';

/** react-native-web's Image loads each address three times, which costs a scrolling grid frames. */
export function WebBitmap({ uri, label = '' }: BitmapProps): ReactElement {
  return <img src={uri} alt={label} decoding="async" draggable={false} style={FILLING} />;
}

const FILLING: CSSProperties = { flex: 1, width: '100%', objectFit: 'contain', contain: 'strict' };
