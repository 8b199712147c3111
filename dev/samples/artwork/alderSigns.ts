import {
  ALDER,
  boot,
  camp,
  contours,
  forest,
  lake,
  peaks,
  specks,
  tree,
  wordmark,
} from './alderMotifs';
import { arrow, disc, featherFlag, poster, rollUp, sheet, tentCard, vinylBanner } from './formats';
import { body, headline, spaced } from './lettering';
import { circle, circlePath, placed, rect, stroke, turned } from './shapes';

const { green, orange, cream, navy, rust, sage, sky, gold, pine, white } = ALDER;

const seasonPoster = (ground: string, ink: string, title: string, line: string, scene: string) =>
  poster(
    ground,
    placed(0, 400, 1, scene),
    headline(title, 46, 156, 124, ink),
    body(line, 50, 338, 28, ink),
    wordmark(50, 866, 20, cream),
  );

export const alderSigns = {
  springPoster: [
    seasonPoster(
      green,
      cream,
      'SPRING\nTRAILS',
      'New layers for longer days',
      peaks(orange, cream, sage, pine),
    ),
  ],
  summerPoster: [seasonPoster(cream, navy, 'LAKE\nDAYS', 'Canoes, kayaks and dry bags', lake())],
  campPoster: [
    seasonPoster(
      navy,
      cream,
      'SLEEP\nOUT',
      'Tents and bags for every season',
      specks(600, 200, 2.4, cream) + camp(),
    ),
  ],
  winterPoster: [
    seasonPoster(
      sky,
      navy,
      'FIRST\nSNOW',
      'The winter range has landed',
      peaks(gold, '#7fa6b8', white, navy) + specks(600, 380, 4, white),
    ),
  ],
  hiringPoster: [
    sheet(600, 800)(
      rust,
      placed(0, 300, 1, peaks(gold, orange, '#c25a2b', '#4d1a12')),
      headline('WORK\nOUTSIDE', 44, 130, 104, cream),
      body('Now hiring. Ask at the counter.', 48, 284, 27, cream),
      wordmark(48, 768, 20, cream),
    ),
  ],
  rollUp: [
    rollUp(
      navy,
      specks(360, 620, 1.6, '#ffffff66'),
      placed(0, 550, 0.6, camp()),
      wordmark(30, 62, 19, cream),
      headline('GO\nFAR', 26, 240, 150, cream),
      body('Gear for the long\nway round', 30, 448, 28, gold),
    ),
  ],
  saleBanner: [
    vinylBanner(
      orange,
      contours(780, 200, '#ffffff33'),
      headline('END OF\nSEASON SALE', 50, 130, 80, navy),
      wordmark(54, 284, 20, navy),
      circle(750, 170, 118, navy),
      spaced('UP TO', 750, 126, 22, gold, 'centre'),
      headline('40%', 750, 200, 82, cream, 'centre'),
      spaced('OFF', 750, 240, 22, gold, 'centre'),
    ),
  ],
  openingBanner: [
    vinylBanner(
      cream,
      circle(770, 230, 130, orange),
      forest(900, 352, 130, sage),
      forest(900, 356, 84, green),
      headline('GRAND OPENING', 48, 126, 78, green),
      body('Doors open Saturday at 9', 52, 180, 30, navy),
    ),
  ],
  featherFlag: [
    featherFlag(
      orange,
      contours(200, 700, '#ffffff33'),
      placed(166, 670, 1, turned(-90, headline('RENTALS', 0, 0, 108, white))),
      tree(160, 150, 84, navy),
    ),
  ],
  bootSign: [
    sheet(840, 600)(
      orange,
      circle(630, 360, 260, gold),
      placed(450, 220, 1.08, boot(rust, navy, cream)),
      headline('30%\nOFF', 48, 190, 172, white),
      spaced('ALL BOOTS', 56, 430, 38, navy),
      wordmark(56, 548, 20, navy),
    ),
  ],
  shelfStrip: [
    sheet(900, 260, 10)(
      green,
      contours(820, 60, '#ffffff1f'),
      rect(0, 0, 220, 260, orange),
      tree(110, 200, 140, cream),
      headline('Just arrived', 260, 136, 96, cream),
      body('Fresh for this season’s trails', 264, 200, 34, gold),
    ),
  ],
  staffPick: [
    sheet(800, 600, 36)(
      cream,
      rect(0, 0, 800, 210, navy),
      headline('Staff pick', 52, 140, 104, cream),
      circle(680, 105, 66, orange),
      tree(680, 145, 84, cream),
      spaced('WHY I PACK IT', 56, 286, 26, green),
      stroke('M56 370H744M56 450H744M56 530H420', sage, 4),
    ),
  ],
  fittingTent: [
    tentCard(
      sky,
      headline('Free boot\nfitting', 44, 130, 96, navy),
      body('Twenty minutes. No booking.', 48, 286, 30, navy),
      rect(0, 660, 560, 120, green),
      placed(100, 360, 1.12, boot(orange, navy, white)),
      wordmark(110, 730, 23, cream),
    ),
  ],
  hoursDecal: [
    sheet(700, 800, 70)(
      navy,
      specks(700, 640, 2.4, '#ffffff55'),
      circle(350, 150, 76, gold),
      circle(386, 128, 66, navy),
      headline('OPEN\nLATE', 350, 390, 168, cream, 'centre'),
      body('Thursdays until 9 pm', 350, 626, 40, gold, 'centre'),
      forest(700, 816, 140, green),
    ),
  ],
  floorArrow: [
    arrow(
      gold,
      contours(820, 280, '#00000012'),
      headline('PICK UP\nHERE', 56, 266, 122, navy),
      tree(690, 350, 150, green),
    ),
  ],
  sticker: [
    disc(
      gold,
      placed(0, 170, 1.34, peaks(orange, green, sage, pine)),
      spaced('TAKE THE', 400, 122, 36, pine, 'centre'),
      headline('LONG WAY', 400, 196, 78, pine, 'centre'),
      stroke(circlePath(400, 400, 388), white, 30),
    ),
  ],
};
