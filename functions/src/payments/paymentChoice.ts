import { invalidField } from '../../../domain/calls/refusal';
import type { NamedCostCentre } from '../../../domain/payments/costCentre';
import { costCentreNeeded, type PaymentChoice } from '../../../domain/payments/paymentChoice';
import type { ServerServices } from '../common/services';
import type { Work } from '../common/work';
import { costCentresOf } from './saveCostCentre';

export function requireGateway({ gateway }: ServerServices): void {
  if (!gateway) throw invalidField('paymentMethod', 'Card payments are not set up');
}

/** The cost centre that an order is charged to, or null if it is paid another way. */
export async function readCostCentre(
  { tx, org }: Work,
  { paymentMethod, costCentreId }: PaymentChoice,
): Promise<NamedCostCentre | null> {
  if (paymentMethod !== 'costCentre') return null;
  if (!costCentreId) throw costCentreNeeded();
  const costCentre = (await tx.get(costCentresOf(org).doc(costCentreId))).data();
  if (!costCentre?.active) throw costCentreNeeded();
  return { id: costCentre.id, code: costCentre.code, name: costCentre.name };
}
