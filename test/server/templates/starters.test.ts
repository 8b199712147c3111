import { expect, test } from 'vitest';
import { saveBrandingCall } from '../../../domain/organisation/contracts';
import {
  deleteTemplateCall,
  saveBrandKitCall,
  saveTemplateCall,
} from '../../../domain/templates/contracts';
import { STARTER_IDS } from '../../../domain/templates/starterIds';
import { transact } from '../../../functions/src/common/work';
import { storePublicImage } from '../../../functions/src/files/publicImages';
import { recordOrganisation } from '../../../functions/src/organisation/recordOrganisation';
import { flag } from '../../support/pictures';
import { designStudio } from './support';

const { businessCard, poster, shelfSign, postcard } = STARTER_IDS;

async function newOrganisation(settings = {}) {
  const company = await designStudio({ settings });
  const organisation = async () => (await company.org.ref.get()).data()!;
  const created = await organisation();
  await transact(company.context, null, work => recordOrganisation(work, null, created));
  await company.settle({ times: 2 });
  return Object.assign(company, {
    async rebrand(changes: object) {
      await company.call(company.admin, saveBrandingCall, {
        ...(await organisation()),
        ...changes,
      });
      await company.settle({ times: 2 });
    },
    logo: async (side: number) =>
      storePublicImage(company.context, 'logo', await flag(side, side).png().toBuffer()),
    markOf: async (id: string) =>
      (await company.published(id)).source.design.pages
        .flatMap(page => page.elements)
        .find(element => element.id === 'mark'),
    inks: async (id: string) => (await company.kit()).swatches.find(each => each.id === id)!.cmyk,
  });
}

test.concurrent(
  'a new organisation gets four published starters, once, for its own country',
  async () => {
    const company = await newOrganisation({ timeZone: 'America/Toronto', currency: 'CAD' });
    const versions = await company.all('templateVersions');
    expect(versions.map(({ design }) => design.name).sort()).toEqual([
      'Business card',
      'Postcard',
      'Poster',
      'Shelf sign',
    ]);
    expect((await company.template(shelfSign)).name).toBe('Shelf sign');
    expect(await company.kit()).toMatchObject({ version: 1, phoneFormat: { country: 'CA' } });
    expect(await company.markOf(poster)).toMatchObject({ text: 'Fernhill Stores' });
  },
);

test.concurrent(
  'starters follow the brand, apart from what an admin has made their own',
  async () => {
    const company = await newOrganisation();
    const [kit, edited] = [await company.kit(), await company.template(shelfSign)];
    kit.swatches.find(swatch => swatch.id === 'accent')!.cmyk = [0, 55, 90, 0];
    await company.call(company.admin, saveBrandKitCall, kit);
    await company.call(company.admin, saveTemplateCall, {
      target: edited,
      design: { ...edited, bleed: 0 },
    });
    await company.call(company.admin, deleteTemplateCall, { templateId: postcard });

    await company.rebrand({
      logoUrl: await company.logo(800),
      primaryColor: '#ff0000',
      accentColor: '#0000ff',
    });
    expect(await company.markOf(businessCard)).toMatchObject({ type: 'logo' });
    expect(await company.published(poster)).toMatchObject({
      version: { number: 2 },
      source: { logo: { width: 800 } },
    });
    expect(await company.inks('primary')).toEqual([0, 100, 100, 0]);
    expect(await company.inks('accent')).toEqual([0, 55, 90, 0]);
    expect(await company.template(shelfSign)).toMatchObject({ bleed: 0, publishedNumber: 1 });
    expect(await company.template(postcard)).toBeUndefined();
  },
);

test.concurrent(
  'a starter carries the name where the logo would print too coarse, or is gone',
  async () => {
    const company = await newOrganisation();
    await company.rebrand({ logoUrl: await company.logo(120), name: 'Fernhill & Co' });
    expect(await company.markOf(businessCard)).toMatchObject({ type: 'logo' });
    expect(await company.markOf(poster)).toMatchObject({ text: 'Fernhill & Co' });
    await company.rebrand({ logoUrl: null });
    expect(await company.markOf(businessCard)).toMatchObject({ text: 'Fernhill & Co' });
  },
);

test.concurrent('starters stay drafts when the default font cannot print the name', async () => {
  const company = await newOrganisation({ name: '山田商店' });
  expect(await company.all('templates')).toHaveLength(4);
  expect(await company.all('templateVersions')).toEqual([]);
});
