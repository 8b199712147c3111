import { useQuery } from '@tanstack/react-query';
import { cardSupportCall } from '../../../../domain/payments/contracts';
import { PAYMENT_METHODS, type PaymentMethod } from '../../../../domain/payments/paymentMethod';
import { callServer } from '../../../common/api/callServer';
import { appServices } from '../../../services/appServices';
import { useMembership } from '../../../stores/membership';

/** Whether this deployment can take cards. The server is asked only where the answer matters. */
export function useTakesCards(matters = true): boolean {
  const hasTokeniser = appServices().cardTokeniser !== undefined;
  const server = useQuery({
    queryKey: ['cardSupport'],
    queryFn: () => callServer(cardSupportCall, {}),
    enabled: matters && hasTokeniser,
  });
  // Until the server says no, a chosen card must not give way to another method.
  return hasTokeniser && server.data?.hasGateway !== false;
}

export function useOfferedMethods(): PaymentMethod[] {
  const { allowedPayments } = useMembership().organisation;
  const takesCards = useTakesCards(allowedPayments.includes('card'));
  return PAYMENT_METHODS.filter(
    method => allowedPayments.includes(method) && (method !== 'card' || takesCards),
  );
}

/** The method that was chosen, or the first on offer if that one is not. */
export function useMethodInForce(chosen: PaymentMethod): PaymentMethod {
  const offered = useOfferedMethods();
  return offered.includes(chosen) ? chosen : (offered[0] ?? chosen);
}
