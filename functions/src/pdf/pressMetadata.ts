import { createHash } from 'node:crypto';
import escape from 'lodash/escape';
import { builtInProfile } from './colourProfiles';
import { utf16Hex, type PdfFile } from './PdfFile';

export interface PressDetails {
  title: string;
  createdAt: Date;
  profile: { name: string; bytes: Uint8Array } | null;
}

/** Writes PDF/X-4's output intent and metadata, and returns the catalog's entries for them. */
export async function writePressMetadata(
  file: PdfFile,
  { title, createdAt, profile }: PressDetails,
): Promise<string> {
  const { name, bytes } = profile ?? { name: 'Generic CMYK', bytes: await builtInProfile('cmyk') };
  const date = createdAt.toISOString();
  const id = createHash('md5')
    .update(title + date)
    .digest('hex');
  const properties = {
    'pdfxid:GTS_PDFXVersion': 'PDF/X-4',
    'pdf:Trapped': 'False',
    'pdf:Producer': 'Cropmark',
    'xmp:CreateDate': date,
    'xmp:ModifyDate': date,
    'xmp:MetadataDate': date,
    'xmpMM:DocumentID': `xmp.did:${id}`,
    'xmpMM:VersionID': '1',
    'xmpMM:RenditionClass': 'default',
  };
  const xmp = `<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description rdf:about="" xmlns:dc="http://purl.org/dc/elements/1.1/"
 xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmlns:xmpMM="http://ns.adobe.com/xap/1.0/mm/"
 xmlns:pdf="http://ns.adobe.com/pdf/1.3/" xmlns:pdfxid="http://www.npes.org/pdfx/ns/id/">
${Object.entries(properties)
  .map(([key, value]) => `<${key}>${value}</${key}>`)
  .join('\n')}
<dc:title><rdf:Alt><rdf:li xml:lang="x-default">${escape(title.replace(/\p{Cc}/gu, ' '))}</rdf:li></rdf:Alt></dc:title>
</rdf:Description></rdf:RDF></x:xmpmeta><?xpacket end="w"?>`;
  const condition = `<feff${utf16Hex(name)}>`;
  return (
    `/Metadata ${file.stream('/Type/Metadata/Subtype/XML', Buffer.from(xmp))}` +
    `/OutputIntents[<</Type/OutputIntent/S/GTS_PDFX/OutputConditionIdentifier(Custom)` +
    `/Info${condition}/DestOutputProfile ${file.packed('/N 4', bytes)}>>]`
  );
}
