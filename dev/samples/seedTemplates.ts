import { drawPage } from '../../artwork/drawing';
import { layOut } from '../../artwork/layOut';
import type { Layout } from '../../artwork/types';
import type { Item } from '../../domain/catalog/item';
import { publishTemplateCall } from '../../domain/templates/contracts';
import { STARTER_IDS } from '../../domain/templates/starterIds';
import { trialValues } from '../../domain/templates/trialValues';
import { formatTrim } from '../../domain/templates/trimWords';
import { readFile } from '../../functions/src/files/fileStore';
import { storePublicImage } from '../../functions/src/files/publicImages';
import { followBrand } from '../../functions/src/templates/followBrand';
import { openArtwork } from '../../functions/src/templates/openArtwork';
import { readPublished } from '../../functions/src/templates/templateStore';
import { HIRING_SIGN } from './hiringSign';
import type { SampleOrg } from './SampleOrg';
import type { SeededCompany } from './SeededCompany';

type Listing = Pick<Item, 'sku' | 'name' | 'description'> & Partial<Item> & { templateId: string };

const LISTINGS: Listing[] = [
  {
    templateId: STARTER_IDS.businessCard,
    sku: 'PER-100',
    name: 'Personal business card',
    description: 'on 16 pt matte card, with your own name and contact details.',
    unitPrice: 1_800,
    priceBreaks: [{ fromQty: 500, unitPrice: 1_400 }],
    minQty: 50,
    qtyStep: 50,
    maxQtyPerOrder: 50_000,
  },
  {
    templateId: STARTER_IDS.poster,
    sku: 'PER-200',
    name: 'Local event poster',
    description: 'on satin paper, with your own headline and store details.',
    unitPrice: 125_000,
  },
  {
    templateId: STARTER_IDS.shelfSign,
    sku: 'PER-300',
    name: 'Price sign',
    description: 'on stiff card. Order one, or a whole range from a spreadsheet.',
    unitPrice: 9_500,
    maxQtyPerOrder: 20_000,
  },
  {
    templateId: STARTER_IDS.postcard,
    sku: 'PER-400',
    name: 'Invitation postcard',
    description: 'on uncoated card, with your own message and room for an address.',
    unitPrice: 3_200,
    minQty: 25,
    qtyStep: 25,
    maxQtyPerOrder: 20_000,
  },
];

/** One trimmed page. With sample values, the only image is the logo. */
function pageSvg(layout: Layout, pageIndex: number, logoAddress: string): Buffer {
  const parts = drawPage(layout, pageIndex).map(part => {
    if (part.kind === 'path') return `<path d="${part.d}" fill="${part.fill}"/>`;
    const { x, y, width, height } = part.box;
    return `<image href="${logoAddress}" x="${x}" y="${y}" width="${width}" height="${height}"/>`;
  });
  const size = `width="${layout.width}" height="${layout.height}"`;
  return Buffer.from(`<svg ${size}><rect ${size} fill="#fff"/>${parts.join('')}</svg>`);
}

async function addTemplatedItem(sample: SampleOrg, listing: Listing) {
  const { context } = sample;
  const { source, kit } = (await readPublished(context.db, sample.org, listing.templateId))!;
  const { fields, trim } = source.design;
  const layout = layOut(
    await openArtwork(context, source),
    trialValues(fields, 'sample', kit.phoneFormat),
  );
  const logo = await readFile(context, kit.logo!.fileId);
  const logoAddress = `data:image/png;base64,${logo.bytes.toString('base64')}`;
  const imageUrls = await Promise.all(
    layout.pages.map((_, page) =>
      storePublicImage(context, 'item', pageSvg(layout, page, logoAddress)),
    ),
  );
  await sample.addItem({
    ...listing,
    description: `${formatTrim(trim)} ${listing.description}`,
    category: 'Personalised',
    imageUrls,
    stocked: false,
    stockOnHand: 0,
  });
}

export async function seedTemplates({ sample, people }: SeededCompany) {
  await followBrand(sample.context);
  const { id } = await sample.call(people.admin, publishTemplateCall, {
    target: null,
    design: HIRING_SIGN,
  });
  const hiringSign = {
    templateId: id,
    sku: 'PER-500',
    name: 'Store hiring sign',
    description: 'on card, with your team photo and a QR code for your store.',
    unitPrice: 24_000,
  };
  await Promise.all([...LISTINGS, hiringSign].map(listing => addTemplatedItem(sample, listing)));
}
