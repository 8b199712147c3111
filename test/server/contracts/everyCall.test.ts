import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { functionsUrl } from '../../../dev/addresses';
import { ENDPOINTS } from '../../../domain/calls/contract';
import { Refusal } from '../../../domain/calls/refusal';
import { claimsOf } from '../../../domain/users/user';
import { createFunctions } from '../../../functions/src/createFunctions';
import { USE_CASES } from '../../../functions/src/server';
import { inProcessCompany, refusalOf } from '../../support/inProcess';
import { postJson } from '../../support/overHttp';
import { ports } from '../../support/ports';
import { jsonSchemaOf, limitsOf, sampleOf } from './inputsFromSchema';

let company: Awaited<ReturnType<typeof inProcessCompany>>;
let rival: typeof company;
let leaver: any;
let ids: Record<string, string>;
let activityBefore: unknown[];

beforeAll(async () => {
  [company, rival] = await Promise.all([inProcessCompany(), inProcessCompany()]);
  leaver = await company.addPerson('leaver', 'Lee Leaver', 'admin', { active: false });
  const { orderId } = await company.submit(company.rep, [[company.poster, 1]]);
  await company.advance(orderId, 'shipped');
  await company.settle();
  const firstId = async (path: string) => (await company.all(path))[0].id;
  ids = {
    orderId,
    id: company.poster.id,
    itemId: company.poster.id,
    userId: company.rep.id,
    shipmentId: await firstId('shipments'),
    invoiceId: await firstId('invoices'),
    jobId: await firstId('jobs'),
  };
  activityBefore = await company.all('activity');
});

describe.each(USE_CASES.map(({ contract }) => contract))('$name', contract => {
  const { name, endpoint, roles } = contract;
  const schema = jsonSchemaOf(contract.input);
  const allowedIn = (org: typeof company) =>
    [org.admin, org.manager, org.rep].find(
      user => roles === 'anyone' || roles.includes(user.role),
    )!;

  if (roles !== 'anyone') {
    test('refuses everyone whom its contract leaves out', async () => {
      const codeFor = async (uid?: string, token?: object) => {
        const request = { call: name, requestId: randomUUID(), input: sampleOf(schema, ids) };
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

    test('gives another organisation nothing for this one’s ids', async () => {
      const answer = await rival
        .call(allowedIn(rival), contract, sampleOf(schema, ids))
        .catch(error => {
          if (!(error instanceof Refusal)) throw error;
          return error.message;
        });
      expect(JSON.stringify(answer ?? null)).not.toMatch(new RegExp(`${company.id}|\\b1001\\b`));
      expect(await company.all('activity')).toEqual(activityBefore);
    });
  }

  test('refuses malformed input, and input just past each limit', async () => {
    const refusalFor = (input: unknown) =>
      refusalOf(company.call(allowedIn(company), contract, input));
    for (const malformed of ['text', 7, [[]]])
      expect((await refusalFor(malformed)).code).toBe('invalid');

    for (const { path, at, past } of limitsOf(schema)) {
      const isTooBig = (input: unknown) =>
        /too_big/.test(JSON.stringify(contract.input.safeParse(input).error?.issues ?? []));
      expect({ path, at: isTooBig(at), past: isTooBig(past) }).toEqual({
        path,
        at: false,
        past: true,
      });
      expect((await refusalFor(past)).code).toBe('invalid');
    }
  });
});

describe('over HTTP', () => {
  test('the callables and `files` are all that can be reached', () => {
    const deployed = Object.entries<any>(createFunctions(() => company.context));
    const reachable = deployed.filter(([, { __endpoint }]) => !__endpoint.eventTrigger);
    expect(reachable.map(([name]) => name)).toEqual([...ENDPOINTS, 'files']);
  });

  test.each(ENDPOINTS)('%s says why it refuses', async endpoint => {
    const { contract } = USE_CASES.find(
      each => each.contract.endpoint === endpoint && each.contract.roles !== 'anyone',
    )!;
    const errorFor = async (data: unknown) =>
      (await postJson(`${functionsUrl(ports)}/${endpoint}`, { data })).error;
    expect(await errorFor('text')).toMatchObject({
      status: 'INVALID_ARGUMENT',
      details: { code: 'invalid' },
    });
    expect(await errorFor({ call: 'nothing', requestId: 'r', input: {} })).toMatchObject({
      status: 'NOT_FOUND',
    });
    expect(await errorFor({ call: contract.name, requestId: 'r', input: {} })).toMatchObject({
      status: 'UNAUTHENTICATED',
    });
  });

  test('files answers only a GET of a public file', async () => {
    const statusOf = async (path: string, method = 'GET') =>
      (await fetch(`${functionsUrl(ports)}/files/${path}`, { method })).status;
    for (const path of [
      '',
      'a',
      'a/b',
      'a/b/c',
      'a/__b__',
      'a/b%2Fchunks%2F0',
      `a/${'b'.repeat(200)}`,
    ]) {
      expect(await statusOf(path)).toBe(404);
    }
    expect(await statusOf('a/b', 'POST')).toBe(405);
  });
});
