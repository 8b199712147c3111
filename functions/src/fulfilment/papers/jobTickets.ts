import { layOut } from '../../../../artwork/layOut';
import type { Order } from '../../../../domain/orders/order';
import { isPersonalised, type OrderLine } from '../../../../domain/orders/orderLine';
import { formatLength, formatTrim } from '../../../../domain/templates/trimWords';
import { countOf, dotted, formatCount } from '../../../../domain/words';
import type { OrgContext } from '../../common/work';
import type { Block, BusinessDocument } from '../../pdf/documents/types';
import type { OrderedLine } from '../../personalisation/frozenArtwork';
import { openLine } from '../../personalisation/openLine';
import { linesLeft } from '../openWork';
import { figureColumn, lineCell, noteBlocks, orderPanel, TICK, TICK_COLUMN } from './parts';

function workFor(line: OrderLine): string {
  if (line.artwork) return 'Print';
  return line.reserved ? 'Pick from stock' : 'Make to order';
}

async function proofBlocks(context: OrgContext, { order, line }: OrderedLine): Promise<Block[]> {
  const { inputs, rows, name } = await openLine(context, { order, line });
  const { trim, bleed, pages } = inputs.template;
  const [first] = rows;
  const specification = dotted(
    countOf(line.qty, 'piece'),
    formatTrim(trim),
    `${formatLength(bleed, trim.unit)} ${trim.unit} bleed`,
    countOf(pages.length, 'page'),
    rows.length > 1 && `${formatCount(rows.length)} versions, shown for ${first?.label}`,
  );
  return [
    { kind: 'heading', text: name },
    { kind: 'proof', layout: layOut(inputs, first?.values ?? line.personalisation) },
    { kind: 'paragraph', text: specification },
  ];
}

async function jobTicket(context: OrgContext, order: Order): Promise<BusinessDocument> {
  const lines = await linesLeft(context, order);
  const blocks: Block[] = [
    {
      kind: 'panels',
      panels: [orderPanel(order), { label: 'Ship to', lines: [order.locationName] }],
    },
    ...noteBlocks(order),
    {
      kind: 'table',
      columns: [
        TICK_COLUMN,
        { heading: 'Item', share: 7 },
        { heading: 'Work', share: 2.5 },
        figureColumn('Quantity'),
      ],
      rows: lines.map(line => [TICK, lineCell(order, line), workFor(line), formatCount(line.qty)]),
    },
  ];
  for (const line of lines.filter(isPersonalised))
    blocks.push(...(await proofBlocks(context, { order, line })));
  return { title: 'Job ticket', reference: order.number, barcode: order.number, blocks };
}

export async function jobTickets(
  context: OrgContext,
  orders: Order[],
): Promise<BusinessDocument[]> {
  const tickets: BusinessDocument[] = [];
  // In turn, so that only one line's rows are in memory.
  for (const order of orders) tickets.push(await jobTicket(context, order));
  return tickets;
}
