import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { Chips, EditorPage, optionsOf } from '../../../common/ui';
import { AuditDialog, AuditRow } from '../components/AuditEntry';
import { useAuditLog } from '../hooks/useAuditLog';

const KINDS = [
  { value: null, label: 'All' },
  ...optionsOf({
    order: 'Orders',
    user: 'Users',
    department: 'Departments',
    location: 'Locations',
    item: 'Items',
    template: 'Templates',
    organisation: 'Settings',
  }),
];

export function AuditLogScreen(): ReactElement {
  const [kind, setKind] = useState<string | null>(null);
  return (
    <EditorPage
      title="Audit log"
      searchLabel="Search by person or record"
      filters={<Chips label="Show" scrolls options={KINDS} value={kind} onChange={setKind} />}
      useRows={function useRows(search) {
        return useAuditLog(kind, search);
      }}
      row={(entry, open) => <AuditRow entry={entry} onPress={open} />}
      editor={(entry, close) => entry && <AuditDialog entry={entry} onClose={close} />}
      empty={{
        icon: ScrollText,
        title: 'No changes yet',
        advice: 'Each change is listed here, with who made it and what it replaced.',
      }}
    />
  );
}
