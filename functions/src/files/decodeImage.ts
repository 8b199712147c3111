import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../../../domain/calls/refusal';
import { IMAGE_FORMATS_IN_WORDS } from '../../../domain/files/images';
import { LIMITS } from '../../../domain/limits';
import { formatCount } from '../../../domain/words';

interface Size {
  width: number;
  height: number;
}

export interface DecodedImage extends Size {
  /** Upright sRGB pixels without any metadata, ready to encode. Clone it to encode twice. */
  pixels: Sharp;
}

interface Opened {
  image: Sharp;
  isVector: boolean;
}

const SHARP_FORMATS = ['png', 'jpeg', 'webp', 'svg'];
const HEIC_BRAND = /^ftyp(hei[cx]|hev[cx]|m[is]f1)$/;
const LINKED_IMAGE = /<(\w+:)?image\s[^<>]*?href\s*=\s*["'](?!\s*data:)/;

function requireWithinLimit({ width, height }: Size, name: string): void {
  if (width * height <= LIMITS.imagePixels) return;
  const size = `${formatCount(width)} × ${formatCount(height)} pixels`;
  const limit = `An image can be at most ${LIMITS.imagePixels / 1e6} megapixels`;
  throw new Refusal('overLimit', `${name} is ${size}. ${limit}`);
}

/** sharp is built without HEIC's codec. libheif turns the picture upright as it decodes. */
async function openHeic(bytes: Buffer, name: string): Promise<Opened> {
  const { default: heic } = await import('heic-decode');
  const frames = await heic.all({ buffer: bytes });
  try {
    const [frame] = frames;
    if (!frame) throw new Error('The file holds no picture');
    requireWithinLimit(frame, name);
    const { data, width, height } = await frame.decode();
    return { image: sharp(data, { raw: { width, height, channels: 4 } }), isVector: false };
  } finally {
    frames.dispose();
  }
}

async function open(bytes: Buffer, name: string): Promise<Opened> {
  if (HEIC_BRAND.test(bytes.toString('latin1', 4, 12))) return openHeic(bytes, name);

  // Reading the header decodes nothing, so the limit can be checked here and named in the refusal.
  const image = sharp(bytes, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const header = await image.metadata().catch(() => null);
  if (!header || !SHARP_FORMATS.includes(header.format)) {
    throw new Refusal('invalid', `${name} is not a readable ${IMAGE_FORMATS_IN_WORDS} image`);
  }
  requireWithinLimit(header, name);
  const isVector = header.format === 'svg';
  // An SVG read from memory can load nothing outside itself, so a linked picture would be a hole.
  if (isVector && LINKED_IMAGE.test(bytes.toString())) {
    const advice = 'Embed the picture and save it again';
    throw new Refusal('invalid', `${name} links to a picture outside the file. ${advice}`);
  }
  return { image, isVector };
}

/**
 * Decodes a PNG, JPEG, WebP, HEIC or SVG, or refuses it by `name`. A picture is shrunk to fit
 * `longestSide`, and an SVG is drawn at that size.
 */
export async function decodeImage(
  bytes: Buffer,
  { name, longestSide }: { name: string; longestSide: number },
): Promise<DecodedImage> {
  try {
    const { image, isVector } = await open(bytes, name);
    const { data, info } = await image
      .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: !isVector })
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    return { pixels: sharp(data, { raw: { width, height, channels } }), width, height };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('invalid', `${name} is damaged or incomplete. Save it again and retry`);
  }
}
