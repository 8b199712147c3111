import { unitsOf } from '../../../domain/shipments/shipment';
import { formatCount } from '../../../domain/words';
import { found } from '../common/documents';
import type { EmailWriter } from '../common/feature';
import { getOrder, orderLink } from '../orders/orderEmails';

export const shippedEmail: EmailWriter = async (context, { refId }) => {
  const shipment = found(await context.org.shipments.doc(refId).get(), 'shipment');
  const order = await getOrder(context, shipment.orderId);
  const contents = order.lines.flatMap((line): [string, string][] => {
    const qty = unitsOf(shipment.quantities, line.id);
    return qty > 0 ? [[line.itemName, formatCount(qty)]] : [];
  });
  return {
    subject: `${order.campaign?.name ?? `Order ${order.number}`} has shipped`,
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
    // A store's staff cannot read a campaign's order. Their share of it is on Home.
    link: order.campaign ? { label: 'See what is coming', path: '' } : orderLink(order),
  };
};
