import { useState, type ReactElement } from 'react';
import {
  EXPORT_GROUPING_NAMES,
  exportInvoicesCall,
  type ExportRequest,
} from '../../../../domain/invoices/contracts';
import type { Day } from '../../../../domain/time/calendar';
import { callServer } from '../../../common/api/callServer';
import { ChoiceField, Dialog, optionsOf, PeriodFields } from '../../../common/ui';
import { useToday } from '../../../stores/membership';
import { ExportButton } from '../../spreadsheets/components/ExportButton';

const LAYOUTS = [
  { value: false, label: 'Each invoice and credit note' },
  { value: true, label: 'Totals only' },
];

export function ExportInvoicesDialog({ onClose }: { onClose: () => void }): ReactElement {
  const today = useToday();
  const [from, setFrom] = useState<Day | null>(`${today.slice(0, 7)}-01`);
  const [to, setTo] = useState<Day | null>(today);
  const [by, setBy] = useState<ExportRequest['by']>('department');
  const [totalsOnly, setTotalsOnly] = useState(false);
  const request = { from: from ?? '', to: to ?? '', by, totalsOnly };
  return (
    <Dialog
      title="Export invoices and credits"
      onClose={onClose}
      footer={
        <ExportButton
          disabled={!from || !to || to < from}
          makeFile={format => callServer(exportInvoicesCall, { ...request, format })}
        />
      }
    >
      <PeriodFields
        from={{ label: 'Issued from', value: from, onChange: setFrom }}
        to={{ label: 'Issued up to', value: to, onChange: setTo }}
      />
      <ChoiceField
        label="Group by"
        options={optionsOf(EXPORT_GROUPING_NAMES)}
        value={by}
        onChange={setBy}
      />
      <ChoiceField
        label="Rows"
        hint="Credit notes are negative, and void invoices count as nothing."
        options={LAYOUTS}
        value={totalsOnly}
        onChange={setTotalsOnly}
      />
    </Dialog>
  );
}
