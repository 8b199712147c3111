import { fileIdOf } from '../../../../domain/files/storedFile';
import type { Branding } from '../../../../domain/organisation/organisation';
import type { DocumentRun } from './writeDocuments';

/** The currencies of the countries whose offices print on Letter rather than A4. */
const ON_LETTER = new Set(['USD', 'CAD', 'MXN', 'CLP', 'COP', 'PHP']);

export function stationeryOf(
  { name, primaryColor, logoUrl }: Pick<Branding, 'name' | 'primaryColor' | 'logoUrl'>,
  currency: string,
): Pick<DocumentRun, 'letterhead' | 'paper'> {
  return {
    letterhead: { name, primaryColor, logoFileId: logoUrl && fileIdOf(logoUrl) },
    paper: ON_LETTER.has(currency) ? 'Letter' : 'A4',
  };
}
