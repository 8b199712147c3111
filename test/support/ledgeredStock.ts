import { transact } from '../../functions/src/common/work';
import { changeStock } from '../../functions/src/stock/changeStock';
import type { Company } from './company';

/** Test items start with stock from nowhere. This enters it in the ledger, as the data check expects. */
export async function enterOpeningStock(company: Company) {
  const items = await company.all('items');
  await transact(company.context, company.admin, work => {
    for (const item of items) {
      changeStock(
        work,
        { ...item, stockOnHand: 0 },
        { kind: 'receive', qty: item.stockOnHand, reason: 'Opening stock' },
      );
    }
  });
}
