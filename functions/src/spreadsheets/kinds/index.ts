import { Refusal } from '../../../../domain/calls/refusal';
import { trackingKind } from '../../fulfilment/tracking/trackingKind';
import type { ImportKind } from '../importing/importKind';
import { departmentsKind } from './departments';
import { itemsKind } from './items';
import { locationsKind } from './locations';
import { usersKind } from './users';

/** In the order that a new company imports them. */
export const IMPORT_KINDS: ImportKind[] = [
  departmentsKind,
  locationsKind,
  usersKind,
  itemsKind,
  trackingKind,
];

export function kindNamed(name: string): ImportKind {
  const kind = IMPORT_KINDS.find(each => each.name === name);
  if (!kind) throw new Refusal('notFound', `There is no spreadsheet of "${name}"`);
  return kind;
}
