import type { ReactElement } from 'react';
import { CURRENCY_IS_FIXED, saveSettingsCall } from '../../../../domain/organisation/contracts';
import { CURRENCY_NAMES, currencyLabel } from '../../../../domain/organisation/currencies';
import { restateAmount } from '../../../../domain/organisation/restateAmount';
import {
  placeTimeZones,
  timeZoneLabel,
  utcOffsetLabel,
} from '../../../../domain/organisation/timeZones';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { useNow } from '../../../common/hooks/useNow';
import {
  announce,
  FormDialog,
  MoneyField,
  Notice,
  OptionalMoneyField,
  Row,
  TextField,
} from '../../../common/ui';
import { withFirstError } from '../../../common/utils/withFirstError';
import { useMembership } from '../../../stores/membership';
import { AllowedPaymentsField } from '../../payments/components/AllowedPaymentsField';
import { useHasRecords } from '../hooks/useHasRecords';
import { OptionPicker } from './OptionPicker';

const LABELS = {
  currency: 'Currency',
  timeZone: 'Time zone',
  shippingFee: 'Shipping fee',
  freeShippingOver: 'Free shipping from',
  allowedPayments: 'Allowed payments',
};

export function SettingsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { organisation } = useMembership();
  const now = useNow();
  const hasOrders = useHasRecords('orders').data;
  const { version, currency, timeZone, shippingFee, freeShippingOver, allowedPayments } =
    organisation;
  const form = useCallForm(
    saveSettingsCall,
    { version, currency, timeZone, shippingFee, freeShippingOver, allowedPayments },
    () => {
      announce('Settings were saved');
      onClose();
    },
  );
  const chosen = form.bind('currency');
  const fee = form.bind('shippingFee');
  const freeOver = form.bind('freeShippingOver');

  const chooseCurrency = (next: string): void => {
    // A figure that the new currency cannot hold is left invalid, to be entered again.
    const restate = (amount: number): number => restateAmount(amount, chosen.value, next) ?? NaN;
    fee.onChange(restate(fee.value));
    if (freeOver.value !== null) freeOver.onChange(restate(freeOver.value));
    chosen.onChange(next);
  };

  return (
    <FormDialog title="Settings" width={620} form={withFirstError(form, LABELS)} onClose={onClose}>
      <Row wrap gap="md" align="flex-start">
        {hasOrders && chosen.value === currency ? (
          <TextField
            label={LABELS.currency}
            hint={`${CURRENCY_IS_FIXED}.`}
            grow
            editable={false}
            {...chosen}
            value={currencyLabel(currency)}
          />
        ) : (
          <OptionPicker
            label={LABELS.currency}
            hint="Can be changed until the first order."
            grow
            values={() => [...CURRENCY_NAMES.keys()]}
            nameOf={currencyLabel}
            {...chosen}
            onChange={chooseCurrency}
          />
        )}
        <OptionPicker
          label={LABELS.timeZone}
          hint="Sets when days and budget periods start."
          grow
          values={placeTimeZones}
          nameOf={timeZoneLabel}
          detailOf={zone => utcOffsetLabel(zone, now)}
          {...form.bind('timeZone')}
        />
      </Row>
      {chosen.value !== currency && (
        <Notice
          mood="caution"
          message={`Budgets, prices and fees keep their figures: 100 ${currency} becomes 100 ${chosen.value}. No exchange rate is applied.`}
        />
      )}
      <Row wrap gap="md" align="flex-start">
        <MoneyField
          label={LABELS.shippingFee}
          hint="Charged once per destination."
          grow
          currency={chosen.value}
          {...fee}
        />
        <OptionalMoneyField
          label={LABELS.freeShippingOver}
          hint="Goods of this value or more ship free."
          placeholder="Never free"
          grow
          currency={chosen.value}
          {...freeOver}
        />
      </Row>
      <AllowedPaymentsField {...form.bind('allowedPayments')} />
    </FormDialog>
  );
}
