import { carrierBag, disc, paperCup, poster, rollUp, sheet, tentCard, walletCard } from './formats';
import { body, headline, spaced } from './lettering';
import { circle, circlePath, placed, rect, repeat, shape, stroke, turned } from './shapes';

export const ZEST = {
  yellow: '#ffe45c',
  purple: '#5b2a86',
  pink: '#ff7a8a',
  lime: '#8fce4a',
  orange: '#ffa23a',
  pith: '#fffbea',
};
const { yellow, purple, pink, lime, orange, pith } = ZEST;

export const citrus = (x: number, y: number, radius: number, flesh: string) =>
  placed(
    x,
    y,
    radius / 100,
    circle(0, 0, 100, flesh),
    circle(0, 0, 90, pith),
    repeat(8, segment => turned(segment * 45, shape('M0 -10L-27 -76Q0 -88 27 -76Z', flesh))),
  );

/** Fills 240 x 440. */
const glass = (juice: string) =>
  stroke('M130 200L156 30L216 6', pith, 16) +
  citrus(30, 120, 64, lime) +
  shape('M10 110H230L200 440H40Z', pith) +
  shape('M27 160Q80 140 120 160T213 160L189 426H51Z', juice) +
  repeat(5, bubble => circle(84 + ((bubble * 47) % 84), 210 + bubble * 42, 8, '#ffffff88'));

export const zestArtwork = {
  poster: [
    poster(
      yellow,
      citrus(450, 720, 250, pink),
      citrus(110, 620, 150, orange),
      citrus(130, 860, 120, lime),
      headline('Squeeze\nthe day', 42, 160, 122, purple),
      body('Cold-pressed every morning', 46, 360, 30, purple),
      spaced('ZEST BAR', 46, 420, 24, purple),
    ),
  ],
  menu: [
    sheet(636, 900)(
      pith,
      rect(0, 0, 636, 250, purple),
      citrus(550, 80, 140, yellow),
      headline('Juices', 46, 190, 112, yellow),
      ...[
        ['Green Park', '£5.20', lime],
        ['Pink Portobello', '£5.50', pink],
        ['Carrot Circus', '£4.90', orange],
        ['Berry Borough', '£5.80', purple],
      ].map(([name = '', price = '', flesh = ''], row) =>
        placed(
          0,
          350 + row * 140,
          1,
          citrus(92, 0, 46, flesh),
          headline(name, 162, 13, 38, purple),
          body(price, 590, 12, 32, purple, 'right'),
        ),
      ),
    ),
  ],
  loyaltyCard: [
    walletCard(
      purple,
      citrus(740, 420, 240, yellow),
      headline('Tenth one’s\non us', 52, 146, 96, pith),
      spaced('ZEST BAR', 56, 480, 32, yellow),
    ),
    walletCard(
      pith,
      headline('Collect a stamp', 52, 112, 62, purple),
      repeat(9, stamp =>
        stroke(circlePath(116 + (stamp % 5) * 156, stamp < 5 ? 244 : 408, 60), purple, 5, '1 13'),
      ),
      citrus(740, 408, 66, orange),
    ),
  ],
  cup: [
    paperCup(
      yellow,
      citrus(130, 690, 170, pink),
      citrus(430, 640, 130, lime),
      headline('zest', 280, 300, 190, purple, 'centre'),
      spaced('BAR', 280, 376, 46, purple, 'centre'),
    ),
  ],
  sticker: [
    disc(
      yellow,
      citrus(400, 400, 400, orange),
      circle(400, 400, 230, purple),
      headline('Pressed\ntoday', 400, 384, 98, yellow, 'centre'),
    ),
  ],
  bag: [
    carrierBag(
      purple,
      citrus(310, 700, 250, yellow),
      headline('zest', 310, 260, 200, yellow, 'centre'),
      spaced('GOOD TO GO', 310, 340, 36, pith, 'centre'),
    ),
  ],
  tableTalker: [
    tentCard(
      pink,
      circle(280, 640, 290, purple),
      placed(170, 370, 0.9, glass(orange)),
      headline('Two for\n£8', 280, 140, 116, purple, 'centre'),
      body('Weekdays before 10', 280, 314, 32, purple, 'centre'),
    ),
  ],
  rollUp: [
    rollUp(
      purple,
      circle(180, 860, 230, yellow),
      placed(66, 380, 1, glass(pink)),
      headline('Fresh\nthis\nway', 28, 170, 96, yellow),
      spaced('ZEST BAR', 32, 62, 24, pith),
    ),
  ],
};
