import { colord } from 'colord';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { moodColours, paletteFor } from '../../src/theme/palette';

const anyColour = fc.nat(0xffffff).map(rgb => `#${rgb.toString(16).padStart(6, '0')}`);

test('text reaches WCAG AA for any brand, in light and dark', () => {
  fc.assert(
    fc.property(anyColour, anyColour, fc.boolean(), (primaryColor, accentColor, dark) => {
      const palette = paletteFor({ primaryColor, accentColor }, dark);
      const grounds = [palette.page, palette.card, palette.well];
      const pairs = [
        [palette.onBrand, palette.brand],
        ...grounds.flatMap(ground =>
          [palette.text, palette.quiet, palette.brandText].map(ink => [ink, ground]),
        ),
        ...(['brand', 'good', 'caution', 'danger', 'info'] as const).map(mood =>
          Object.values(moodColours(palette, mood)),
        ),
      ];
      expect(pairs.filter(([ink, ground]) => colord(ink).contrast(ground) < 4.5)).toEqual([]);
    }),
    {
      numRuns: 300,
      examples: [
        ['#ffe45c', '#ffffff', false],
        ['#000000', '#000000', true],
        ['#777777', '#777777', false],
      ],
    },
  );
});
