import { storeFile } from '../../../functions/src/files/fileStore';
import {
  readBrandKit,
  readPublished,
  templatesOf,
} from '../../../functions/src/templates/templateStore';
import type { CompanyOptions } from '../../support/company';
import { inProcessCompany } from '../../support/inProcess';

export async function designStudio(options?: CompanyOptions) {
  const company = await inProcessCompany(options);
  const { context, org, admin } = company;
  return Object.assign(company, {
    kit: () => readBrandKit(context.db, org),
    template: async (id: string) => (await templatesOf(org).doc(id).get()).data()!,
    published: async (id: string) => (await readPublished(context.db, org, id))!,
    async uploaded(bytes: Buffer) {
      const raw = { name: 'upload', contentType: 'application/octet-stream', ownerId: admin.id };
      return { fileId: (await storeFile(context, { ...raw, access: 'owner' }, bytes)).id };
    },
  });
}
