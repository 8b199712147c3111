import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import type { Campaign } from '../../../../domain/campaigns/campaign';
import { formatAmount } from '../../../../domain/money/format';
import { formatDay } from '../../../../domain/time/format';
import { countOf, dotted } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { IconTile, ListRow } from '../../../common/ui';
import { StatusPill } from '../../orders/components/StatusPill';
import { useOrder } from '../../orders/hooks/useOrders';

const inStore = ({ inStoreOn }: Campaign): string =>
  inStoreOn ? `In store ${formatDay(inStoreOn)}` : 'No date yet';

function SubmittedRow({
  campaign,
  orderId,
}: {
  campaign: Campaign;
  orderId: string;
}): ReactElement {
  const screens = useScreens();
  const order = useOrder(orderId).data;
  return (
    <ListRow
      title={campaign.name}
      subtitle={dotted(
        inStore(campaign),
        order?.locationName,
        order && formatAmount(order.total, order.currency),
      )}
      before={<IconTile icon={Megaphone} />}
      after={order && <StatusPill status={order.status} />}
      onPress={() => screens.open('CampaignOrder', { orderId })}
    />
  );
}

export function CampaignRow({ campaign }: { campaign: Campaign }): ReactElement {
  const screens = useScreens();
  if (campaign.orderId) return <SubmittedRow campaign={campaign} orderId={campaign.orderId} />;
  return (
    <ListRow
      title={campaign.name}
      subtitle={dotted(inStore(campaign), countOf(campaign.lines.length, 'item'))}
      before={<IconTile icon={Megaphone} mood="neutral" />}
      after={<StatusPill status="draft" />}
      onPress={() => screens.open('CampaignDraft', { campaignId: campaign.id })}
    />
  );
}
