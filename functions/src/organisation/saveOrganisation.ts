import type { saveBrandingCall, saveSettingsCall } from '../../../domain/organisation/contracts';
import type { Organisation } from '../../../domain/organisation/organisation';
import { found } from '../common/documents';
import { requireVersion } from '../common/edits';
import type { Handler } from '../common/feature';
import type { Work } from '../common/work';
import { keepPublicImages } from '../files/keepImages';
import { changeCurrency } from './changeCurrency';
import { recordOrganisation } from './recordOrganisation';

async function readUnchanged({ tx, org }: Work, version: number): Promise<Organisation> {
  const organisation = found(await tx.get(org.ref), 'organisation');
  requireVersion(organisation.version, version, 'organisation');
  return organisation;
}

function writeOrganisation(work: Work, before: Organisation, fields: Partial<Organisation>): null {
  const written = { ...fields, version: before.version + 1 };
  work.tx.update(work.org.ref, written);
  recordOrganisation(work, before, { ...before, ...written });
  return null;
}

export const saveBranding: Handler<typeof saveBrandingCall> = (call, { version, ...branding }) =>
  call.commit(async work => {
    const before = await readUnchanged(work, version);
    const { logoUrl } = branding;
    if (logoUrl && logoUrl !== before.logoUrl) await keepPublicImages(work, [logoUrl], 'logoUrl');
    return writeOrganisation(work, before, branding);
  });

export const saveSettings: Handler<typeof saveSettingsCall> = (call, { version, ...settings }) =>
  call.commit(async work => {
    const before = await readUnchanged(work, version);
    const { currency } = settings;
    if (currency !== before.currency) await changeCurrency(work, before.currency, currency);
    return writeOrganisation(work, before, settings);
  });
