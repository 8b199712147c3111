import clamp from 'lodash/clamp';
import sharp from 'sharp';
import type { Box } from '../../../artwork/types';
import { LIMITS } from '../../../domain/limits';
import type { PdfFile } from './PdfFile';

export interface ImageQuality {
  /** An image finer than this, at the size that it prints, is scaled down to it. */
  dpi: number;
  /** Null leaves a JPEG as it is and other images lossless. */
  jpegQuality: number | null;
}

export const BEST_IMAGES: ImageQuality = { dpi: 1_200, jpegQuality: null };
export const FAIR_IMAGES: ImageQuality = { dpi: 200, jpegQuality: 75 };

/** Tried in turn until a file is within its limit. */
export const IMAGE_QUALITIES: ImageQuality[] = [
  BEST_IMAGES,
  { dpi: 400, jpegQuality: 92 },
  { dpi: 300, jpegQuality: 85 },
  FAIR_IMAGES,
  { dpi: 150, jpegQuality: 60 },
  { dpi: 150, jpegQuality: 35 },
];

interface Placement {
  /** Of the whole image, in points. */
  printedWidth: number;
  /** What shows, in shares of the image's width and height. It may reach outside the image. */
  shown: Box;
}

interface EmbeddableImage {
  /** The same for the same pixels of one image. */
  key: string;
  /** What is stored: `shown`, widened to whole pixels. */
  part: Box;
  writeTo(file: PdfFile, colourSpace: string): Promise<string>;
}

/** Keeps a rounding error from adding a row of pixels. */
const SLIVER = 0.001;

function pixelsOf(from: number, share: number, side: number): [first: number, count: number] {
  const first = clamp(Math.floor(from * side + SLIVER), 0, side - 1);
  return [first, clamp(Math.ceil((from + share) * side - SLIVER), first + 1, side) - first];
}

/**
 * What is cropped off is left out, so that nobody can recover it from the file.
 * Images stay RGB under a profile: the press separates them better than we could.
 */
export async function embedImage(
  bytes: Uint8Array,
  { printedWidth, shown }: Placement,
  { dpi, jpegQuality }: ImageQuality,
): Promise<EmbeddableImage> {
  const image = sharp(bytes, { limitInputPixels: LIMITS.imagePixels, autoOrient: true });
  const { hasAlpha, format, space, icc, orientation, autoOrient: full } = await image.metadata();
  const [left, across] = pixelsOf(shown.x, shown.width, full.width);
  const [top, down] = pixelsOf(shown.y, shown.height, full.height);
  const part = {
    x: left / full.width,
    y: top / full.height,
    width: across / full.width,
    height: down / full.height,
  };
  const width = Math.min(across, Math.ceil((printedWidth * part.width * dpi) / 72));
  const height = Math.ceil((down * width) / across);
  const isWhole = width === full.width && height === full.height;
  const isReady = isWhole && space === 'srgb' && !icc && !orientation;
  image
    .extract({ left, top, width: across, height: down })
    .resize(width, height, { fit: 'fill' })
    .toColourspace('srgb');

  async function writeTo(file: PdfFile, colourSpace: string): Promise<string> {
    const shared = `/Type/XObject/Subtype/Image/Width ${width}/Height ${height}/BitsPerComponent 8`;
    const alpha =
      hasAlpha &&
      (await image.clone().extractChannel('alpha').toColourspace('b-w').raw().toBuffer());
    const mask = alpha ? `/SMask ${file.packed(`${shared}/ColorSpace/DeviceGray`, alpha)}` : '';
    const entries = `${shared}/ColorSpace ${colourSpace}${mask}`;
    image.removeAlpha();
    if (jpegQuality === null && format !== 'jpeg')
      return file.packed(entries, await image.raw().toBuffer());

    const quality = jpegQuality ?? 95;
    const options = { quality, chromaSubsampling: quality > 80 ? '4:4:4' : '4:2:0' };
    const jpeg = jpegQuality === null && isReady ? bytes : await image.jpeg(options).toBuffer();
    return file.stream(`${entries}/Filter/DCTDecode`, jpeg);
  }
  return { key: [left, top, across, down, width].join(), part, writeTo };
}
