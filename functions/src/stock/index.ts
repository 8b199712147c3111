import type { Feature } from '../common/feature';
import { lowStockEmail } from './lowStockEmail';
import { reconcileAlert } from './reconcileAlert';

export const stock: Feature = {
  reactions: [{ to: activity => activity.subject.kind === 'item', run: reconcileAlert }],
  emails: { lowStock: lowStockEmail },
};
