import { expect, test } from 'vitest';
import { downloadPartCall } from '../../../domain/files/contracts';
import { LIMITS } from '../../../domain/limits';
import {
  acceptFontCall,
  acceptPdfCall,
  acceptTemplateImageCall,
  deleteTemplateCall,
  publishTemplateCall,
  saveBrandKitCall,
  saveTemplateCall,
} from '../../../domain/templates/contracts';
import { TRIM_PRESETS } from '../../../domain/templates/trim';
import { fileRef } from '../../../functions/src/files/fileStore';
import { defaultFontBytes } from '../../../functions/src/fonts/defaultFonts';
import { storePrintImage } from '../../../functions/src/templates/storePrintImage';
import { blankDesign } from '../../../src/modules/templates/services/designEdits';
import { refusalOf } from '../../support/inProcess';
import { designersPdf } from '../../support/pdfSamples';
import { plainPhoto } from '../../support/personalised';
import { addStarters } from '../../support/starters';
import { flag } from '../../support/pictures';
import { designStudio } from './support';

const FRAME = { id: 'only', x: 18, y: 18, width: 72, height: 72 };
const words = (more = {}) => ({
  ...FRAME,
  type: 'text',
  text: 'Hello',
  fontId: 'lato',
  size: 12,
  minSize: 8,
  swatchId: 'black',
  ...more,
});
const image = ({ fileId }) => ({ ...FRAME, type: 'image', source: { kind: 'file', fileId } });
const card = (element, more = {}): any => ({
  ...blankDesign('Card', TRIM_PRESETS['Business card']),
  pages: [{ name: 'Front', background: null, elements: [element] }],
  ...more,
});

async function studio() {
  const company = await designStudio();
  await addStarters(company);
  const asAdmin = (contract, input, requestId?: string): Promise<any> =>
    company.call(company.admin, contract, input, requestId);
  return Object.assign(company, {
    asAdmin,
    save: (design, target: any = null) => asAdmin(saveTemplateCall, { target, design }),
    publish: (design, target: any = null, requestId?: string) =>
      asAdmin(publishTemplateCall, { target, design }, requestId),
  });
}
const reasonFor = async (call: Promise<unknown>) => (await refusalOf(call)).message;

test.concurrent('orders see only published versions, and a version never changes', async () => {
  const company = await studio();
  const draft = await company.save(card(words()));
  expect(await company.published(draft.id)).toBeNull();

  const first = await company.publish(card(words()), draft, 'once');
  expect(await company.publish(card(words()), draft, 'once')).toEqual(first);
  const { version } = await company.published(draft.id);

  const edited = await company.save(card(words({ text: 'Goodbye' })), first);
  expect((await company.published(draft.id)).version).toEqual(version);
  expect((await company.template(draft.id)).unpublished).toBe(true);
  expect((await refusalOf(company.save(card(words()), first))).code).toBe('stale');

  const second = await company.publish(card(words({ text: 'Goodbye' })), edited);
  const unchanged = await company.publish(card(words({ text: 'Goodbye' })), second);
  expect([second.publishedNumber, unchanged.publishedNumber]).toEqual([2, 2]);

  await company.addItem({ name: 'Greeting card', sku: 'G1', templateId: draft.id, id: 'greeting' });
  const remove = () => company.asAdmin(deleteTemplateCall, { templateId: draft.id });
  expect(await reasonFor(remove())).toContain('Greeting card uses this template');
  await company.org.items.doc('greeting').update({ templateId: null });
  await remove();
  expect(await company.all('templateVersions')).toContainEqual(version);
});

test.concurrent('a design that nobody could order is not published', async () => {
  const company = await studio();
  const phone = { key: 'phone', label: 'Mobile', type: 'phone', maxLength: 5, required: true };
  const faults = {
    'Front: This text does not fit': card(words({ height: 4 })),
    'Front: The font has no "山"': card(words({ text: '山' })),
    'Front: A font of this template is missing': card(words({ fontId: 'gone' })),
    'Front: The logo is missing': card({ ...FRAME, type: 'logo' }),
    'Mobile: Too short for a phone number': card(words({ text: '{{phone}}' }), { fields: [phone] }),
    'Card: There is nothing to print yet': blankDesign('Card', TRIM_PRESETS.A4),
    'Another template has this name': card(words(), { name: 'POSTER' }),
  };
  for (const [reason, design] of Object.entries(faults)) {
    expect(await reasonFor(company.publish(design))).toBe(reason);
  }
  const asApprover = company.call(company.manager, publishTemplateCall, {
    target: null,
    design: card(words()),
  });
  expect(await reasonFor(asApprover)).toBe('No access');
  expect(await company.all('templates')).toHaveLength(4);
});

test.concurrent(
  'a design takes only checked images, and keeps them upright and for good',
  async () => {
    const company = await studio();
    const sideways = await flag(600, 400).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const raw = await company.uploaded(sideways);
    const personal = await storePrintImage(
      company.context,
      { name: 'me.jpg', access: 'owner', ownerId: company.rep.id },
      sideways,
    );
    for (const file of [raw, personal]) {
      expect(await reasonFor(company.save(card(image(file))))).toContain('Upload it again');
    }

    const accepted = await company.asAdmin(acceptTemplateImageCall, raw);
    const expiries = async () =>
      (await company.all('files'))
        .filter(file => file.id.startsWith(accepted.fileId))
        .map(file => file.expiresAt);
    expect(await expiries()).not.toContain(null);
    const { id } = await company.publish(card(image(accepted)));
    expect(await expiries()).toEqual([null, null]);
    expect((await company.published(id)).source.images).toMatchObject([
      { width: 400, height: 600 },
    ]);
    const preview = { fileId: accepted.previewFileId, part: 0, orderId: null };
    expect((await company.call(company.rep, downloadPartCall, preview)).contentType).toBe(
      'image/jpeg',
    );
  },
);

test.concurrent(
  'a design whose images are over the limit is saved, but not published',
  async () => {
    const company = await studio();
    const upload = await company.uploaded(await plainPhoto(400, 400));
    const accepted = await company.asAdmin(acceptTemplateImageCall, upload);
    const design = card(image(accepted));
    const file = fileRef(company.org, accepted.fileId);

    await file.update({ size: LIMITS.artworkImageBytes + 1 });
    const draft = await company.save(design);
    expect(await reasonFor(company.publish(design, draft))).toContain(
      'images can be at most 250 MB',
    );
    await file.update({ size: LIMITS.artworkImageBytes });
    expect(await company.publish(design, draft)).toMatchObject({ publishedNumber: 1 });
  },
);

test.concurrent('a font stays in the kit while a draft or a live version needs it', async () => {
  const company = await studio();
  const saveFonts = async change => {
    const kit = await company.kit();
    return company.asAdmin(saveBrandKitCall, { ...kit, fonts: change(kit.fonts) });
  };
  const add = ({ fileId }) =>
    saveFonts(fonts => [...fonts, { id: 'house', name: 'House', fileId }]);
  const remove = () => saveFonts(fonts => fonts.filter(font => font.id !== 'house'));
  const raw = await company.uploaded(defaultFontBytes('lato'));
  expect(await reasonFor(add(raw))).toContain('Upload it again');
  await add(await company.asAdmin(acceptFontCall, raw));

  const live = await company.publish(card(words({ fontId: 'house' })));
  const draft = await company.save(card(words()), live);
  expect(await reasonFor(remove())).toContain('Card uses House');
  await company.publish(card(words()), draft);
  await remove();
  expect((await company.kit()).fonts).toHaveLength(4);
});

test.concurrent('the kit refuses a stale save, and two recipes for one ink', async () => {
  const company = await studio();
  const kit = await company.kit();
  const clashing = kit.swatches.map(swatch => ({ ...swatch, spot: 'House green' }));
  expect(await reasonFor(company.asAdmin(saveBrandKitCall, { ...kit, swatches: clashing }))).toBe(
    'Swatches of the ink House green must have the same CMYK values',
  );
  await company.asAdmin(saveBrandKitCall, kit);
  expect((await refusalOf(company.asAdmin(saveBrandKitCall, kit))).code).toBe('stale');
});

test.concurrent('a PDF background is saved only with the preview of its own page', async () => {
  const company = await studio();
  const accept = async (bytes: Buffer) =>
    company.asAdmin(acceptPdfCall, await company.uploaded(bytes));
  const over = background => card(null, { pages: [{ name: 'Front', background, elements: [] }] });
  expect(await reasonFor(accept(Buffer.from('%PDF-1.7 and no more')))).toContain('damaged');

  const [first, second] = await accept(await designersPdf({}, { size: [144, 144] }));
  expect(await reasonFor(company.save(over({ ...first.background, pageIndex: 1 })))).toContain(
    'does not match',
  );
  expect(await reasonFor(company.publish(over(second.background)))).toBe(
    'Front background: This PDF does not cover the page',
  );
  await company.publish(over(first.background));
  expect(await company.all('files')).toContainEqual(
    expect.objectContaining({ id: first.background.fileId, expiresAt: null }),
  );
});
