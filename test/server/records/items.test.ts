import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ITEM_DEFAULTS, saveItemCall } from '../../../domain/catalog/contracts';
import { startUploadCall, uploadPartCall } from '../../../domain/files/contracts';
import { storeImageCall } from '../../../domain/files/images';
import { fileIdOf, thumbnailOf } from '../../../domain/files/storedFile';
import { editTargetOf } from '../../../domain/records';
import { fileRef, readFile } from '../../../functions/src/files/fileStore';
import { inProcessCompany, refusalOf } from '../../support/inProcess';
import { phonePhoto } from '../../support/pictures';

const FLYER = { ...ITEM_DEFAULTS, sku: 'FL-1', name: 'Flyer', category: 'Print', unitPrice: 350 };

async function setUp() {
  const company = await inProcessCompany();
  const { admin } = company;
  return {
    company,
    add: (more = {}) => company.call(admin, saveItemCall, { ...FLYER, target: null, ...more }),
    async editPoster(more: object) {
      const item = await company.item(company.poster);
      return company.call(admin, saveItemCall, { ...item, target: editTargetOf(item), ...more });
    },
    async upload() {
      const bytes = await phonePhoto(2_000, 1_000);
      const file = { name: 'photo.jpg', size: bytes.length };
      const { fileId } = await company.call(admin, startUploadCall, file);
      const base64 = bytes.toString('base64');
      await company.call(admin, uploadPartCall, { fileId, part: 0, base64 });
      return { fileId, ...(await company.call(admin, storeImageCall, { fileId, use: 'item' })) };
    },
  };
}

test.concurrent('opening stock is a stock entry, and no later save touches stock', async () => {
  const { company, add } = await setUp();
  const { admin, rep, poster } = company;
  const { id } = await add({ openingStock: 40 });
  expect(await company.all('stockEntries')).toMatchObject([
    { itemId: id, kind: 'receive', reason: 'Opening stock', level: { stockOnHand: 40 } },
  ]);

  await company.submit(rep, [[poster, 5]]);
  const openedEarlier = { ...poster, target: editTargetOf(poster), openingStock: 9 };
  await company.call(admin, saveItemCall, { ...openedEarlier, name: 'Summer poster' });
  expect(await company.item(poster)).toMatchObject({
    name: 'Summer poster',
    stockOnHand: 995,
    reserved: 5,
  });
});

test.concurrent('an item that breaks a rule is refused by field', async () => {
  const { company, add } = await setUp();
  const templates = company.org.collection('templates');
  await templates.doc('draft').set({ name: 'Draft', publishedVersionId: null });
  await templates.doc('card').set({ name: 'Card', publishedVersionId: 'first' });
  const breaksAt = (...from: number[]) => from.map(fromQty => ({ fromQty, unitPrice: 1 }));

  for (const [field, more] of [
    ['sku', { sku: 'po-100' }],
    ['maxQtyPerOrder', { minQty: 50, maxQtyPerOrder: 49 }],
    ['priceBreaks.0.fromQty', { minQty: 50, priceBreaks: breaksAt(50) }],
    ['priceBreaks.1.fromQty', { priceBreaks: breaksAt(100, 100) }],
    ['visibleToRoles', { visibleToRoles: [] }],
    ['templateId', { templateId: 'draft' }],
    ['templateId', { templateId: 'missing' }],
  ] as const) {
    expect(Object.keys((await refusalOf(add(more))).fields)).toEqual([field]);
  }
  await add({ templateId: 'card' });
  expect(await company.all('items')).toHaveLength(2);
});

test.concurrent('an item is withdrawn exactly when someone stops seeing it', async () => {
  const { company, editPoster } = await setUp();
  const withdrawalsAfter = async (now: number, change: object) => {
    company.now = now;
    await editPoster(change);
    return company.all('withdrawals');
  };
  const at = (updatedAt: number) => [{ id: company.poster.id, updatedAt }];
  expect(await withdrawalsAfter(1, { unitPrice: 1 })).toEqual([]);
  expect(await withdrawalsAfter(2, { visibleToRoles: ['admin'] })).toEqual(at(2));
  expect(await withdrawalsAfter(3, { visibleToRoles: ['admin', 'orderer'] })).toEqual(at(2));
  expect(await withdrawalsAfter(4, { active: false })).toEqual(at(4));
});

test.concurrent('an image is upright, bare of metadata, and expires unless saved', async () => {
  const { company, add, upload } = await setUp();
  const { url } = await upload();
  const ids = [fileIdOf(url), thumbnailOf(fileIdOf(url))];
  const [full, thumbnail] = await Promise.all(
    ids.map(async id => sharp((await readFile(company.context, id)).bytes).metadata()),
  );
  expect(full).toMatchObject({ format: 'webp', width: 700, height: 1_400 });
  expect(thumbnail).toMatchObject({ width: 200, height: 400 });
  expect([full!.exif, thumbnail!.exif]).toEqual([undefined, undefined]);

  const kept = async (path: string) => (await company.all(path)).filter(each => !each.expiresAt);
  expect(await kept('files')).toEqual([]);
  await add({ imageUrls: [url] });
  expect((await kept('files')).map(file => file.id)).toEqual(ids);
});

test.concurrent('an item takes only live, public images of its own organisation', async () => {
  const { company, add, upload } = await setUp();
  const { url, fileId } = await upload();
  const fieldsFor = async (address: string) =>
    Object.keys((await refusalOf(add({ imageUrls: [address] }))).fields).join();

  expect(await fieldsFor('https://pictures.test/poster.png')).toBe('imageUrls.0');
  expect(await fieldsFor(`rival/${fileIdOf(url)}`)).toBe('imageUrls');
  expect(await fieldsFor(`${company.id}/${fileId}`)).toBe('imageUrls');
  await fileRef(company.org, fileIdOf(url)).delete();
  expect(await fieldsFor(url)).toBe('imageUrls');
});
