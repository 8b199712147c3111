import { spaced } from './lettering';
import { circle, placed, rect, repeat, shape, stroke } from './shapes';

export const ALDER = {
  green: '#14594a',
  orange: '#e8833a',
  cream: '#f5ecd9',
  navy: '#17303f',
  rust: '#93321f',
  sage: '#8fb8a0',
  sky: '#cfe5e6',
  gold: '#f3c064',
  kraft: '#cfa971',
  pine: '#0b3a31',
  white: '#ffffff',
};

/** The brand's tree, standing on x, y. */
export const tree = (x: number, y: number, height: number, fill: string) =>
  placed(
    x,
    y,
    height / 100,
    shape('M0 -100L23 -66H12L33 -38H19L42 -11H6V0H-6V-11H-42L-19 -38H-33L-12 -66H-23Z', fill),
  );

export const wordmark = (x: number, y: number, size: number, fill: string) =>
  tree(x + size * 0.7, y + size * 0.25, size * 1.7, fill) +
  spaced('ALDER OUTFITTERS', x + size * 1.9, y, size, fill);

export const forest = (width: number, y: number, height: number, fill: string) =>
  repeat(Math.ceil(width / (height * 0.42)) + 1, index =>
    tree(index * height * 0.42, y, height * (0.8 + 0.2 * Math.sin(index * 2.3)), fill),
  );

export const specks = (w: number, h: number, radius: number, fill: string) =>
  repeat(46, index =>
    circle(
      ((index * 0.755) % 1) * w,
      ((index * index * 0.137) % 1) * h,
      radius * (0.5 + (index % 3) / 3),
      fill,
    ),
  );

/** A map's height lines around a summit. */
export const contours = (x: number, y: number, colour: string, rings = 16) =>
  repeat(rings, ring => {
    const points = repeat(90, step => {
      const angle = (step / 90) * 2 * Math.PI;
      const reach =
        (30 + ring * 36) * (1 + 0.14 * Math.sin(3 * angle + ring / 5) + 0.06 * Math.cos(5 * angle));
      return `${Math.round(x + reach * Math.cos(angle))} ${Math.round(y + reach * Math.sin(angle))} `;
    });
    return stroke(`M${points}Z`, colour, 3);
  });

/* Each scene fills 600 x 500, and leaves its sky clear. */

export const peaks = (sun: string, far: string, near: string, ground: string) =>
  circle(430, 110, 92, sun) +
  shape('M0 230L170 40L300 200L390 120L600 300V500H0Z', far) +
  shape('M170 40L232 116L196 104L172 136L146 102L108 109Z', ALDER.white) +
  shape('M170 40L300 200L380 330H210L172 136Z', '#00000018') +
  shape('M0 300L90 240L250 340L440 230L600 330V500H0Z', near) +
  forest(570, 422, 96, ground) +
  rect(0, 408, 600, 93, ground);

export const lake = () =>
  circle(300, 170, 120, ALDER.orange) +
  shape('M0 60L130 140L250 220H0ZM600 40L470 130L340 220H600Z', ALDER.green) +
  rect(0, 218, 600, 283, '#2b7a82') +
  repeat(4, row => rect(220 + row * 16, 236 + row * 20, 160 - row * 32, 7, ALDER.gold, 4)) +
  circle(262, 306, 15, ALDER.navy) +
  shape('M240 380L248 326H276L288 380Z', ALDER.navy) +
  shape('M120 350Q300 392 480 350Q460 410 400 410H200Q140 410 120 350Z', ALDER.cream) +
  stroke('M296 316L226 424', ALDER.navy, 7);

export const camp = () =>
  circle(470, 70, 52, ALDER.cream) +
  shape('M0 250L140 120L270 230L400 150L600 290V500H0Z', '#28505f') +
  tree(70, 410, 250, ALDER.pine) +
  tree(525, 410, 190, ALDER.pine) +
  rect(0, 385, 600, 116, ALDER.pine) +
  shape('M270 230L380 244L480 392L380 404Z', '#c4652a') +
  shape('M270 230L390 404H150Z', ALDER.orange) +
  shape('M270 286L316 404H224Z', ALDER.gold);

/** Fills 320 x 270. */
export const boot = (upper: string, sole: string, laces: string) =>
  shape('M20 10L80 24L140 0L160 80Q190 130 270 150Q316 164 316 226H10Q0 170 22 120Z', upper) +
  shape('M4 220H320V256H130L116 244H96V256H4Z', sole) +
  repeat(8, lug =>
    lug === 3 ? '' : rect(8 + lug * 40 - (lug < 3 ? lug * 8 : 0), 254, 24, 14, sole, 3),
  ) +
  repeat(4, lace =>
    stroke(`M${116 + lace * lace * 5 + lace * 8} ${56 + lace * 30}l30 -16`, laces, 8),
  ) +
  stroke('M22 150Q90 150 96 216', laces, 4, '2 12');

/** A dotted route within 240 x 400. */
export const trail = (colour: string, stops: string) =>
  stroke('M20 390C220 360 240 270 120 220S40 70 220 10', colour, 8, '2 16') +
  circle(20, 390, 16, stops) +
  circle(120, 220, 16, stops) +
  circle(220, 10, 16, stops);
