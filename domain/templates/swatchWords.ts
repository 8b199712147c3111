import { dotted } from '../words';
import type { Swatch } from './brandKit';

/** "PANTONE 343 C · C78 M0 Y17 K65" */
export function formatInks({ cmyk: [c, m, y, k], spot }: Swatch): string {
  return dotted(spot, `C${c} M${m} Y${y} K${k}`);
}
