import type { Editable } from '../records';
import type { User } from '../users/user';
import { dotted } from '../words';
import type { AttributeValues } from './storeAttributes';

export interface Address {
  name: string;
  storeCode: string;
  addressLines: string[];
}

export interface Location extends Editable, Address {
  departmentId: string | null;
  /** The store's profile. */
  attributes: AttributeValues;
  /** False once archived. */
  active: boolean;
}

export function locationLabel({ storeCode, name }: Pick<Address, 'storeCode' | 'name'>): string {
  return dotted(storeCode, name);
}

/** An order ships to a location that its orderer may read. */
export function canShipTo(
  user: Pick<User, 'role' | 'departmentId' | 'locationId'>,
  location: Location,
): boolean {
  const inDepartment = user.departmentId !== null && location.departmentId === user.departmentId;
  return (
    location.active && (user.role === 'admin' || inDepartment || location.id === user.locationId)
  );
}
