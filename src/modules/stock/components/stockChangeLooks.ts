import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Lock from 'lucide-react-native/icons/lock';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { AdjustmentKind } from '../../../../domain/stock/adjustment';
import type { StockChangeKind } from '../../../../domain/stock/stockLevel';
import type { IconType } from '../../../common/ui';

export const CHANGE_ICONS: Record<StockChangeKind, IconType> = {
  receive: PackagePlus,
  count: ClipboardCheck,
  writeOff: PackageMinus,
  reserve: Lock,
  release: Undo2,
  ship: Truck,
};

export const ADJUSTMENT_WORDS: Record<
  AdjustmentKind,
  { action: string; quantity: string; hint?: string; example: string }
> = {
  receive: { action: 'Receive', quantity: 'Units received', example: 'Delivery from the printer' },
  count: {
    action: 'Count',
    quantity: 'Units on the shelf',
    hint: 'Count everything, including what is reserved but has not shipped.',
    example: 'Quarterly stocktake',
  },
  writeOff: { action: 'Write off', quantity: 'Units to write off', example: 'Water damage' },
};
