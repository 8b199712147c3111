import {
  boxPath,
  circle,
  circlePath,
  picture,
  piece,
  placed,
  rect,
  repeat,
  shape,
  stroke,
} from './shapes';

const METAL = '#aeb4bb';
const DARK_METAL = '#6d747d';
const SHADE = '#00000022';

type Format = (stock: string, ...print: string[]) => string;

const dieCut =
  (w: number, h: number, outline: string): Format =>
  (stock, ...print) =>
    picture(w, h, piece(outline, stock, ...print));

export const sheet = (w: number, h: number, radius = 0) => dieCut(w, h, boxPath(w, h, radius));

export const poster = sheet(600, 900);
export const businessCard = sheet(875, 500);
export const walletCard = sheet(856, 540, 44);
export const disc = dieCut(800, 800, circlePath(400, 400, 400));
export const hangTag = dieCut(480, 860, `M110 0H370L480 120V860H0V120Z${circlePath(240, 80, 24)}`);
export const arrow = dieCut(900, 560, 'M0 110H580V0L900 280L580 560V450H0Z');

/** Prints on 900 x 695. */
export const trifold: Format = (stock, ...print) =>
  dieCut(900, 695, 'M0 26L300 0L600 26L900 0V669L600 695L300 669L0 695Z')(
    stock,
    ...print,
    rect(300, 0, 300, 695, '#00000014'),
  );

/** Prints on 900 x 340. */
export const vinylBanner: Format = (stock, ...print) =>
  sheet(900, 340)(
    stock,
    ...print,
    repeat(6, index => {
      const [x, y] = [18 + (index % 3) * 432, index < 3 ? 18 : 322];
      return circle(x, y, 9, METAL) + circle(x, y, 5, DARK_METAL);
    }),
  );

/** Prints on 360 x 850. */
export const rollUp: Format = (stock, ...print) =>
  picture(
    400,
    900,
    placed(20, 6, 1, piece(boxPath(360, 850), stock, ...print)),
    rect(16, 0, 368, 12, METAL, 4),
    rect(50, 884, 50, 16, DARK_METAL, 5),
    rect(300, 884, 50, 16, DARK_METAL, 5),
    rect(4, 850, 392, 38, METAL, 12),
  );

/** Prints on 250 x 780. */
export const featherFlag: Format = (stock, ...print) =>
  picture(
    320,
    900,
    placed(
      70,
      0,
      1,
      piece('M0 780V250Q0 10 250 0V700Z', stock, ...print),
      stroke('M0 880V250Q0 10 250 0', DARK_METAL, 8),
      stroke('M-64 896L0 874L64 896', DARK_METAL, 10),
    ),
  );

/** Prints on 620 x 700. */
export const carrierBag: Format = (stock, ...print) =>
  picture(
    700,
    880,
    stroke('M250 200C250 -20 490 -20 490 200', '#7d5f3a', 14),
    stroke('M190 200C190 -40 430 -40 430 200', '#9b7748', 14),
    placed(
      0,
      180,
      1,
      piece(
        'M0 0H620L700 14V664L620 700H0Z',
        stock,
        ...print,
        rect(620, 0, 80, 700, stock),
        rect(620, 0, 80, 700, SHADE),
        shape('M620 700L660 610V0H700V700Z', SHADE),
      ),
    ),
  );

/** Prints on 800 x 480, the lid. */
export const mailerBox: Format = (stock, ...print) =>
  dieCut(880, 570, 'M0 0H800L880 90V570H80L0 480Z')(
    stock,
    ...print,
    shape('M800 0L880 90V570H80L0 480H800Z', stock),
    shape('M800 0L880 90V570H80L0 480H800Z', SHADE),
    shape('M0 480H800L880 570H80Z', SHADE),
  );

/** Prints on 560 x 780. */
export const tentCard: Format = (stock, ...print) =>
  picture(
    660,
    780,
    shape('M560 0L660 730L480 750Z', '#c9c3b6'),
    piece(boxPath(560, 780), stock, ...print),
  );

/** Prints on 560 x 760, tapering to the foot. */
export const paperCup: Format = (stock, ...print) =>
  picture(
    600,
    840,
    placed(
      20,
      80,
      1,
      piece(
        'M0 0H560L480 740Q280 780 80 740Z',
        stock,
        ...print,
        shape('M490 0H560L480 760H430Z', '#00000010'),
      ),
    ),
    piece('M60 0H540L556 50H600V92H0V50H44Z', '#ffffff', rect(0, 50, 600, 6, '#00000012')),
  );
