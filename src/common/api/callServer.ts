import { httpsCallable } from 'firebase/functions';
import type { CallRequest, Contract, InputOf, ResultOf } from '../../../domain/calls/contract';
import { Refusal } from '../../../domain/calls/refusal';
import { appServices } from '../../services/appServices';
import { newId } from '../utils/newId';
import { checkConnection, isOnline } from './connection';
import { asRefusal, withTimeout } from './failures';

const BUSY_RETRIES = 2;

/** Rejects with a Refusal. Screens use `useCall`, which keeps the request id through retries. */
export async function callServer<C extends Contract>(
  contract: C,
  input: InputOf<C>,
  requestId: string = newId(),
): Promise<ResultOf<C>> {
  if (!isOnline()) throw new Refusal('unreachable', 'You are offline. Reconnect and try again');
  const { functions } = appServices().firebase;
  const send = httpsCallable<CallRequest, ResultOf<C>>(functions, contract.endpoint);
  for (let attempt = 0; ; attempt++) {
    try {
      // The SDK's own timeout leaves out the wait for a fresh token.
      return (await withTimeout(send({ call: contract.name, requestId, input }))).data;
    } catch (error) {
      const refusal = asRefusal(error);
      if (refusal.code === 'unreachable') checkConnection();
      if (refusal.code !== 'busy' || attempt === BUSY_RETRIES) throw refusal;
    }
  }
}
