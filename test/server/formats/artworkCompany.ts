import {
  acceptPhotoCall,
  checkDataRunCall,
  outlineDataCall,
  saveDataListCall,
  startDataRunCall,
} from '../../../domain/personalisation/contracts';
import { acceptPdfCall } from '../../../domain/templates/contracts';
import { formatPhotoValue } from '../../../domain/templates/photoValue';
import { addPicture } from '../../support/addPicture';
import { placeCampaign } from '../../support/campaign';
import { inProcessCompany } from '../../support/inProcess';
import { enterOpeningStock } from '../../support/ledgeredStock';
import { designersPdf } from '../../support/pdfSamples';
import {
  addCard,
  plainPhoto,
  republishCard,
  uploadAs,
  withPortrait,
} from '../../support/personalised';

/**
 * A card over a designer's PDF. An order with a photo, a run from a data list and a personalised
 * campaign await approval. One more order is approved, and its jobs have yet to run.
 */
export async function artworkCompany() {
  const company = await inProcessCompany();
  const { rep, admin } = company;
  await company.org.ref.update({ logoUrl: await addPicture(company, 'logo', '#14594a') });
  await placeCampaign(company, { personalised: true });
  await enterOpeningStock(company);
  const card = await addCard(company, { stockOnHand: 0 });

  const { id: listId } = await company.call(admin, saveDataListCall, {
    target: null,
    name: 'Staff',
    sheet: await uploadAs(company, admin, 'staff.csv', 'Store,Name\n0042,Ann Lee\n0042,Zoë Müller'),
    storeCodeColumn: 0,
    active: true,
  });
  const pdf = await designersPdf({ operators: '0 0 0.1 0 k 0 0 270 162 re f' });
  const upload = await uploadAs(company, admin, 'card.pdf', pdf);
  const [{ background }] = await company.call(admin, acceptPdfCall, upload);
  await republishCard(company, design => {
    withPortrait(design);
    design.pages[0].background = background;
    design.sourceDataset = { kind: 'list', listId };
  });

  const photo = await uploadAs(company, rep, 'me.jpg', await plainPhoto(400, 300));
  const { fileId } = await company.call(rep, acceptPhotoCall, photo);
  const portrait = formatPhotoValue({ fileId, x: 0.5, y: 0.5, zoom: 1 });
  await company.submit(rep, [[card, 500, { personalisation: { name: 'Maya Okafor', portrait } }]]);

  const data = { itemId: card.id, sheet: null };
  const { match } = await company.call(rep, outlineDataCall, data);
  const run = await company.call(rep, startDataRunCall, { ...data, match, shared: {} });
  await company.call(rep, checkDataRunCall, { itemId: card.id, dataRunId: run.id, fromRow: 0 });
  await company.submit(rep, [[card, 500, { dataRunId: run.id }]]);
  await company.settle();

  await company.submit(rep, [[card, 50, { personalisation: { name: 'Sam Reed' } }]]);
  for (const activity of await company.all('activity')) {
    await company.server.react(company.id, activity);
  }
  return company;
}
