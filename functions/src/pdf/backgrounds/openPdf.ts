import { constants, inflateSync } from 'node:zlib';
import { decodePDFRawStream, PDFDocument, PDFName, type PDFRawStream } from '@cantoo/pdf-lib';
import { Refusal } from '../../../../domain/calls/refusal';

const MOST_UNPACKED_MB = 300;
/** Readers look this far from either end of a file for its first and last lines. */
const ENDS = 1_024;

export const damagedPdf = (): Refusal =>
  new Refusal('invalid', 'This PDF is damaged or incomplete. Export it again and retry');

export async function openPdf(bytes: Uint8Array): Promise<PDFDocument> {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (!file.subarray(0, ENDS).includes('%PDF-')) throw new Refusal('invalid', 'This is not a PDF');
  if (!file.subarray(-ENDS).includes('%%EOF')) throw damagedPdf();
  // An encrypted file's objects cannot be parsed, so it would pass for a damaged one.
  if (/\/Encrypt\s*(\d+\s+\d+\s+R|<<)/.test(file.toString('latin1')))
    throw new Refusal('invalid', 'This PDF is encrypted. Export it again without a password');
  try {
    return await PDFDocument.load(bytes, { throwOnInvalidObject: true, updateMetadata: false });
  } catch {
    throw damagedPdf();
  }
}

export const isDeflated = ({ dict }: PDFRawStream): boolean =>
  /^(\[ )?\/FlateDecode( \])?$/.test(String(dict.lookup(PDFName.of('Filter'))));

/** Unpacks one file's streams, up to a limit for them all. Unlike pdf-lib, zlib notices damage. */
export function streamUnpacker(): (stream: PDFRawStream) => Uint8Array {
  let left = MOST_UNPACKED_MB * 2 ** 20;
  const limit = `A PDF can unpack to at most ${MOST_UNPACKED_MB} MB`;
  return stream => {
    try {
      // Some writers leave off the checksum, which readers forgive.
      const options = { maxOutputLength: left, finishFlush: constants.Z_SYNC_FLUSH };
      const bytes = isDeflated(stream)
        ? inflateSync(stream.contents, options)
        : decodePDFRawStream(stream).decode();
      left -= bytes.length;
      if (left > 0) return bytes;
    } catch (error) {
      if (!(error instanceof RangeError)) throw damagedPdf();
    }
    throw new Refusal('overLimit', limit);
  };
}
