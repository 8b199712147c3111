import { adjustStockCall } from '../../../domain/stock/contracts';
import { serve, type Feature } from '../common/feature';
import { adjustItemStock } from './adjustStock';
import { lowStockEmail } from './lowStockEmail';
import { reconcileAlert } from './reconcileAlert';

export const stock: Feature = {
  useCases: [serve(adjustStockCall, adjustItemStock)],
  reactions: [{ to: activity => activity.subject.kind === 'item', run: reconcileAlert }],
  emails: { lowStock: lowStockEmail },
};
