import { query, where, type CollectionReference } from 'firebase/firestore';
import type { Editable } from '../../../domain/records';
import { alphabetical } from '../api/pages';
import { usePaged, type Paged } from './usePaged';

export interface ArchiveFilter {
  search: string;
  /** False lists the archived records. */
  active: boolean;
}

/** An admin's list of records that are archived rather than deleted. */
export function useArchivable<T extends Editable & { active: boolean }>(
  records: CollectionReference<T>,
  { search, active }: ArchiveFilter,
): Paged<T> {
  const listing = alphabetical(query(records, where('active', '==', active)), search);
  return usePaged(['archivable', records.id, active, search], listing);
}
