import noop from 'lodash/noop';
import { idField } from '../../../../domain/fields';
import { claimsSchema } from '../../../../domain/users/user';
import { appServices } from '../../../services/appServices';
import type { Identity } from '../../../stores/sessionStore';

const KEY = 'identity';
const identitySchema = claimsSchema.extend({ id: idField });

/** Whose copy to open before Firebase has answered. It grants nothing on the server. */
export async function readSavedIdentity(): Promise<Identity | undefined> {
  try {
    return identitySchema.parse(JSON.parse((await appServices().storage.getItem(KEY)) ?? ''));
  } catch {
    return undefined;
  }
}

export function saveIdentity(identity: Identity): void {
  appServices().storage.setItem(KEY, JSON.stringify(identity)).catch(noop);
}
