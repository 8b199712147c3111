import { trackingPageOf } from '../../../domain/shipments/carriers';
import { linesWith } from '../../../domain/shipments/shipment';
import { formatCount } from '../../../domain/words';
import { found } from '../common/documents';
import type { EmailWriter } from '../common/feature';
import { orderLink } from '../orders/orderEmails';
import { getOrder } from '../orders/orderStore';

export const shippedEmail: EmailWriter = async (context, { refId }) => {
  const shipment = found(await context.org.shipments.doc(refId).get(), 'shipment');
  const order = await getOrder(context, shipment.orderId);
  const contents = linesWith(order, shipment.quantities).map((line): [string, string] => [
    line.itemName,
    formatCount(line.qty),
  ]);
  const news = shipment.corrected ? 'has shipped: corrected tracking' : 'has shipped';
  return {
    subject: `${order.campaign?.name ?? `Order ${order.number}`} ${news}`,
    paragraphs: [
      `A ${shipment.replacement ? 'replacement' : 'shipment'} is on its way to ${shipment.locationName}.`,
    ],
    tables: [
      [
        ['Carrier', shipment.carrier],
        ['Tracking number', shipment.trackingNumber],
      ],
      contents,
    ],
    outsideLink: trackingPageOf(shipment) ?? undefined,
    // A store's staff cannot read a campaign's order. Their share of it is on Home.
    link: order.campaign ? { label: 'See what is coming', path: '' } : orderLink(order),
  };
};
