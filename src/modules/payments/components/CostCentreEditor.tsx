import type { ReactElement } from 'react';
import { saveCostCentreCall } from '../../../../domain/payments/contracts';
import type { CostCentre } from '../../../../domain/payments/costCentre';
import { editTargetOf } from '../../../../domain/records';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { announce, CheckField, FormDialog, TextField } from '../../../common/ui';

interface Props {
  costCentre: CostCentre | null;
  onClose: () => void;
}

export function CostCentreEditor({ costCentre, onClose }: Props): ReactElement {
  const { code = '', name = '', active = true } = costCentre ?? {};
  const target = editTargetOf(costCentre);
  const form = useCallForm(saveCostCentreCall, { target, code, name, active }, (_, saved) => {
    announce(`${saved.name} was saved`);
    onClose();
  });
  return (
    <FormDialog
      title={target ? 'Edit cost centre' : 'Add cost centre'}
      form={form}
      onClose={onClose}
    >
      <TextField label="Name" {...form.bind('name')} />
      <TextField
        label="Code"
        hint="As your accounts know it. It is printed on invoices and exports."
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bind('code')}
      />
      {target && (
        <CheckField
          label="Active"
          hint="Untick to archive it. Orders already placed keep it."
          {...form.bind('active')}
        />
      )}
    </FormDialog>
  );
}
