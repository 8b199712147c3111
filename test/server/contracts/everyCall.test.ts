import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { Refusal } from '../../../domain/calls/refusal';
import { FORMAT_VERSION } from '../../../domain/organisation/organisation';
import { claimsOf } from '../../../domain/users/user';
import { USE_CASES } from '../../../functions/src/server';
import { addPicture } from '../../support/addPicture';
import { inProcessCompany, refusalOf } from '../../support/inProcess';
import { readFixture } from '../formats/storedCompany';
import { jsonSchemaOf, limitsOf, sampleOf } from './inputsFromSchema';

let company: Awaited<ReturnType<typeof inProcessCompany>>;
let rival: typeof company;
let leaver: any;
let known: Parameters<typeof sampleOf>[1];
let recordsBefore: unknown;
let records: any[];

/** Gives the company one record of each kind under the same id, so that any input can name one. */
async function addRecordsUnder(id: string) {
  const { org } = company;
  const documents = ['ordering', 'artwork'].flatMap(name => readFixture(org, FORMAT_VERSION, name));
  const byCollection = new Map<string, object>();
  for (const [path, data] of documents) {
    const [, , collection, ...rest] = path.split('/');
    if (rest.length === 1 && collection !== 'users') byCollection.set(collection, data);
  }
  for (const [path, data] of byCollection)
    await org
      .collection(path)
      .doc(id)
      .set({ ...data, id });
  return ['users', ...byCollection.keys()].map(path => org.collection(path).doc(id));
}

async function companyRecords() {
  const { db, auth } = company.context;
  const documents = await db.getAll(company.org.ref, ...records);
  return [await auth.getUser(known.anyId), ...documents.map(document => document.data())];
}

beforeAll(async () => {
  [company, rival] = await Promise.all([inProcessCompany(), inProcessCompany()]);
  leaver = await company.addPerson('leaver', 'Lee Leaver', 'admin', { active: false });
  const { id, email } = company.rep;
  const picture = await addPicture(company, 'logo', '#14594a');
  known = {
    anyId: id,
    photoId: id,
    email,
    logoUrl: picture,
    imageUrls: [picture],
    primaryColor: '#14594a',
    accentColor: '#e8833a',
    priceBreaks: [],
    currency: 'USD',
    timeZone: 'America/Chicago',
    country: 'US',
  };
  records = await addRecordsUnder(id);
  recordsBefore = await companyRecords();
});

describe.each(USE_CASES.map(({ contract }) => contract))('$name', contract => {
  const { name, endpoint, roles } = contract;
  const schema = jsonSchemaOf(contract.input);
  const issuesOf = (input: unknown) => contract.input.safeParse(input).error?.issues ?? [];
  const allowedIn = (org: typeof company) =>
    [org.admin, org.manager, org.rep].find(
      user => roles === 'anyone' || roles.includes(user.role),
    )!;

  test('has a valid sample input, or else needs a value in `known`', () => {
    expect(issuesOf(sampleOf(schema, known))).toEqual([]);
  });

  if (roles !== 'anyone') {
    test('refuses everyone whom its contract leaves out', async () => {
      const codeFor = async (uid?: string, token?: object) => {
        const request = { call: name, requestId: randomUUID(), input: sampleOf(schema, known) };
        return (
          await refusalOf(
            company.server.answer(endpoint, request, uid && token ? { uid, token } : undefined),
          )
        ).code;
      };
      const asAdmin = claimsOf(company.admin);
      const wrongRoles = [company.rep, company.manager, company.admin].filter(
        user => !roles.includes(user.role),
      );
      const codes = await Promise.all([
        ...wrongRoles.map(user => codeFor(user.id, claimsOf(user))),
        ...[company.rep, leaver, rival.admin].map(user => codeFor(user.id, asAdmin)),
        codeFor(company.admin.id, {}),
      ]);
      expect(new Set(codes)).toEqual(new Set(['noAccess']));
      expect(await codeFor()).toBe('signedOut');
    });

    test('neither shows nor changes another organisation’s records', async () => {
      const input = sampleOf(schema, known);
      const answer = await rival.call(allowedIn(rival), contract, input).catch(error => {
        if (!(error instanceof Refusal)) throw error;
        expect(error.message).not.toMatch(/Maya|Spring|Harbour|North|\b100\d\b/);
        return null;
      });
      const namesTheirs = new RegExp(`${known.anyId}|${company.id}`);
      expect(JSON.stringify(answer)).not.toMatch(namesTheirs);
      if (namesTheirs.test(JSON.stringify(input))) expect([null, []]).toContainEqual(answer);
      expect(await companyRecords()).toEqual(recordsBefore);
    });
  }

  test('refuses malformed input, and input just past each limit', async () => {
    const refusalFor = (input: unknown) =>
      refusalOf(company.call(allowedIn(company), contract, input));
    for (const malformed of [null, 'text', 7, [[]]])
      expect((await refusalFor(malformed)).code).toBe('invalid');

    const isTooBig = (input: unknown) => /too_big/.test(JSON.stringify(issuesOf(input)));
    for (const { path, at, past } of limitsOf(schema, known)) {
      expect([isTooBig(at), isTooBig(past)], path).toEqual([false, true]);
      const { code, fields } = await refusalFor(past);
      const namesIt = Object.keys(fields).some(field => path.startsWith(field));
      expect([code, namesIt], path).toEqual(['invalid', true]);
    }
  });
});
