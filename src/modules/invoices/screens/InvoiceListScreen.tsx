import Download from 'lucide-react-native/icons/download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { INVOICE_STATE_NAMES } from '../../../../domain/invoices/invoice';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, FilteredListPage, optionsOf, StateMessage } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { ExportInvoicesDialog } from '../components/ExportInvoicesDialog';
import { InvoiceCard } from '../components/InvoiceCard';
import { InvoiceDetail } from '../components/InvoiceDetail';
import { InvoiceFilterFields } from '../components/InvoiceFilterFields';
import { SelectionBar } from '../components/SelectionBar';
import { useInvoiceList } from '../hooks/useInvoices';
import { useInvoiceSelection } from '../hooks/useInvoiceSelection';
import { invoiceFiltersSchema, LISTED_STATES } from '../services/invoiceFilters';

const STATUSES = optionsOf(INVOICE_STATE_NAMES, LISTED_STATES);

const detailOf = (invoiceId: string): ReactElement => <InvoiceDetail invoiceId={invoiceId} />;

export function InvoiceListScreen({
  invoiceId,
  ...params
}: ScreenParams['Invoices']): ReactElement {
  const isAdmin = useMembership().user.role === 'admin';
  const screens = useScreens();
  const [exporting, setExporting] = useState(false);
  const filters = invoiceFiltersSchema.parse(params);
  const list = useInvoiceList(filters);
  const selection = useInvoiceSelection(list.pages.data?.rows);
  const { selecting, selected, toggle } = selection;

  const adminActions = selecting ? (
    <Button label="Cancel" look="outline" onPress={selection.stop} />
  ) : (
    <>
      <Button label="Export" icon={Download} look="outline" onPress={() => setExporting(true)} />
      <Button label="Settle" icon={ListChecks} look="outline" onPress={selection.start} />
    </>
  );

  return (
    <FilteredListPage
      title="Invoices"
      idParam="invoiceId"
      chosenId={invoiceId}
      filters={filters}
      statuses={STATUSES}
      filterFields={bind => <InvoiceFilterFields status={filters.status} bind={bind} />}
      actions={isAdmin && adminActions}
      list={list}
      empty={
        <StateMessage
          icon={ReceiptText}
          title="No invoices"
          advice="An invoice is issued when an order is approved."
          action={{ label: 'See orders', onPress: () => screens.open('Orders') }}
        />
      }
      row={(invoice, chosen) =>
        selecting ? (
          <InvoiceCard invoice={invoice} chosen={selected.includes(invoice)} onTick={toggle} />
        ) : (
          <InvoiceCard invoice={invoice} chosen={chosen} />
        )
      }
      detail={selecting ? undefined : detailOf}
    >
      {selecting && <SelectionBar selection={selection} />}
      {exporting && <ExportInvoicesDialog onClose={() => setExporting(false)} />}
    </FilteredListPage>
  );
}
