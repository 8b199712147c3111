import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { CROPMARK_BRANDING } from '../../../../domain/organisation/organisation';

const CROP_MARKS = 'M14 1v9M34 1v9M14 38v9M34 38v9M1 14h9M1 34h9M38 14h9M38 34h9';

export function CropmarkLogo({ size, ink }: { size: number; ink: string }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d={CROP_MARKS} stroke={ink} strokeWidth={Math.min(2.5, 150 / size)} />
      <Rect x={14} y={14} width={20} height={20} fill={CROPMARK_BRANDING.accentColor} />
    </Svg>
  );
}
