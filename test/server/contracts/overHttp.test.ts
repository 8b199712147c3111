import { beforeAll, expect, test } from 'vitest';
import { functionsUrl } from '../../../dev/addresses';
import { connectToEmulators } from '../../../dev/stack/connect';
import { ENDPOINTS } from '../../../domain/calls/contract';
import { publicUrlOf } from '../../../domain/files/storedFile';
import { createFunctions } from '../../../functions/src/createFunctions';
import { storeFile } from '../../../functions/src/files/fileStore';
import { USE_CASES } from '../../../functions/src/server';
import { createCompany, type Company } from '../../support/company';
import { callOverHttp, idTokenOf, postJson } from '../../support/overHttp';
import { ports } from '../../support/ports';

let company: Company;
let tokenOfDemotedAdmin: string;

beforeAll(async () => {
  company = await createCompany(connectToEmulators(ports));
  tokenOfDemotedAdmin = await idTokenOf(company.admin);
  await company.org.users.doc(company.admin.id).update({ role: 'orderer' });
});

test('the callables and `files` are all that can be reached', () => {
  const deployed = Object.entries<any>(createFunctions(() => company.context));
  const reachable = deployed.filter(([, { __endpoint }]) => !__endpoint.eventTrigger);
  expect(reachable.map(([name]) => name)).toEqual([...ENDPOINTS, 'files']);
});

test.each(ENDPOINTS)('%s says why it refuses', async endpoint => {
  const { contract } = USE_CASES.find(
    each => each.contract.endpoint === endpoint && each.contract.roles !== 'anyone',
  )!;
  const refusalTo = async (data: unknown) =>
    (await postJson(`${functionsUrl(ports)}/${endpoint}`, { data })).error;
  const statusWith = async (token?: string) =>
    (await callOverHttp(token, contract, {})).error.status;

  expect(await refusalTo('text')).toMatchObject({
    status: 'INVALID_ARGUMENT',
    details: { code: 'invalid' },
  });
  expect((await refusalTo({ call: 'nothing', requestId: 'r', input: {} })).status).toBe(
    'NOT_FOUND',
  );
  expect(await statusWith()).toBe('UNAUTHENTICATED');
  expect(await statusWith(tokenOfDemotedAdmin)).toBe('PERMISSION_DENIED');
});

test('files answers only a GET of a public file', async () => {
  const statusOf = async (path: string, method = 'GET') =>
    (await fetch(`${functionsUrl(ports)}/files/${path}`, { method })).status;
  const file = { name: 'a.txt', contentType: 'text/plain', access: 'public' } as const;
  const { id } = await storeFile(company.context, file, Buffer.from('a'));
  const open = publicUrlOf(company.id, id);
  const malformed = [
    '',
    'a',
    'a/b',
    'a/__b__',
    `${open}/c`,
    `${open}%2Fchunks%2F0`,
    `a/${'b'.repeat(200)}`,
  ];

  expect(await statusOf(open)).toBe(200);
  expect(await statusOf(open, 'POST')).toBe(405);
  for (const path of [open.replace(company.id, 'rival'), ...malformed]) {
    expect(await statusOf(path), path).toBe(404);
  }
});
