import type { previewImportCall } from '../../../domain/spreadsheets/contracts';
import type { Handler } from '../common/feature';
import { planImport } from './importing/planImport';
import { kindNamed } from './kinds';

export const previewImport: Handler<typeof previewImportCall> = async (call, request) => {
  const kind = kindNamed(request.kind);
  const plan = await planImport(call, kind, request);
  const changes = plan.rows.map(row => row.change).filter(change => change !== undefined);
  return {
    ...plan,
    rows: plan.rows.map(({ change, ...report }) => report),
    consequence: kind.consequence?.(changes) ?? null,
  };
};
