import { writeDocuments } from '../../../functions/src/pdf/documents/writeDocuments';
import { inspectBackground } from '../../../functions/src/pdf/inspectBackground';
import { cardWith, pdfBackground, print, readLogo, textElement } from '../../support/pdfArtwork';
import { designersPdf } from '../../support/pdfSamples';

/** A program for bundles.test.ts, which uses every library that a PDF needs. */
async function writeEverything() {
  const art = await designersPdf({});
  const background = pdfBackground((await inspectBackground(art))[0]);
  const card = await print(cardWith([textElement()], { background }), [{ words: 'Zoë' }], {
    readFile: async () => art,
  });
  const slip = await writeDocuments({
    letterhead: { name: '山田 कमल '.repeat(9), primaryColor: '#14594a', logoFileId: 'logo' },
    paper: 'A4',
    documents: [{ title: 'Slip', reference: 'A-1', barcode: 'A-1', blocks: [] }],
    readFile: readLogo,
  });
  console.log(card.toString('base64'), slip.toString('base64'));
}

void writeEverything();
