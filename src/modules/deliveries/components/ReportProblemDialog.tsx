import mapValues from 'lodash/mapValues';
import type { ReactElement } from 'react';
import { PROBLEM_NAMES, reportProblemCall } from '../../../../domain/deliveries/problem';
import { lineLabel, linesWith, type Shipment } from '../../../../domain/shipments/shipment';
import { formatCount } from '../../../../domain/words';
import { useCallForm } from '../../../common/hooks/useCallForm';
import {
  announce,
  ChoiceField,
  FormDialog,
  NumberField,
  optionsOf,
  TextField,
} from '../../../common/ui';
import type { OrderDialogProps } from '../../orders/components/CancelOrderDialog';
import { EvidenceField } from './EvidenceField';

export function ReportProblemDialog({
  order,
  shipment,
  onClose,
}: OrderDialogProps & { shipment: Shipment }): ReactElement {
  const quantities = mapValues(shipment.quantities, () => 0);
  const form = useCallForm(
    reportProblemCall,
    { shipmentId: shipment.id, kind: 'missing', quantities, comment: '', photoId: '' },
    () => {
      announce('Head office has your report');
      onClose();
    },
  );
  return (
    <FormDialog title="Report a problem" form={form} submitLabel="Send report" onClose={onClose}>
      <ChoiceField label="Pieces are" options={optionsOf(PROBLEM_NAMES)} {...form.bind('kind')} />
      {linesWith(order, shipment.quantities).map(line => (
        <NumberField
          key={line.id}
          label={lineLabel(order, line)}
          aside={`How many of ${formatCount(line.qty)}`}
          {...form.bind(`quantities.${line.id}`)}
        />
      ))}
      <EvidenceField
        aside={form.values.kind === 'missing' ? 'Optional' : undefined}
        {...form.bind('photoId')}
      />
      <TextField label="Comment" aside="Optional" multiline {...form.bind('comment')} />
    </FormDialog>
  );
}
