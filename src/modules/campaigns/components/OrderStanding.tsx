import { useEffect, useRef, type ReactElement } from 'react';
import { canReopen, type Campaign } from '../../../../domain/campaigns/campaign';
import { reopenCampaignCall } from '../../../../domain/campaigns/contracts';
import type { Order } from '../../../../domain/orders/order';
import type { OrderStatus } from '../../../../domain/orders/status';
import { useCall } from '../../../common/hooks/useCall';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Notice } from '../../../common/ui';

const WORDS: Partial<Record<OrderStatus, string>> = {
  pendingApproval: 'Stores will see what is coming once the order is approved.',
  rejected: 'The order was rejected, so nothing is sent.',
  cancelled: 'The order was cancelled, so nothing is sent.',
};

interface Props {
  order: Order;
  campaign: Campaign;
}

/** Why a submitted campaign is not rolling out, and the way back to its draft. */
export function OrderStanding({ order, campaign }: Props): ReactElement {
  const screens = useScreens();
  const reopening = useCall(reopenCampaignCall);
  const asked = useRef(false);
  const { id: campaignId, orderId } = campaign;
  // The draft's screen turns a submitted campaign away, so it opens only once this one is not.
  useEffect(() => {
    if (orderId !== null || !asked.current) return;
    asked.current = false;
    screens.open('CampaignDraft', { campaignId });
  }, [orderId, campaignId, screens]);

  return (
    <>
      <Notice
        mood="info"
        message={WORDS[order.status]}
        action={
          canReopen(order) &&
          orderId === order.id && (
            <Button
              label="Edit again"
              look="outline"
              small
              online
              pending={reopening.pending}
              onPress={() => {
                asked.current = true;
                reopening.send({ campaignId });
              }}
            />
          )
        }
      />
      <Notice mood="danger" message={reopening.refusal?.message} />
    </>
  );
}
