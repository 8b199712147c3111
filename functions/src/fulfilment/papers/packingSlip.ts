import isEmpty from 'lodash/isEmpty';
import { locationLabel } from '../../../../domain/locations/location';
import type { Destination, LineQuantities } from '../../../../domain/orders/order';
import {
  leftToShip,
  linesWith,
  unitsBeyond,
  unitsOf,
  type Shipment,
} from '../../../../domain/shipments/shipment';
import { dotted, formatCount } from '../../../../domain/words';
import type { BusinessDocument } from '../../pdf/documents/types';
import type { Slip } from '../openWork';
import { figureColumn, lineCell, noteBlocks, orderPanel, TICK, TICK_COLUMN } from './parts';

function figuresOf(destination: Destination, shipment?: Shipment): [string, LineQuantities][] {
  if (shipment?.replacement) return [['Enclosed', shipment.quantities]];
  const left = leftToShip(destination);
  return Object.entries({
    Ordered: destination.quantities,
    'Sent earlier': shipment ? {} : destination.shipped,
    'Sent separately': shipment ? unitsBeyond(destination.shipped, shipment.quantities) : {},
    Cancelled: destination.closed,
    'To follow': shipment ? left : {},
    Enclosed: shipment?.quantities ?? left,
  }).filter(([, units]) => !isEmpty(units));
}

/** Without a shipment, it lists all that the destination is still owed. It shows no prices. */
export function packingSlip(
  { number, order, destination }: Slip,
  shipment?: Shipment,
): BusinessDocument {
  const { address } = destination;
  const figures = figuresOf(destination, shipment);
  const listed = shipment?.replacement ? shipment.quantities : destination.quantities;
  const shipTo = [
    order.campaign ? '' : order.userName,
    locationLabel(address),
    ...address.addressLines,
  ];
  const facts = orderPanel(order);
  if (shipment)
    facts.lines.push(
      dotted(shipment.replacement && 'Replacement', shipment.carrier, shipment.trackingNumber),
    );

  return {
    title: 'Packing slip',
    reference: number,
    barcode: number,
    blocks: [
      { kind: 'panels', panels: [{ label: 'Ship to', lines: shipTo }, facts] },
      {
        kind: 'table',
        columns: [
          TICK_COLUMN,
          { heading: 'Item', share: 7 },
          ...figures.map(([heading]) => figureColumn(heading)),
        ],
        rows: linesWith(order, listed).map(line => [
          TICK,
          lineCell(order, line),
          ...figures.map(([, units]) => formatCount(unitsOf(units, line.id))),
        ]),
      },
      ...(order.campaign ? [] : noteBlocks(order)),
    ],
  };
}
