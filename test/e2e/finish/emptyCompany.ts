import { randomUUID } from 'node:crypto';
import { SampleOrg } from '../../../dev/samples/SampleOrg';
import { connectToEmulators } from '../../../dev/stack/connect';
import { ports } from '../../support/ports';

/** An organisation on its first day, which has one admin and nothing else. */
export async function emptyCompany() {
  const id = `t${randomUUID().slice(-12)}`;
  const company = new SampleOrg(connectToEmulators(ports), id);
  await company.create({ name: 'Fernhill Stores' });
  const email = `admin@${id}.test`;
  return { admin: await company.addUser({ email, displayName: 'Helen Admin', role: 'admin' }) };
}
