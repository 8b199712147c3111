import type { saveItemCall } from '../../../../../domain/catalog/contracts';
import type { CallForm } from '../../../../common/hooks/useCallForm';

export interface ItemSectionProps {
  form: CallForm<typeof saveItemCall>;
}

/** In the order that the editor shows them. */
export const LABELS = {
  name: 'Name',
  sku: 'SKU',
  category: 'Category',
  description: 'Description',
  imageUrls: 'Images',
  templateId: 'Template',
  visibleToRoles: 'Visible to',
  active: 'Active',
  unitPrice: 'Unit price',
  minQty: 'Minimum quantity',
  qtyStep: 'Quantity step',
  maxQtyPerOrder: 'Maximum per order',
  priceBreaks: 'Price breaks',
  stocked: 'Supply',
  openingStock: 'Opening stock',
  reorderPoint: 'Reorder point',
  binLocation: 'Bin location',
};
