import type { Item } from '../../domain/catalog/item';
import type { User } from '../../domain/users/user';
import type { SampleCompany } from './companies';
import type { SampleOrg } from './SampleOrg';

export interface SeededCompany {
  company: SampleCompany;
  sample: SampleOrg;
  /** By login. */
  people: Record<string, User>;
  items: Item[];
}
