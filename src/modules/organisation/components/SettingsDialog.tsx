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
  ListPicker,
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

const LABELS = {
  currency: 'Currency',
  timeZone: 'Time zone',
  shippingFee: 'Shipping fee',
  freeShippingOver: 'Free shipping from',
  allowedPayments: 'Allowed payments',
};

const CURRENCIES = [...CURRENCY_NAMES.keys()].map(value => ({
  value,
  label: currencyLabel(value),
}));
const TIME_ZONES = placeTimeZones().map(value => ({ value, label: timeZoneLabel(value) }));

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
  const zone = form.bind('timeZone');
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
          <ListPicker
            label={LABELS.currency}
            hint="Can be changed until the first order."
            grow
            options={CURRENCIES}
            error={chosen.error}
            isChosen={each => each === chosen.value}
            onChoose={chooseCurrency}
          />
        )}
        <ListPicker
          label={LABELS.timeZone}
          hint="Sets when days and budget periods start."
          grow
          options={TIME_ZONES}
          shown={timeZoneLabel(zone.value)}
          detailOf={each => utcOffsetLabel(each, now)}
          error={zone.error}
          isChosen={each => each === zone.value}
          onChoose={zone.onChange}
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
