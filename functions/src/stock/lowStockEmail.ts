import { screenPath } from '../../../domain/emails/screenPaths';
import { formatCount } from '../../../domain/words';
import { found } from '../common/documents';
import type { EmailWriter } from '../common/feature';

export const lowStockEmail: EmailWriter = async ({ org }, { refId }) => {
  const item = found(await org.items.doc(refId).get(), 'item');
  return {
    subject: `Low stock: ${item.name}`,
    paragraphs: [`${item.name} has reached its reorder point.`],
    tables: [
      [
        ['SKU', item.sku],
        ['Free to order', formatCount(item.stockOnHand)],
        ['Reserved', formatCount(item.reserved)],
        ['Reorder point', formatCount(item.reorderPoint)],
      ],
    ],
    link: { label: 'View stock', path: screenPath('stock', item.id) },
  };
};
