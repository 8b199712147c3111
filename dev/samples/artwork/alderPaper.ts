import {
  ALDER,
  boot,
  camp,
  contours,
  forest,
  lake,
  peaks,
  specks,
  trail,
  tree,
  wordmark,
} from './alderMotifs';
import {
  businessCard,
  carrierBag,
  disc,
  hangTag,
  mailerBox,
  sheet,
  trifold,
  walletCard,
} from './formats';
import { body, headline, spaced } from './lettering';
import { circle, circlePath, placed, rect, repeat, shape, stroke } from './shapes';

const { green, orange, cream, navy, rust, sage, sky, gold, kraft, pine, white } = ALDER;

const ADDRESS = '12 Harbor Street, Portland, ME 04101';
const letter = sheet(680, 880);
const envelope = sheet(900, 390, 6);
const postcard = sheet(900, 600);

export const alderPaper = {
  businessCard: [
    businessCard(
      white,
      placed(520, 150, 0.7, peaks(orange, sage, green, pine)),
      rect(0, 0, 520, 500, white),
      rect(512, 0, 8, 500, orange),
      wordmark(52, 92, 25, green),
      headline('Boot fitting\nand repairs', 52, 236, 58, navy),
      body('(207) 555-0142\nalder.example', 54, 396, 30, navy),
    ),
    businessCard(
      green,
      contours(700, 120, '#ffffff1f', 22),
      tree(437, 290, 170, cream),
      spaced('ALDER OUTFITTERS', 437, 366, 36, cream, 'centre'),
    ),
  ],
  letterhead: [
    letter(
      white,
      contours(660, 800, '#14594a22', 8),
      rect(0, 0, 680, 130, green),
      rect(0, 130, 680, 8, orange),
      wordmark(52, 80, 26, cream),
      body(ADDRESS, 52, 836, 16, green),
    ),
  ],
  envelope: [
    envelope(
      white,
      wordmark(44, 74, 22, green),
      body(ADDRESS, 46, 114, 16, navy),
      circle(800, 350, 70, orange),
      forest(900, 400, 76, green),
    ),
    envelope(white, shape('M0 0H900L800 190H100Z', green), tree(450, 140, 96, cream)),
  ],
  thankYouCard: [
    sheet(840, 600)(
      cream,
      circle(420, 600, 220, orange),
      forest(840, 620, 190, sage),
      forest(840, 622, 124, green),
      headline('Thank you', 420, 210, 128, green, 'centre'),
      spaced('SEE YOU OUT THERE', 420, 286, 28, rust, 'centre'),
    ),
  ],
  giftCard: [
    walletCard(
      rust,
      contours(660, 330, '#f3c06466', 22),
      tree(660, 390, 130, gold),
      headline('Give the\noutdoors', 52, 150, 96, cream),
      wordmark(56, 480, 24, cream),
    ),
  ],
  trailGuide: [
    trifold(
      cream,
      contours(430, 380, '#14594a26', 9),
      placed(330, 150, 1, trail(rust, green)),
      headline('Twelve\nwalks near\nyou', 30, 116, 44, green),
      body(
        'Bald Ridge\nCedar Falls\nEagle Bluff\nFox Hollow\nHeron Pond\nMill Brook',
        32,
        290,
        26,
        navy,
      ),
      rect(600, 0, 300, 695, green),
      placed(600, 430, 0.53, peaks(orange, cream, sage, pine)),
      headline('TRAIL\nGUIDE', 626, 150, 78, cream),
      wordmark(628, 290, 15, gold),
    ),
    trifold(
      sky,
      contours(240, 300, '#14594a40', 22),
      placed(140, 110, 1.2, trail(rust, navy)),
      placed(560, 180, 1, trail(green, orange)),
      headline('Find your way', 624, 96, 38, navy),
    ),
  ],
  clubFlyer: [
    sheet(600, 900)(
      white,
      placed(0, 400, 1, peaks(orange, sage, green, pine)),
      headline('JOIN THE\nCLUB', 46, 144, 108, green),
      body('10% back on everything\nGuided walks every month', 50, 316, 28, navy),
      wordmark(50, 866, 20, cream),
    ),
    sheet(600, 900)(
      cream,
      headline('Sign me up', 46, 140, 84, green),
      ...['NAME', 'EMAIL', 'HOME STORE'].map(
        (label, row) =>
          spaced(label, 50, 250 + row * 160, 22, navy) +
          rect(50, 270 + row * 160, 500, 80, white, 12),
      ),
      forest(600, 916, 130, green),
    ),
  ],
  careCard: [
    sheet(400, 900)(
      gold,
      headline('Make\nthem\nlast', 34, 130, 104, navy),
      body('1  Brush\n2  Wash\n3  Dry slowly\n4  Wax', 38, 410, 30, navy),
      rect(0, 810, 400, 90, navy),
      placed(70, 590, 0.82, boot(green, pine, cream)),
      wordmark(56, 864, 19, cream),
    ),
  ],
  gearBook: [
    letter(
      navy,
      specks(680, 520, 2, '#ffffff77'),
      placed(0, 314, 1.134, camp()),
      headline('The Gear\nBook', 64, 156, 116, cream),
      spaced('48 PAGES, FIELD TESTED', 68, 330, 22, gold),
      wordmark(68, 836, 22, cream),
      rect(0, 0, 22, 880, orange),
    ),
  ],
  eventPostcard: [
    postcard(
      sky,
      placed(180, 0, 1.2, lake()),
      rect(0, 0, 310, 600, navy),
      headline('Paddle\ndemo\nday', 32, 116, 76, cream),
      body('Try every boat.\nBring a towel.', 34, 350, 28, gold),
      wordmark(32, 556, 16, cream),
    ),
    postcard(
      white,
      headline('Meet us at\nthe water', 48, 116, 62, green),
      body('First Saturday in June,\nfrom 10 until 4.', 50, 260, 28, navy),
      wordmark(50, 546, 20, green),
      rect(750, 44, 106, 126, sky, 6),
      stroke('M450 50V550M500 350H850M500 430H850M500 510H850', sage, 3),
    ),
  ],
  brandBook: [
    sheet(900, 680)(
      pine,
      contours(760, 200, '#ffffff1c', 22),
      tree(740, 290, 190, cream),
      headline('Brand\nstandards', 70, 400, 108, cream),
      wordmark(74, 100, 22, gold),
      ...[green, orange, cream, sage, gold].map((ink, index) =>
        circle(104 + index * 74, 590, 28, ink),
      ),
      rect(0, 0, 26, 680, '#00000055'),
    ),
  ],
  carrierBag: [
    carrierBag(
      kraft,
      circle(310, 250, 130, green),
      tree(310, 330, 170, kraft),
      spaced('ALDER\nOUTFITTERS', 310, 456, 42, pine, 'centre'),
      forest(620, 716, 130, green),
    ),
  ],
  mailerBox: [
    mailerBox(
      kraft,
      contours(680, 380, '#14594a44', 20),
      headline('Adventure\ninside', 50, 150, 108, pine),
      wordmark(54, 426, 24, pine),
    ),
  ],
  hangTag: [
    hangTag(
      cream,
      placed(0, 460, 0.8, peaks(orange, sage, green, pine)),
      stroke(circlePath(240, 80, 32), orange, 16),
      headline('Built\nto last', 240, 270, 108, green, 'centre'),
      wordmark(100, 834, 19, cream),
    ),
    hangTag(
      green,
      tree(240, 330, 150, cream),
      body('If it breaks,\nwe repair it.\nFor life.', 240, 420, 42, cream, 'centre'),
      rect(60, 640, 360, 160, white, 12),
      repeat(26, bar => rect(86 + bar * 12, 666, 3 + ((bar * bar) % 7), 108, navy)),
    ),
  ],
  seal: [
    disc(
      orange,
      stroke(circlePath(400, 400, 350), cream, 10, '1 26'),
      tree(400, 440, 290, cream),
      spaced('PACKED\nWITH CARE', 400, 540, 56, navy, 'centre'),
    ),
  ],
};
