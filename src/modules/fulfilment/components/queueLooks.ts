import Inbox from 'lucide-react-native/icons/inbox';
import Printer from 'lucide-react-native/icons/printer';
import Truck from 'lucide-react-native/icons/truck';
import type { Queue } from '../../../../domain/fulfilment/queues';
import type { IconType } from '../../../common/ui';

/** Each queue's icon, and what it says when empty. */
export const QUEUE_LOOKS: Record<Queue, { icon: IconType; title: string; advice: string }> = {
  toProduce: {
    icon: Inbox,
    title: 'Nothing to produce',
    advice: 'Orders arrive here as they are approved.',
  },
  inProduction: {
    icon: Printer,
    title: 'Nothing in production',
    advice: 'Tick orders under To produce, and start them.',
  },
  inTransit: {
    icon: Truck,
    title: 'Nothing in transit',
    advice: 'Add a shipment to an order, or import a carrier’s tracking numbers.',
  },
};
