import type { Editable } from '../records';
import { dotted } from '../words';

export interface CostCentre extends Editable {
  code: string;
  name: string;
  /** False once archived. */
  active: boolean;
}

/** What an order keeps of its cost centre. */
export type NamedCostCentre = Pick<CostCentre, 'id' | 'code' | 'name'>;

export function costCentreLabel({ code, name }: NamedCostCentre): string {
  return dotted(code, name);
}
