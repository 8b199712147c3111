import type { Palette } from './palette';
import { corner, space } from './scales';

/**
 * gluestack's theme. On native it does not re-colour when this changes after sign-in, so the
 * wrappers in common/ui also pass the palette's colours to each control.
 */
export function controlsConfig(colors: Palette): object {
  return {
    aliases: {},
    tokens: { colors, space, radii: corner },
    components: {
      Button: {
        theme: {
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          backgroundColor: '$brand',
          borderWidth: 1,
          ':active': { opacity: 0.75 },
          ':disabled': { opacity: 0.5 },
        },
      },
    },
  };
}
