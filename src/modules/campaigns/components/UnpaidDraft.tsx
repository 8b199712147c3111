import { useState, type ReactElement } from 'react';
import type { Order } from '../../../../domain/orders/order';
import { Button, Panel, Row } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { CancelOrderDialog } from '../../orders/components/CancelOrderDialog';
import { CardNotice } from '../../payments/components/CardNotice';
import { RetryDraftDialog } from '../../payments/components/RetryDraftDialog';

/** The two ways on after a campaign's card is declined. A dialog outlives the draft, to report. */
export function UnpaidDraft({ order }: { order: Order }): ReactElement {
  const { user } = useMembership();
  const [open, setOpen] = useState<'retry' | 'discard' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <>
      {order.status === 'draft' && (
        <Panel>
          <CardNotice order={order} />
          <Row wrap gap="sm">
            {order.userId === user.id && (
              <Button
                label="Retry payment"
                small
                online
                disabled={order.cardState === 'authorising'}
                onPress={() => setOpen('retry')}
              />
            )}
            <Button
              label="Discard draft"
              look="outline"
              small
              online
              onPress={() => setOpen('discard')}
            />
          </Row>
        </Panel>
      )}
      {open === 'retry' && <RetryDraftDialog order={order} onClose={close} />}
      {open === 'discard' && <CancelOrderDialog order={order} onClose={close} />}
    </>
  );
}
