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

test.each(['#fff3a3', '#ffffff', '#14594a'])('the tint of %s shows on a card', primaryColor => {
  const { brandTint, card } = paletteFor({ primaryColor, accentColor: '#000000' }, false);
  expect(colord(brandTint).contrast(card)).toBeGreaterThanOrEqual(1.15);
});

test('a black brand turns white in the dark, and a dark green stays green', () => {
  const inTheDark = primaryColor => paletteFor({ primaryColor, accentColor: '#000000' }, true);
  expect(inTheDark('#16181d')).toMatchObject({ brand: '#f2f3f5', brandText: '#f2f3f5' });
  expect(colord(inTheDark('#14594a').brand).hue()).toBeCloseTo(colord('#14594a').hue(), -1);
});
