import sumBy from 'lodash/sumBy';
import { Refusal } from '../../../domain/calls/refusal';
import type { exportInvoicesCall } from '../../../domain/invoices/contracts';
import { billingTable, EXPORTED_FIELDS, type Exported } from '../../../domain/invoices/exportTable';
import { LIMITS } from '../../../domain/limits';
import { formatCount } from '../../../domain/words';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import { storeTable } from '../spreadsheets/storeTable';
import { creditNotesOf, invoicesOf } from './invoiceStore';

export const exportInvoices: Handler<typeof exportInvoicesCall> = async (call, request) => {
  const queries = [invoicesOf(call.org), creditNotesOf(call.org)].map(documents =>
    documents.where('issuedDay', '>=', request.from).where('issuedDay', '<=', request.to),
  );
  const counts = await Promise.all(queries.map(query => query.count().get()));
  if (sumBy(counts, count => count.data().count) > LIMITS.invoicesExported) {
    const most = `${formatCount(LIMITS.invoicesExported)} invoices and credit notes`;
    throw new Refusal('overLimit', `An export holds at most ${most}. Choose a shorter period`);
  }

  const lists = await Promise.all(queries.map(query => query.select(...EXPORTED_FIELDS).get()));
  const documents = lists.flatMap(list => list.docs.map(doc => doc.data() as Exported));
  const { currency } = found(await call.org.ref.get(), 'organisation');
  return storeTable(call, billingTable(documents, request, currency), request.format);
};
