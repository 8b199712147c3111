import { deflateSync } from 'node:zlib';
import memoize from 'lodash/memoize';
import sharp from 'sharp';
import { Refusal } from '../../../domain/calls/refusal';
import { requireProfileFits } from '../../../domain/templates/printBudget';

/**
 * sharp hands out its built-in profiles only as part of an image. By their own copyright tags, the
 * sRGB one is CC0 and the CMYK one, by Graeme W. Gill, is in the public domain.
 */
export const builtInProfile = memoize(async (name: 'srgb' | 'cmyk'): Promise<Buffer> => {
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: '#fff' } });
  const { icc } = await sharp(await dot.withIccProfile(name).jpeg().toBuffer()).metadata();
  if (!icc) throw new Error(`sharp has no ${name} profile`);
  return icc;
});

const TAG_TABLE = 132;

export function inspectProfile(bytes: Buffer): void {
  const word = (at: number): string => bytes.toString('latin1', at, at + 4);
  if (bytes.length < TAG_TABLE || word(36) !== 'acsp')
    throw new Refusal('invalid', 'This is not an ICC profile');
  if (word(12) !== 'prtr' || word(16) !== 'CMYK')
    throw new Refusal('invalid', 'This profile is not for a CMYK press');

  const damaged = new Refusal('invalid', 'This ICC profile is damaged');
  const count = bytes.readUInt32BE(TAG_TABLE - 4);
  if (bytes.readUInt32BE(0) > bytes.length || TAG_TABLE + count * 12 > bytes.length) throw damaged;
  const tags = Array.from({ length: count }, (_, index) => TAG_TABLE + index * 12);
  if (tags.some(at => bytes.readUInt32BE(at + 4) + bytes.readUInt32BE(at + 8) > bytes.length))
    throw damaged;
  if (!tags.some(at => word(at) === 'B2A0')) throw damaged;
  requireProfileFits(deflateSync(bytes).length);
}
