import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { CROPMARK_BRANDING } from '../../../../domain/organisation/organisation';

const CROP_MARKS =
  'M15.5 0v10M36.5 0v10M15.5 42v10M36.5 42v10M0 15.5h10M0 36.5h10M42 15.5h10M42 36.5h10';

export function CropmarkLogo({ size, ink }: { size: number; ink: string }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 52 52">
      <Path d={CROP_MARKS} stroke={ink} strokeWidth={3} />
      <Rect x={14} y={14} width={24} height={24} fill={CROPMARK_BRANDING.accentColor} />
    </Svg>
  );
}
