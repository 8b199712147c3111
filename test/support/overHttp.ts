import { randomUUID } from 'node:crypto';
import { functionsUrl, localUrl } from '../../dev/addresses';
import type { CaughtMail } from '../../dev/mail/inboxPage';
import { SAMPLE_PASSWORD } from '../../dev/samples/SampleOrg';
import type { Contract } from '../../domain/calls/contract';
import { ports } from './ports';

export async function postJson(url: string, body: unknown, token?: string): Promise<any> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  return response.json();
}

export async function idTokenOf({ email }: { email: string }): Promise<string> {
  const url = `${localUrl(ports.auth)}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=local`;
  return (await postJson(url, { email, password: SAMPLE_PASSWORD, returnSecureToken: true }))
    .idToken;
}

/** Calls the Functions emulator, and gives the protocol's `{ result }` or `{ error }`. */
export function callOverHttp(
  token: string | undefined,
  contract: Contract,
  input: unknown,
  requestId: string = randomUUID(),
) {
  const data = { call: contract.name, requestId, input };
  return postJson(`${functionsUrl(ports)}/${contract.endpoint}`, { data }, token);
}

/** What the SMTP server has received for an address. */
export async function inboxOf({ email }: { email: string }): Promise<CaughtMail[]> {
  return (await fetch(`${localUrl(ports.inbox)}/messages?to=${encodeURIComponent(email)}`)).json();
}
