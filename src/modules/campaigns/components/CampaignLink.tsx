import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import type { Order } from '../../../../domain/orders/order';
import { useScreens } from '../../../common/hooks/useScreens';
import { LinkCard, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';

/** From a campaign's order to what each store gets. */
export function CampaignLink({ order }: { order: Order }): ReactElement | null {
  const screens = useScreens();
  const screen = useMembership().user.role === 'admin' ? 'CampaignOrder' : 'Allocation';
  if (!order.campaign) return null;
  return (
    <LinkCard
      icon={Megaphone}
      title={order.campaign.name}
      after={<Txt kind="small">Store by store</Txt>}
      onPress={() => screens.open(screen, { orderId: order.id })}
    />
  );
}
