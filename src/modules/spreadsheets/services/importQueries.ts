import { limit, orderBy, query } from 'firebase/firestore';
import type { ImportRun } from '../../../../domain/spreadsheets/imports';
import { orgCollection, watchDoc, watchList } from '../../../common/api/firestore';
import type { Source } from '../../../common/api/source';

const RECENT_IMPORTS = 12;

export function watchRecentImports(orgId: string): Source<ImportRun[]> {
  const imports = orgCollection<ImportRun>(orgId, 'imports');
  return watchList(query(imports, orderBy('createdAt', 'desc'), limit(RECENT_IMPORTS)));
}

export function watchImport(orgId: string, importId: string): Source<ImportRun | null> {
  return watchDoc(orgCollection<ImportRun>(orgId, 'imports'), importId);
}
