import { callRequestSchema, type Contract } from '../../../domain/calls/contract';
import { noAccess, parseOrRefuse, Refusal } from '../../../domain/calls/refusal';
import { claimsSchema } from '../../../domain/users/user';
import { isPassingFault } from './contention';
import type { OpenHandler, UseCase } from './feature';
import { OnceOnly } from './receipts';
import type { ServerServices } from './services';
import { orgContext } from './work';

/** A verified ID token. */
export interface Caller {
  uid: string;
  token: object;
}

export function busy(): Refusal {
  return new Refusal('busy', 'Cropmark is busy. Try again');
}

async function runUseCase(
  services: ServerServices,
  useCases: UseCase[],
  data: unknown,
  caller: Caller | undefined,
): Promise<unknown> {
  const request = parseOrRefuse(callRequestSchema, data);
  const { requestId } = request;
  const useCase = useCases.find(({ contract }) => contract.name === request.call);
  if (!useCase) throw new Refusal('notFound', `There is no call named "${request.call}" here`);
  const { contract, handler } = useCase;

  if (contract.roles === 'anyone') {
    const input = parseOrRefuse(contract.input, request.input);
    return (handler as OpenHandler<Contract>)({ ...services, requestId }, input);
  }

  if (!caller) throw new Refusal('signedOut', 'Sign in to continue');
  const claims = claimsSchema.safeParse(caller.token).data;
  if (!claims?.active || !contract.roles.includes(claims.role)) throw noAccess();

  const context = orgContext(services, claims.orgId);
  const onceOnly = new OnceOnly(context, caller.uid, request);
  const [userDoc, receipt] = await Promise.all([
    context.org.users.doc(caller.uid).get(),
    onceOnly.receipt(),
  ]);
  // A token outlives a change by up to an hour, so the live record has the last word.
  const user = userDoc.data();
  if (!user?.active || user.role !== claims.role) throw noAccess();

  const input = parseOrRefuse(contract.input, request.input);
  if (receipt) return onceOnly.replay(receipt);
  return handler(
    { ...context, user, requestId, commit: body => onceOnly.commit(user, body) },
    input,
  );
}

/** Authenticates, authorises, validates and runs one call. Every expected failure is a Refusal. */
export async function answerCall(...args: Parameters<typeof runUseCase>): Promise<unknown> {
  try {
    return await runUseCase(...args);
  } catch (error) {
    throw isPassingFault(error) ? busy() : error;
  }
}
