import Download from 'lucide-react-native/icons/download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { INVOICE_STATE_NAMES } from '../../../../domain/invoices/invoice';
import { dotted } from '../../../../domain/words';
import { useFirstShown } from '../../../common/hooks/useFirstShown';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import {
  Button,
  Chips,
  NoMatches,
  optionsOf,
  Page,
  PagedList,
  Row,
  SplitView,
  StateMessage,
} from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { ExportInvoicesDialog } from '../components/ExportInvoicesDialog';
import { InvoiceCard } from '../components/InvoiceCard';
import { InvoiceDetail } from '../components/InvoiceDetail';
import { InvoiceFilterDialog } from '../components/InvoiceFilterDialog';
import { SelectionBar } from '../components/SelectionBar';
import { useInvoiceList } from '../hooks/useInvoices';
import { useInvoiceSelection } from '../hooks/useInvoiceSelection';
import { ALL_INVOICES, invoiceFiltersSchema, LISTED_STATES } from '../services/invoiceFilters';

const STATUS_OPTIONS = [
  { value: undefined, label: 'All' },
  ...optionsOf(INVOICE_STATE_NAMES, LISTED_STATES),
];

export function InvoiceListScreen({
  invoiceId,
  ...params
}: ScreenParams['Invoices']): ReactElement {
  const isAdmin = useMembership().user.role === 'admin';
  const { wide } = useLayout();
  const screens = useScreens();
  const [dialog, setDialog] = useState<'filters' | 'export' | null>(null);

  const filters = invoiceFiltersSchema.parse(params);
  const { status, ...inDialog } = filters;
  const narrowedBy = Object.values(inDialog).filter(Boolean).length;
  const filter = (changed: object): void => screens.setParams({ ...changed, invoiceId: undefined });
  const list = useInvoiceList(filters);
  const selection = useInvoiceSelection(list.pages.data?.rows);
  const { selecting, selected } = selection;
  const firstId = useFirstShown(list.pages.data?.rows);
  const shownId = invoiceId ?? firstId;
  const detailOnly = !wide && !selecting && invoiceId !== undefined;

  const actions = (
    <Row wrap gap="sm" style={styles.actions}>
      {isAdmin && !selecting && (
        <>
          <Button
            label="Export"
            icon={Download}
            look="outline"
            onPress={() => setDialog('export')}
          />
          <Button label="Settle" icon={ListChecks} look="outline" onPress={selection.start} />
        </>
      )}
      {selecting && <Button label="Cancel" look="outline" onPress={selection.stop} />}
      <Button
        label={dotted('Filters', narrowedBy > 0 && String(narrowedBy))}
        icon={SlidersHorizontal}
        look={narrowedBy > 0 ? 'soft' : 'outline'}
        onPress={() => setDialog('filters')}
      />
    </Row>
  );
  const empty =
    status || narrowedBy > 0 ? (
      <NoMatches onClear={() => filter(ALL_INVOICES)} />
    ) : (
      <StateMessage
        icon={ReceiptText}
        title="No invoices"
        advice="An invoice is issued when an order is approved."
        action={{ label: 'See orders', onPress: () => screens.open('Orders') }}
      />
    );

  return (
    <Page title="Invoices" back={detailOnly} actions={!detailOnly && actions}>
      {!detailOnly && (
        <Chips
          label="Status"
          scrolls
          options={STATUS_OPTIONS}
          value={status}
          onChange={chosen => filter({ status: chosen })}
        />
      )}
      <SplitView
        showsDetail={detailOnly}
        detail={shownId && !selecting && <InvoiceDetail invoiceId={shownId} />}
        list={
          <PagedList list={list} empty={empty} rowHeight={100}>
            {invoice => (
              <InvoiceCard
                invoice={invoice}
                tickable={selecting}
                chosen={selecting ? selected.includes(invoice) : wide && invoice.id === shownId}
                onPress={() =>
                  selecting ? selection.toggle(invoice) : screens.select({ invoiceId: invoice.id })
                }
              />
            )}
          </PagedList>
        }
      />
      {selecting && <SelectionBar selection={selection} />}
      {dialog === 'filters' && (
        <InvoiceFilterDialog filters={filters} onChange={filter} onClose={() => setDialog(null)} />
      )}
      {dialog === 'export' && <ExportInvoicesDialog onClose={() => setDialog(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ actions: { flexShrink: 1 } });
