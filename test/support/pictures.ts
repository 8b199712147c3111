import sharp from 'sharp';

/** Red above blue, so that a test can tell which way up it came out. */
export const flagSvg = (width: number, height: number, more = '') =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="#00f"/><rect width="100%" height="50%" fill="#f00"/>${more}
    </svg>`,
  );

export const flag = (width: number, height: number) => sharp(flagSvg(width, height));

/** As a phone held upright saves it: on its side, with a note to turn it, and where it was taken. */
export const phonePhoto = (width: number, height: number) =>
  flag(width, height)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 39/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

// The flag at 64 x 64 in HEVC, which sharp cannot encode: the decoder's settings, and the picture.
const HEVC_SETTINGS = Buffer.from(
  'AQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQAoQgEBA3AAAAMAkAAAAwAAAwAeoCCBBZbqSSmubAgAAAMACAAAAwAIQCIAAQAHRAHBcrAiQA==',
  'base64',
);
const HEVC_PICTURE = Buffer.from(
  'AAAAKCgBrxOA5qhw0//+JpR//Vjnh+nl0tCWf/3Tewv85RF/8eM1c//0p6Y=',
  'base64',
);

const hex = (digits: string) => Buffer.from(digits.replaceAll(' ', ''), 'hex');
const word = (value: number) => hex(value.toString(16).padStart(8, '0'));

function box(type: string, ...parts: (Buffer | string)[]) {
  const body = Buffer.concat([type, ...parts].map(part => Buffer.from(part)));
  return Buffer.concat([word(body.length + 4), body]);
}

/** The flag in a HEIC that asks to be turned anticlockwise, and may claim to be larger than it is. */
export function flagHeic({ quarterTurns = 0, side = 64 } = {}) {
  const header = (pictureAt: number) =>
    Buffer.concat([
      box('ftyp', 'heic', word(0), 'mif1heic'),
      box(
        'meta',
        word(0),
        box('hdlr', Buffer.alloc(8), 'pict', Buffer.alloc(13)),
        box('pitm', word(0), hex('0001')),
        box(
          'iloc',
          word(0),
          hex('4400 0001 0001 0000 0001'),
          word(pictureAt),
          word(HEVC_PICTURE.length),
        ),
        box('iinf', word(0), hex('0001'), box('infe', hex('02000000 0001 0000'), 'hvc1\0')),
        box(
          'iprp',
          box(
            'ipco',
            box('hvcC', HEVC_SETTINGS),
            box('ispe', word(0), word(side), word(side)),
            box('irot', Buffer.of(quarterTurns)),
          ),
          box('ipma', word(0), word(1), hex('0001 03 81 02 83')),
        ),
      ),
    ]);
  return Buffer.concat([header(header(0).length + 8), box('mdat', HEVC_PICTURE)]);
}
