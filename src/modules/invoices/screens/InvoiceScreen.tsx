import type { ReactElement } from 'react';
import { Page, Panel } from '../../../common/ui';
import { InvoiceDetail } from '../components/InvoiceDetail';

/** One invoice on top of its order, so that Back returns there. */
export function InvoiceScreen({ invoiceId }: ScreenParams['Invoice']): ReactElement {
  return (
    <Page title="Invoice" back>
      <Panel grow>
        <InvoiceDetail invoiceId={invoiceId} />
      </Panel>
    </Page>
  );
}
