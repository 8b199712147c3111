import uniq from 'lodash/uniq';
import { invalidField } from '../../../domain/calls/refusal';
import { imageUrlField } from '../../../domain/files/images';
import { fileIdOf, publicUrlOf, thumbnailOf } from '../../../domain/files/storedFile';
import { readAll } from '../common/documents';
import type { Work } from '../common/work';
import { fileRef, keepFile, type FileRecord } from './fileStore';

/** This organisation's public images and their thumbnails, by address. */
export type PublicImages = ReadonlyMap<string, FileRecord>;

const withThumbnails = (urls: string[]): string[] => urls.flatMap(url => [url, thumbnailOf(url)]);

export async function readPublicImages({ tx, org }: Work, urls: string[]): Promise<PublicImages> {
  const wellFormed = uniq(urls).filter(url => imageUrlField.safeParse(url).success);
  const refs = withThumbnails(wellFormed).map(url => fileRef(org, fileIdOf(url)));
  const usable = (await readAll(tx, refs)).filter(({ access }) => access === 'public');
  return new Map(usable.map(file => [publicUrlOf(org.id, file.id), file]));
}

/** The writing half of `keepPublicImages`. It refuses before it writes anything. */
export function keepReadImages(
  work: Work,
  urls: string[],
  images: PublicImages,
  field: string,
): void {
  const files = withThumbnails(urls).map(url => {
    const file = images.get(url);
    if (!file) throw invalidField(field, 'An image is no longer there. Remove it and add it again');
    return file;
  });
  for (const file of files) keepFile(work, file);
}

/**
 * Stops images from expiring, and refuses `field` unless all are this organisation's.
 * It reads and then writes, so it goes after the transaction's other reads.
 */
export async function keepPublicImages(work: Work, urls: string[], field: string): Promise<void> {
  keepReadImages(work, urls, await readPublicImages(work, urls), field);
}
