import type { ReactElement } from 'react';
import type { BillingSettings } from '../../../../domain/invoices/billing';
import { saveBillingCall } from '../../../../domain/invoices/contracts';
import { TAX_RATE_DECIMALS } from '../../../../domain/money/amounts';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { announce, FormDialog, NumberField, Row, TextField } from '../../../common/ui';
import { withFirstError } from '../../../common/utils/withFirstError';
import { useMembership } from '../../../stores/membership';
import { LinesField } from '../../locations/components/LinesField';

const LABELS = {
  taxRate: 'Tax rate',
  termsDays: 'Payment terms',
  'seller.name': 'Seller name',
  'seller.taxId': 'Seller tax number',
  'seller.addressLines': 'Seller address',
  'billTo.name': 'Bill-to name',
  'billTo.taxId': 'Bill-to tax number',
  'billTo.addressLines': 'Bill-to address',
  paymentInstructions: 'How to pay',
};

interface Props {
  billing: BillingSettings;
  onClose: () => void;
}

export function BillingEditor({ billing, onClose }: Props): ReactElement {
  const { name, taxRate } = useMembership().organisation;
  const form = useCallForm(saveBillingCall, { ...billing, taxRate }, () => {
    announce('Tax and invoicing were saved');
    onClose();
  });
  const field = <Name extends keyof typeof LABELS>(path: Name) => ({
    label: LABELS[path],
    ...form.bind(path),
  });
  const partyFields = (party: 'seller' | 'billTo'): ReactElement => (
    <>
      <Row wrap align="flex-start">
        <TextField grow placeholder={name} {...field(`${party}.name`)} />
        <TextField grow aside="Optional" autoCorrect={false} {...field(`${party}.taxId`)} />
      </Row>
      <LinesField {...field(`${party}.addressLines`)} />
    </>
  );
  return (
    <FormDialog
      title="Edit tax and invoicing"
      form={withFirstError(form, LABELS)}
      width={640}
      onClose={onClose}
    >
      <Row wrap align="flex-start">
        <NumberField grow aside="%" decimals={TAX_RATE_DECIMALS} {...field('taxRate')} />
        <NumberField grow aside="Days" {...field('termsDays')} />
      </Row>
      {partyFields('seller')}
      {partyFields('billTo')}
      <TextField
        aside="Optional"
        hint="Bank details, printed on unpaid invoices."
        multiline
        {...field('paymentInstructions')}
      />
    </FormDialog>
  );
}
